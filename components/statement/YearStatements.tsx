import { useAppNavigation } from '@/context/navigation';
import { usePayroll } from '@/context/selectors';
import { exceedsRounding } from '@/domain/comparison/slipDiagnosis';
import { listSlipDifferences } from '@/domain/comparison/slipDifferences';
import { sumBy } from '@/domain/model/arithmetic';
import { getMonthNumber, listMonthsInYear } from '@/domain/model/dates';
import type { Statement } from '@/domain/statement/statement';
import { useLocale } from '@/locales/LocaleContext';
import { FigureCard } from '@/ui/FigureCard';
import { InsightCard } from '@/ui/InsightCard';
import { Row } from '@/ui/Stack';
import type { Tone } from '@/ui/Text';

import { YearBarChart } from '../period/YearBarChart';

function MonthCard({ statement }: { statement: Statement }) {
  const { t, formatCents, formatMonthName } = useLocale();
  const navigation = useAppNavigation();
  const payroll = usePayroll();
  const { month } = statement;
  const slip = payroll.profile.slips[month];

  function findNote(): { text: string; tone: Tone } | undefined {
    if (!slip)
      return payroll.getMonthTime(month).isComplete
        ? undefined
        : { text: t('incomplete.label'), tone: 'accent' };
    return listSlipDifferences(payroll, month, slip).some(exceedsRounding)
      ? { text: t('slip.markDiffers'), tone: 'negative' }
      : { text: t('slip.markMatches'), tone: 'positive' };
  }

  return (
    <FigureCard
      title={formatMonthName(getMonthNumber(month))}
      note={findNote()}
      columnCount={3}
      figures={[
        { label: t('statement.gross'), value: formatCents(statement.totalGrossCents) },
        { label: t('reports.columns.taxFree'), value: formatCents(statement.taxFreeCents) },
        { label: t('statement.net'), value: formatCents(statement.netCents) },
      ]}
      onPress={() => navigation.popTo('Calculation', { month })}
    />
  );
}

export function YearStatements({ year }: { year: number }) {
  const { t, formatCents } = useLocale();
  const statements = listMonthsInYear(year).map(usePayroll().getStatement);
  const renderTotal = (label: string, getCents: (statement: Statement) => number) => (
    <InsightCard label={label} value={formatCents(sumBy(statements, getCents))} minWidth={160} />
  );
  return (
    <>
      <Row wraps>
        {renderTotal(t('statement.gross'), ({ totalGrossCents }) => totalGrossCents)}
        {renderTotal(t('statement.net'), ({ netCents }) => netCents)}
        {renderTotal(t('reports.columns.taxFree'), ({ taxFreeCents }) => taxFreeCents)}
        {renderTotal(t('calendar.payout'), ({ payoutCents }) => payoutCents)}
      </Row>
      <YearBarChart
        title={t('statement.netByMonth')}
        values={statements.map(({ netCents }) => netCents)}
        formatValue={formatCents}
      />
      {statements.map((statement) => (
        <MonthCard key={statement.month} statement={statement} />
      ))}
    </>
  );
}
