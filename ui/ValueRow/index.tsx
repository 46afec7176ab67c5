import { View } from 'react-native';

import { Row } from '../Stack';
import { Caption, Text, type Tone } from '../Text';
import { SPACE, TOUCH_SIZE } from '../theme/theme';
import { Touchable } from '../Touchable';

interface Props {
  label: string;
  value: string;
  /** The same value in another unit, shown before it. */
  secondaryValue?: string;
  detail?: string;
  tone?: Tone;
  isTotal?: boolean;
  onPress?: () => void;
}

/** One line of a table of figures, inside a `Card`. */
export function ValueRow({ label, value, secondaryValue, detail, tone, isTotal, onPress }: Props) {
  const accessibilityLabel = [label, detail, secondaryValue, value].filter(Boolean).join(', ');
  const content = (
    <>
      <Row align="flex-start">
        <Text grows variant={isTotal ? 'strong' : 'body'}>
          {label}
        </Text>
        {!!secondaryValue && <Caption style={{ alignSelf: 'center' }}>{secondaryValue}</Caption>}
        <Text
          variant={isTotal ? 'amountStrong' : 'amount'}
          tone={tone}
          align="right"
          style={{ minWidth: secondaryValue ? 76 : 0 }}
        >
          {value}
        </Text>
      </Row>
      {!!detail && <Caption>{detail}</Caption>}
    </>
  );
  if (!onPress) {
    return (
      <View accessible aria-label={accessibilityLabel} style={{ paddingVertical: SPACE.tiny }}>
        {content}
      </View>
    );
  }
  return (
    <Touchable
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      style={{ minHeight: TOUCH_SIZE, justifyContent: 'center', paddingVertical: SPACE.tiny }}
    >
      {content}
    </Touchable>
  );
}
