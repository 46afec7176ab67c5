import { View } from 'react-native';

import { Caption, Text, type Tone } from '../Text';
import { RADIUS, SPACE } from '../theme/theme';
import { useTheme } from '../theme/ThemeProvider';

interface Props {
  value: string;
  label: string;
  tone?: Tone;
}

/** A big figure over its label. Two share a `Row`. */
export function InsightCard({ value, label, tone }: Props) {
  const { colors } = useTheme();
  return (
    <View
      accessible
      aria-label={`${label}, ${value}`}
      style={{
        flex: 1,
        alignSelf: 'stretch',
        padding: SPACE.inset,
        paddingRight: SPACE.tiny,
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
