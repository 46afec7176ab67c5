import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RADIUS, SPACE } from '../theme/theme';
import { useTheme } from '../theme/ThemeProvider';

interface Props {
  surface?: 'control' | 'card' | 'positiveSurface' | 'negativeSurface';
  gap?: number;
  children: ReactNode;
}

export function Card({ surface = 'control', gap = SPACE.gap, children }: Props) {
  const { colors } = useTheme();
  return (
    <View
      style={{
        gap,
        padding: SPACE.inset,
        borderRadius: RADIUS.card,
        backgroundColor: colors[surface],
      }}
    >
      {children}
    </View>
  );
}

export function Divider() {
  const { colors } = useTheme();
  return <View style={{ height: 1, marginVertical: SPACE.tiny, backgroundColor: colors.border }} />;
}
