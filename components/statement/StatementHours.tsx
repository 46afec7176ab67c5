import { usePayroll } from '@/context/selectors';
import { listWeekHours } from '@/domain/accounts/monthBreakdown';
import type { IsoMonth } from '@/domain/model/dates';
import { formatDuration } from '@/locales/formatting';
import { useLocale } from '@/locales/LocaleContext';
import { Card, Divider } from '@/ui/Card';
import { Section } from '@/ui/Section';
import { ValueRow } from '@/ui/ValueRow';

import { TimeTotalRows } from '../accounts/TimeTotalRows';

export function StatementHours({ month }: { month: IsoMonth }) {
  const { t, formatDecimalHours } = useLocale();
  const payroll = usePayroll();
  return (
    <Section title={t('calendar.hours')}>
      <Card gap={0}>
        {listWeekHours(payroll, month).map(
          ({ weekNumber, workedMinutes, workedInMonthMinutes }) => (
            <ValueRow
              key={weekNumber}
              label={t('calendar.week', { number: weekNumber })}
              secondaryValue={formatDecimalHours(workedMinutes)}
              value={formatDuration(workedMinutes)}
              detail={
                workedInMonthMinutes === workedMinutes
                  ? undefined
                  : t('statement.inThisMonth', { duration: formatDuration(workedInMonthMinutes) })
              }
            />
          ),
        )}
        <Divider />
        <TimeTotalRows totals={payroll.getMonthTime(month).totals} />
      </Card>
    </Section>
  );
}
