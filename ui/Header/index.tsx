import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Row } from '../Stack';
import { useTheme } from '../theme/ThemeProvider';

export function Header({ children }: { children?: ReactNode }) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <LinearGradient colors={[colors.control, colors.screen]} style={{ paddingTop: insets.top }}>
      <Row gap={0} style={{ minHeight: 60, paddingHorizontal: 8 }}>
        {children}
      </Row>
    </LinearGradient>
  );
}
