import { useState } from 'react';
import { ActivityIndicator } from 'react-native';

import { Icon } from '../Icon';
import { Text, type Tone } from '../Text';
import { RADIUS, SPACE, TOUCH_SIZE } from '../theme/theme';
import { useTheme } from '../theme/ThemeProvider';
import { Touchable } from '../Touchable';

export interface ButtonAction {
  label: string;
  icon?: string;
  /** While a returned promise is pending, the button shows a spinner and ignores presses. */
  onPress: () => void | Promise<unknown>;
}

interface Props extends ButtonAction {
  variant?: 'filled' | 'outlined' | 'text';
  isDestructive?: boolean;
  /** Shares a row's width with its neighbors. */
  grows?: boolean;
}

export function Button({ label, icon, onPress, variant = 'filled', isDestructive, grows }: Props) {
  const { colors } = useTheme();
  const [isBusy, setIsBusy] = useState(false);
  const baseTone: Tone = isDestructive ? 'negative' : 'accent';
  const tone = variant === 'filled' ? 'onAccent' : baseTone;

  function handlePress() {
    const result = onPress();
    if (!(result instanceof Promise)) return;
    setIsBusy(true);
    void result.finally(() => setIsBusy(false));
  }

  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isBusy}
      onPress={handlePress}
      style={{
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        flexGrow: grows ? 1 : 0,
        gap: 8,
        minHeight: variant === 'text' ? TOUCH_SIZE : 50,
        paddingHorizontal: variant === 'text' ? SPACE.tiny : SPACE.inset,
        paddingVertical: SPACE.tiny,
        borderRadius: RADIUS.pill,
        borderWidth: variant === 'outlined' ? 1 : 0,
        borderColor: isDestructive ? colors.negative : colors.outline,
        backgroundColor: variant === 'filled' ? colors[baseTone] : undefined,
      }}
    >
      {isBusy ? (
        <ActivityIndicator color={colors[tone]} />
      ) : (
        icon && <Icon name={icon} size={22} tone={tone} />
      )}
      <Text variant="strong" tone={tone} align="center" style={{ flexShrink: 1 }}>
        {label}
      </Text>
    </Touchable>
  );
}
