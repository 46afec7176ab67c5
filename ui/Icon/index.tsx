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
        // The font's own line is 1.2 times its size. iOS does not center the glyph in a smaller one.
        lineHeight: size * 1.2,
        marginVertical: -size * 0.1,
        includeFontPadding: false,
        color: colors[tone],
        flexShrink: 0,
      }}
    >
      {name}
    </Text>
  );
}
