import { Text as NativeText, type TextProps } from 'react-native';

import type { Theme } from '../theme/theme';
import { useTheme } from '../theme/ThemeProvider';

export type Tone = 'text' | 'accent' | 'onAccent' | 'positive' | 'negative';

interface Props extends TextProps {
  variant?: keyof Theme['typography'];
  tone?: Tone;
  align?: 'center' | 'right';
  /** Takes the free width of a row. */
  grows?: boolean;
  /** Stays on one line and gets smaller rather than being cut. */
  fitsLine?: boolean;
}

export function getSignTone(value: number): Tone {
  if (value === 0) return 'text';
  return value > 0 ? 'positive' : 'negative';
}

export function Text({
  variant = 'body',
  tone = 'text',
  align,
  grows,
  fitsLine,
  style,
  ...props
}: Props) {
  const { colors, typography } = useTheme();
  return (
    <NativeText
      {...(fitsLine && { numberOfLines: 1, adjustsFontSizeToFit: true })}
      {...props}
      style={[
        typography[variant],
        { color: colors[tone], textAlign: align },
        grows && { flex: 1, minWidth: 0 },
        // iOS shrinks the font to its minimum when rounding leaves the box below a fixed line height.
        fitsLine && { lineHeight: undefined },
        style,
      ]}
    />
  );
}

export function Caption(props: Props) {
  return <Text variant="caption" tone="accent" {...props} />;
}
