import { Icon } from '../Icon';
import { TOUCH_SIZE } from '../theme/theme';
import { Touchable } from '../Touchable';

interface Props {
  icon: string;
  label: string;
  onPress: () => void;
  disabled?: boolean;
  iconSize?: number;
}

export function IconButton({ icon, label, onPress, disabled, iconSize }: Props) {
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={{
        width: TOUCH_SIZE,
        height: TOUCH_SIZE,
        alignItems: 'center',
        justifyContent: 'center',
      }}
    >
      <Icon name={icon} size={iconSize} />
    </Touchable>
  );
}
