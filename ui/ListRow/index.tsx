import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '../Icon';
import { Row, Stack } from '../Stack';
import { Caption, Text, type Tone } from '../Text';
import { RADIUS, SPACE, TOUCH_SIZE } from '../theme/theme';
import { useTheme } from '../theme/ThemeProvider';
import { Touchable } from '../Touchable';

interface Props {
  title: string;
  subtitle?: string;
  icon?: string;
  leading?: ReactNode;
  value?: string;
  valueTone?: Tone;
  onPress?: () => void;
  /** Makes the row one option of a single choice. */
  isSelected?: boolean;
  /** Drops the background and the chevron, for menus. */
  isPlain?: boolean;
}

export function ListRow({
  title,
  subtitle,
  icon,
  leading,
  value,
  valueTone,
  onPress,
  isSelected,
  isPlain,
}: Props) {
  const { colors } = useTheme();
  const isOption = isSelected !== undefined;
  const restingColor = isPlain ? undefined : colors.control;
  const style = {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: isPlain ? TOUCH_SIZE : 56,
    paddingHorizontal: SPACE.inset,
    paddingVertical: SPACE.gap,
    borderRadius: RADIUS.card,
    backgroundColor: isSelected ? colors.border : restingColor,
  } as const;
  const content = (
    <>
      {icon ? <Icon name={icon} /> : leading}
      <Stack grows gap={0}>
        <Row wraps style={{ justifyContent: 'space-between', rowGap: 0 }}>
          <Text variant={isPlain ? 'body' : 'strong'} style={{ flexShrink: 1 }}>
            {title}
          </Text>
          {!!value && (
            <Text variant="amount" tone={valueTone}>
              {value}
            </Text>
          )}
        </Row>
        {!!subtitle && <Caption>{subtitle}</Caption>}
      </Stack>
      {isOption && <Icon name={isSelected ? 'check_circle' : 'radio_button_unchecked'} />}
      {onPress && !isOption && !isPlain && !value && <Icon name="chevron_right" />}
    </>
  );
  if (!onPress)
    return (
      <View accessible style={style}>
        {content}
      </View>
    );
  return (
    <Touchable
      role={isOption ? 'radio' : 'button'}
      aria-checked={isSelected}
      aria-label={[title, subtitle, value].filter(Boolean).join(', ')}
      onPress={() => onPress()}
      style={style}
    >
      {content}
    </Touchable>
  );
}
