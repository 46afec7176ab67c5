import { useProfile } from '@/context/selectors';
import { calculateNominalMinutes } from '@/domain/calendar/shiftIntervals';
import { getPatternStartDate } from '@/domain/edits/rotationEdits';
import { sumBy } from '@/domain/model/arithmetic';
import { findById } from '@/domain/model/collections';
import { addDays, getDayOfMonth, getWeekday, toEpochDay, WEEKDAYS } from '@/domain/model/dates';
import { dateSchema } from '@/domain/model/fields';
import type { Rotation } from '@/domain/model/records';
import { formatDuration } from '@/locales/formatting';
import { useLocale } from '@/locales/LocaleContext';
import { Card } from '@/ui/Card';
import { Row, Stack } from '@/ui/Stack';
import { Caption, Text } from '@/ui/Text';

import { ShiftBadge } from '../calendar/ShiftBadge';
import { useFieldValue } from '../form/useField';

const COLUMN_STYLE = { width: '14.28%', padding: 2 } as const;

/** Shows the pattern's first cycle on its real dates. */
export function PatternPreview() {
  const { t, formatShortWeekday, formatShortDay } = useLocale();
  const { shiftTypes } = useProfile();
  const pattern = useFieldValue<Rotation['pattern']>('pattern') ?? [];
  const startDate = dateSchema.safeParse(useFieldValue('startDate')).data;
  const startsOnMonday = useFieldValue<boolean>('startsOnMonday');
  if (!startDate || pattern.length === 0) return null;

  const firstDate = getPatternStartDate({ startDate, pattern, startsOnMonday });

  const days = pattern.map((id, index) => ({
    date: addDays(firstDate, index),
    shiftType: findById(shiftTypes, id ?? undefined),
  }));
  const cycleMinutes = sumBy(days, ({ shiftType }) =>
    shiftType ? calculateNominalMinutes(shiftType) : 0,
  );
  return (
    <Card>
      <Row wraps gap={0} align="flex-start">
        {WEEKDAYS.map((weekday) => (
          <Text
            key={weekday}
            aria-hidden
            variant="section"
            tone="accent"
            align="center"
            style={COLUMN_STYLE}
          >
            {formatShortWeekday(weekday)}
          </Text>
        ))}
        {WEEKDAYS.slice(1, getWeekday(toEpochDay(firstDate))).map((weekday) => (
          <Stack key={weekday} style={COLUMN_STYLE} />
        ))}
        {days.map(({ date, shiftType }) => (
          <Stack
            key={date}
            accessible
            aria-label={`${formatShortDay(date)} ${shiftType?.name ?? t('day.statuses.off')}`}
            gap={0}
            style={COLUMN_STYLE}
          >
            <Text variant="micro" align="center">
              {getDayOfMonth(date)}
            </Text>
            {shiftType ? (
              <ShiftBadge shiftType={shiftType} />
            ) : (
              <Text tone="accent" align="center">
                –
              </Text>
            )}
          </Stack>
        ))}
      </Row>
      <Caption align="center">
        {t('rotation.summary', {
          count: pattern.length,
          duration: formatDuration((cycleMinutes * 7) / pattern.length),
        })}
      </Caption>
    </Card>
  );
}
