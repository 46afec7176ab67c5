import { useAppNavigation } from '@/context/navigation';
import { usePayroll } from '@/context/selectors';
import type { LedgerMonth } from '@/domain/accounts/ledger';
import { getMonthNumber, type IsoMonth, listMonthsInYear } from '@/domain/model/dates';
import { formatMinutes, formatSignedDuration } from '@/locales/formatting';
import { useLocale } from '@/locales/LocaleContext';
import { EmptyState } from '@/ui/EmptyState';
import { FigureCard } from '@/ui/FigureCard';
import { getSignTone } from '@/ui/Text';

import { YearBarChart } from '../period/YearBarChart';

function LedgerMonthCard({ row }: { row: LedgerMonth }) {
  const { t, formatMonthName } = useLocale();
  const navigation = useAppNavigation();
  const { month, totals } = row;
  const { isComplete } = usePayroll().getMonthTime(month);
  const formatSigned = (minutes: number) => ({
    value: formatMinutes(minutes, '+'),
    tone: getSignTone(minutes),
  });
  return (
    <FigureCard
      title={formatMonthName(getMonthNumber(month))}
      note={isComplete ? undefined : { text: t('incomplete.label'), tone: 'accent' }}
      columnCount={4}
      figures={[
        { label: t('accounts.opening'), value: formatMinutes(row.openingMinutes, '+') },
        { label: t('accounts.worked'), value: formatMinutes(totals.workedMinutes) },
        { label: t('accounts.credited'), value: formatMinutes(totals.creditedMinutes) },
        { label: t('accounts.target'), value: formatMinutes(totals.targetMinutes) },
        { label: t('accounts.overtime'), ...formatSigned(totals.overtimeMinutes) },
        { label: t('accounts.corrections'), value: formatMinutes(row.correctionMinutes, '+') },
        { label: t('accounts.paidOut'), value: formatMinutes(row.paidOutMinutes) },
        { label: t('accounts.closing'), ...formatSigned(row.closingMinutes) },
      ]}
      onPress={() => navigation.navigate('TimeAccountMonth', { month })}
    />
  );
}

export function LedgerYear({
  year,
  lastPlannedMonth,
}: {
  year: number;
  lastPlannedMonth: IsoMonth;
}) {
  const { t } = useLocale();
  const payroll = usePayroll();
  const rows = listMonthsInYear(year).map(payroll.getLedgerMonth);
  const activeRows = rows.filter(
    (row) =>
      payroll.getMonthTime(row.month).hasStatus ||
      row.correctionMinutes !== 0 ||
      row.paidOutMinutes !== 0,
  );
  if (activeRows.length === 0)
    return (
      <EmptyState
        icon="schedule"
        title={t('accounts.emptyTitle')}
        message={t('accounts.emptyMessage')}
      />
    );
  return (
    <>
      <YearBarChart
        title={t('accounts.balanceByMonth')}
        values={rows.map((row) => (row.month <= lastPlannedMonth ? row.closingMinutes : 0))}
        formatValue={formatSignedDuration}
      />
      {activeRows.map((row) => (
        <LedgerMonthCard key={row.month} row={row} />
      ))}
    </>
  );
}
