import { View } from 'react-native';

import type { ShiftType } from '@/domain/model/shift';
import { Text } from '@/ui/Text';
import { RADIUS } from '@/ui/theme/theme';

/** A longer code needs the smaller type to fit a calendar cell. */
const MAX_LARGE_CODE_LENGTH = 2;

interface Props {
  shiftType: ShiftType;
  /** Takes spare height in a calendar cell. */
  grows?: boolean;
}

export function ShiftBadge({ shiftType, grows }: Props) {
  const { code, textColor, backgroundColor } = shiftType;
  return (
    <View
      style={{
        minWidth: 28,
        minHeight: 22,
        ...(grows && { flexGrow: 1, maxHeight: 36 }),
        paddingHorizontal: 1,
        justifyContent: 'center',
        borderRadius: RADIUS.tag,
        backgroundColor,
      }}
    >
      <Text
        fitsLine
        variant={code.length > MAX_LARGE_CODE_LENGTH ? 'microStrong' : 'figure'}
        align="center"
        style={{ color: textColor }}
      >
        {code}
      </Text>
    </View>
  );
}
