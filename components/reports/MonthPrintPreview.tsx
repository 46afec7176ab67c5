import type { Ref } from 'react';
import { View } from 'react-native';

import { useProfile } from '@/context/selectors';
import { listUsedShiftTypes } from '@/domain/calendar/monthGrid';
import type { IsoMonth } from '@/domain/model/dates';
import { DEFAULT_LAYOUT, type Layout } from '@/domain/model/layout';
import { formatTimeRange } from '@/locales/formatting';
import { useLocale } from '@/locales/LocaleContext';
import { Row, Stack } from '@/ui/Stack';
import { Caption, Text } from '@/ui/Text';
import { createColors, RADIUS, SPACE } from '@/ui/theme/theme';
import { ThemeProvider } from '@/ui/theme/ThemeProvider';

import { MonthGrid } from '../calendar/MonthGrid';
import { ShiftBadge } from '../calendar/ShiftBadge';

const PRINT_LAYOUT: Layout = {
  ...DEFAULT_LAYOUT,
  hue: 'slate',
  colorMode: 'light',
  dayDetail: 'none',
};
const PRINT_COLORS = createColors(PRINT_LAYOUT.hue, false);

/** The month as it looks on paper, in any theme. `ref` is the view that is shared as an image. */
export function MonthPrintPreview({ month, ref }: { month: IsoMonth; ref: Ref<View> }) {
  const { formatMonth } = useLocale();
  const profile = useProfile();
  return (
    <ThemeProvider layout={PRINT_LAYOUT}>
      <View
        ref={ref}
        // Android would otherwise merge this view into its parent and leave nothing to capture.
        collapsable={false}
        style={{
          gap: SPACE.gap,
          marginHorizontal: -SPACE.gap,
          padding: SPACE.gap,
          borderWidth: 1,
          borderRadius: RADIUS.tag,
          borderColor: PRINT_COLORS.border,
          backgroundColor: PRINT_COLORS.screen,
        }}
      >
        <Stack gap={0}>
          <Text variant="title">{formatMonth(month)}</Text>
          <Caption>{profile.name}</Caption>
        </Stack>
        <MonthGrid month={month} layout={PRINT_LAYOUT} />
        <Row wraps>
          {listUsedShiftTypes(profile, month).map((shiftType) => (
            <Row key={shiftType.id} gap={SPACE.tiny}>
              <ShiftBadge shiftType={shiftType} />
              <Text variant="micro">{`${shiftType.name} ${formatTimeRange(shiftType)}`}</Text>
            </Row>
          ))}
        </Row>
      </View>
    </ThemeProvider>
  );
}
