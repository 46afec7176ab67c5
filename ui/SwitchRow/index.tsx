import { View } from 'react-native';

import { Icon } from '../Icon';
import { Stack } from '../Stack';
import { Caption, Text } from '../Text';
import { RADIUS, SPACE, TOUCH_SIZE } from '../theme/theme';
import { useTheme } from '../theme/ThemeProvider';
import { Touchable } from '../Touchable';

interface Props {
  label: string;
  hint?: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the target, and the thumb carries a check mark when it is on. */
export function SwitchRow({ label, hint, isOn, onChange }: Props) {
  const { colors } = useTheme();
  return (
    <Touchable
      role="switch"
      aria-label={label}
      accessibilityHint={hint}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      style={{ flexDirection: 'row', alignItems: 'center', gap: SPACE.gap, minHeight: TOUCH_SIZE }}
    >
      <Stack grows gap={0}>
        <Text>{label}</Text>
        {!!hint && <Caption>{hint}</Caption>}
      </Stack>
      <View
        style={{
          width: 50,
          padding: 2,
          borderWidth: 1,
          borderColor: isOn ? colors.accent : colors.outline,
          alignItems: isOn ? 'flex-end' : 'flex-start',
          borderRadius: RADIUS.pill,
          backgroundColor: isOn ? colors.accent : colors.sheet,
        }}
      >
        <View
          style={{
            width: 24,
            height: 24,
            padding: 4,
            borderRadius: RADIUS.pill,
            backgroundColor: isOn ? colors.screen : colors.outline,
          }}
        >
          {isOn && <Icon name="check" size={16} />}
        </View>
      </View>
    </Touchable>
  );
}
