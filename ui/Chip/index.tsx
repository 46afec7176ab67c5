import type { ReactNode } from 'react';

import { Icon } from '../Icon';
import { Row } from '../Stack';
import { Text } from '../Text';
import { RADIUS, TOUCH_SIZE } from '../theme/theme';
import { useTheme } from '../theme/ThemeProvider';
import { Touchable } from '../Touchable';

interface Props {
  label: string;
  /** Replaces `label` for screen readers. */
  spokenLabel?: string;
  icon?: string;
  leading?: ReactNode;
  role?: 'button' | 'radio' | 'checkbox';
  isSelected?: boolean;
  onPress: () => void;
}

export function Chip({
  label,
  spokenLabel = label,
  icon,
  leading,
  role = 'button',
  isSelected,
  onPress,
}: Props) {
  const { colors } = useTheme();
  return (
    <Touchable
      role={role}
      aria-label={spokenLabel}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={{
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: 6,
        minHeight: TOUCH_SIZE,
        minWidth: TOUCH_SIZE,
        maxWidth: 280,
        paddingHorizontal: 10,
        borderRadius: RADIUS.chip,
        backgroundColor: isSelected ? colors.accent : colors.card,
      }}
    >
      {icon ? <Icon name={icon} size={18} tone={isSelected ? 'onAccent' : 'accent'} /> : leading}
      <Text variant="label" tone={isSelected ? 'onAccent' : 'text'} style={{ flexShrink: 1 }}>
        {label}
      </Text>
    </Touchable>
  );
}

export function ChipRow({ children }: { children: ReactNode }) {
  return (
    <Row wraps gap={6}>
      {children}
    </Row>
  );
}
