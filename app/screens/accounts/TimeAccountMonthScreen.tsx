import { CorrectionSection, PayoutSection } from '@/components/accounts/accountRecords';
import { BalanceCard } from '@/components/accounts/BalanceCard';
import { TimeTotalRows } from '@/components/accounts/TimeTotalRows';
import { WeekCard } from '@/components/accounts/WeekCard';
import { IncompleteMonthNotice } from '@/components/calendar/IncompleteMonthNotice';
import { Page } from '@/components/page/Page';
import { MonthStepper } from '@/components/period/steppers';
import type { ScreenProps } from '@/context/navigation';
import { usePayroll } from '@/context/selectors';
import { listWeekBreakdowns } from '@/domain/accounts/monthBreakdown';
import { listIncompleteSourceMonths } from '@/domain/statement/notices';
import { formatSignedDuration } from '@/locales/formatting';
import { useLocale } from '@/locales/LocaleContext';
import { Card } from '@/ui/Card';
import { Section } from '@/ui/Section';
import { Row } from '@/ui/Stack';
import { ValueRow } from '@/ui/ValueRow';

export function TimeAccountMonthScreen({ route, navigation }: ScreenProps<'TimeAccountMonth'>) {
  const { month } = route.params;
  const { t } = useLocale();
  const payroll = usePayroll();
  const row = payroll.getLedgerMonth(month);
  return (
    <Page title={t('calendar.hours')} helpTopic="timeAccount">
      <MonthStepper
        month={month}
        onChange={(selected) => navigation.setParams({ month: selected })}
      />
      <Row>
        <BalanceCard label={t('accounts.opening')} minutes={row.openingMinutes} />
        <BalanceCard label={t('accounts.closing')} minutes={row.closingMinutes} />
      </Row>
      {listIncompleteSourceMonths(payroll, month).includes(month) && (
        <IncompleteMonthNotice month={month} />
      )}
      <Card gap={0}>
        <TimeTotalRows totals={row.totals} />
        {row.correctionMinutes !== 0 && (
          <ValueRow
            label={t('accounts.corrections')}
            value={formatSignedDuration(row.correctionMinutes)}
          />
        )}
        {row.paidOutMinutes !== 0 && (
          <ValueRow
            label={t('accounts.paidOut')}
            value={formatSignedDuration(-row.paidOutMinutes)}
          />
        )}
      </Card>
      <CorrectionSection period={month} />
      <PayoutSection period={month} />
      <Section title={t('accounts.weeksAndDays')}>
        {listWeekBreakdowns(payroll, month).map((week, index) => (
          <WeekCard key={index} week={week} />
        ))}
      </Section>
    </Page>
  );
}
