import { Row } from '../Stack';
import { Text } from '../Text';
import { RADIUS, SPACE, TOUCH_SIZE } from '../theme/theme';
import { useTheme } from '../theme/ThemeProvider';
import { Touchable } from '../Touchable';

interface Props<Value> {
  values: readonly Value[];
  selectedValue: Value;
  getLabel: (value: Value) => string;
  onSelect: (value: Value) => void;
}

export function Tabs<Value extends string>({
  values,
  selectedValue,
  getLabel,
  onSelect,
}: Props<Value>) {
  const { colors } = useTheme();
  return (
    <Row
      role="tablist"
      gap={0}
      style={{ borderRadius: RADIUS.pill, backgroundColor: colors.control }}
    >
      {values.map((value) => {
        const isSelected = value === selectedValue;
        return (
          <Touchable
            key={value}
            role="tab"
            aria-label={getLabel(value)}
            aria-selected={isSelected}
            onPress={() => onSelect(value)}
            style={{
              flexGrow: 1,
              flexShrink: 1,
              justifyContent: 'center',
              minHeight: TOUCH_SIZE,
              minWidth: TOUCH_SIZE,
              paddingHorizontal: SPACE.tiny,
              borderRadius: RADIUS.pill,
              backgroundColor: isSelected ? colors.accent : undefined,
            }}
          >
            <Text fitsLine variant="label" align="center" tone={isSelected ? 'onAccent' : 'accent'}>
              {getLabel(value)}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}
