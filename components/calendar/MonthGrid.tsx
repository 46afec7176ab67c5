import { memo } from 'react';
import { View } from 'react-native';

import { usePayrollSelection } from '@/context/selectors';
import { listWeeks, type Week } from '@/domain/calendar/weeks';
import { sumBy } from '@/domain/model/arithmetic';
import { type IsoDate, type IsoMonth, WEEKDAYS } from '@/domain/model/dates';
import type { Layout } from '@/domain/model/layout';
import { useLocale } from '@/locales/LocaleContext';
import { Row, Stack } from '@/ui/Stack';
import { Text } from '@/ui/Text';

import { DayCell, type DayHandlers } from './DayCell';

const WEEK_COLUMN_WIDTH = 38;
const DENSITIES = {
  compact: { gap: 1, minHeight: 48 },
  regular: { gap: 3, minHeight: 62 },
  spacious: { gap: 5, minHeight: 112 },
};

function WeekCell({ week }: { week: Week }) {
  const { t, formatDecimalHours } = useLocale();
  const minutes = usePayrollSelection((payroll) =>
    sumBy(week.dates, (date) => payroll.getDayTime(date).workedMinutes),
  );
  const hours = formatDecimalHours(minutes);
  return (
    <View
      accessible
      aria-label={`${t('calendar.week', { number: week.weekNumber })}, ${hours}`}
      style={{ width: WEEK_COLUMN_WIDTH, justifyContent: 'center' }}
    >
      <Text variant="microStrong" tone="accent" align="center">
        {week.weekNumber}
      </Text>
      {minutes > 0 && (
        <Text fitsLine variant="micro" align="center">
          {hours}
        </Text>
      )}
    </View>
  );
}

interface Props {
  month: IsoMonth;
  layout: Layout;
  today?: IsoDate;
  handlers?: DayHandlers;
}

export const MonthGrid = memo(function MonthGrid({ month, layout, today, handlers }: Props) {
  const { t, formatShortWeekday } = useLocale();
  const { gap, minHeight } = DENSITIES[layout.gridDensity];
  return (
    <Stack gap={gap} style={{ flexGrow: 1 }}>
      <Row aria-hidden gap={gap}>
        {layout.showsWeekColumn && (
          <Text
            variant="microStrong"
            tone="accent"
            align="center"
            style={{ width: WEEK_COLUMN_WIDTH }}
          >
            {t('calendar.weekAbbreviation')}
          </Text>
        )}
        {WEEKDAYS.map((weekday) => (
          <Text key={weekday} grows variant="section" tone="accent" align="center">
            {formatShortWeekday(weekday)}
          </Text>
        ))}
      </Row>
      {/* Keys are positions, so a month change updates the cells instead of mounting new ones. */}
      {listWeeks(month).map((week, weekIndex) => (
        <Row key={weekIndex} gap={gap} align="stretch" style={{ flexGrow: 1 }}>
          {layout.showsWeekColumn && <WeekCell week={week} />}
          {week.dates.map((date, dayIndex) => (
            <Row key={dayIndex} grows align="stretch" style={{ minHeight }}>
              {date.startsWith(month) && (
                <DayCell date={date} layout={layout} isToday={date === today} handlers={handlers} />
              )}
            </Row>
          ))}
        </Row>
      ))}
    </Stack>
  );
});
