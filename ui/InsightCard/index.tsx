import { View } from 'react-native';

import { Caption, Text, type Tone } from '../Text';
import { RADIUS, SPACE } from '../theme/theme';
import { useTheme } from '../theme/ThemeProvider';

interface Props {
  value: string;
  label: string;
  tone?: Tone;
  /** In a `Row` that wraps, a card takes a line of its own below this width. */
  minWidth?: number;
}

/** A big figure over its label. Two share a `Row`. */
export function InsightCard({ value, label, tone, minWidth }: Props) {
  const { colors } = useTheme();
  return (
    <View
      accessible
      aria-label={`${label}, ${value}`}
      style={{
        flex: 1,
        minWidth,
        alignSelf: 'stretch',
        padding: SPACE.inset,
        paddingRight: SPACE.gap,
        borderRadius: RADIUS.card,
        backgroundColor: colors.card,
      }}
    >
      <Text fitsLine variant="title" tone={tone}>
        {value}
      </Text>
      <Caption>{label}</Caption>
    </View>
  );
}
