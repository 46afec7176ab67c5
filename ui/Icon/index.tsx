import { Text } from 'react-native';

import type { Tone } from '../Text';
import { useTheme } from '../theme/ThemeProvider';

interface Props {
  /** A Material Symbols ligature, such as `calendar_month`. */
  name: string;
  size?: number;
  tone?: Tone;
}

export function Icon({ name, size = 24, tone = 'accent' }: Props) {
  const { colors } = useTheme();
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      style={{
        fontFamily: 'MaterialSymbolsRounded_400Regular',
        fontSize: size,
        lineHeight: size,
        includeFontPadding: false,
        color: colors[tone],
        flexShrink: 0,
      }}
    >
      {name}
    </Text>
  );
}
