import { View } from 'react-native';

import { Row, Stack } from '../Stack';
import { Text } from '../Text';
import { RADIUS, SPACE } from '../theme/theme';
import { useTheme } from '../theme/ThemeProvider';

interface Part {
  label: string;
  value: number;
  color: 'accent' | 'text' | 'outline';
}

interface Props {
  parts: Part[];
  formatValue: (value: number) => string;
}

/** One bar that splits a whole into its parts, with a legend in the same order. */
export function SplitBar({ parts, formatValue }: Props) {
  const { colors } = useTheme();
  return (
    <Stack gap={0}>
      <Row aria-hidden gap={3} style={{ marginBottom: SPACE.gap }}>
        {parts
          .filter(({ value }) => value > 0)
          .map(({ label, value, color }) => (
            <View
              key={label}
              style={{
                flexGrow: value,
                minWidth: 4,
                height: 14,
                borderRadius: RADIUS.tag,
                backgroundColor: colors[color],
              }}
            />
          ))}
      </Row>
      {parts.map(({ label, value, color }) => (
        <Row key={label} accessible gap={8}>
          <View
            style={{
              width: 10,
              height: 10,
              borderRadius: RADIUS.pill,
              backgroundColor: colors[color],
            }}
          />
          <Text grows variant="caption">
            {label}
          </Text>
          <Text variant="amount">{formatValue(value)}</Text>
        </Row>
      ))}
    </Stack>
  );
}
