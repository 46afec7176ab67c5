import { View } from 'react-native';

import { Card } from '../Card';
import { Row, Stack } from '../Stack';
import { Caption, Text } from '../Text';
import { RADIUS, SPACE } from '../theme/theme';
import { useTheme } from '../theme/ThemeProvider';

const CHART_HEIGHT = 110;
const MIN_BAR_HEIGHT = 3;

interface Props {
  title: string;
  bars: { label: string; spokenLabel: string; value: number }[];
}

/** Rounded bars around a zero line. Negative values hang below it. */
export function BarChart({ title, bars }: Props) {
  const { colors } = useTheme();
  const maximum = Math.max(0, ...bars.map(({ value }) => value));
  const minimum = Math.min(0, ...bars.map(({ value }) => value));
  const scale = CHART_HEIGHT / (maximum - minimum || 1);
  const getBarColor = (value: number) => {
    if (value === 0) return colors.border;
    return value > 0 ? colors.accent : colors.negative;
  };
  return (
    <Card>
      <Caption>{title}</Caption>
      <Row gap={SPACE.tiny}>
        {bars.map(({ label, spokenLabel, value }) => (
          <Stack
            key={spokenLabel}
            grows
            gap={SPACE.tiny}
            accessible
            role="img"
            aria-label={spokenLabel}
          >
            <View style={{ height: (maximum - minimum) * scale + MIN_BAR_HEIGHT }}>
              <View
                style={{
                  marginTop: (maximum - Math.max(value, 0)) * scale,
                  height: Math.abs(value) * scale + MIN_BAR_HEIGHT,
                  borderRadius: RADIUS.tag,
                  backgroundColor: getBarColor(value),
                }}
              />
            </View>
            <Text variant="micro" tone="accent" align="center">
              {label}
            </Text>
          </Stack>
        ))}
      </Row>
    </Card>
  );
}
