import { sumAmounts, sumAmountsOfKind } from '@/domain/earnings/line';
import { sumBy } from '@/domain/model/arithmetic';
import { groupBy } from '@/domain/model/collections';

import { buildPayroll } from './buildProfile';
import { listFixtures, readFixture } from './fixtureFiles';

function calculateFigures(scenario) {
  const payroll = buildPayroll(scenario);
  const statement = payroll.getStatement(scenario.month);
  const { payLines, afterNetLines, taxLines, contributionLines } = statement;
  const ruleLines = [...payLines, ...afterNetLines].filter(
    (line) => line.ruleId && line.amountCents > 0,
  );
  const linesByName = [...groupBy(ruleLines, ({ name }) => name)];
  return {
    ...statement,
    ...payroll.getMonthTime(scenario.month).totals,
    timeAccountMinutes: payroll.getLedgerMonth(scenario.month).closingMinutes,
    basePayCents: sumAmounts(payroll.getEarnings(scenario.month).baseLines),
    ruleCents: Object.fromEntries(linesByName.map(([name, lines]) => [name, sumAmounts(lines)])),
    absenceAllowanceCents:
      sumAmountsOfKind(payLines, 'vacationAllowance') + sumAmountsOfKind(payLines, 'sickAllowance'),
    taxFreeCents: sumBy(ruleLines, (line) => line.taxFreeCents),
    wageTaxCents: sumAmountsOfKind(taxLines, 'wageTax'),
    solidarityCents: sumAmountsOfKind(taxLines, 'solidarity'),
    churchTaxCents: sumAmountsOfKind(taxLines, 'churchTax'),
    healthCents: sumAmountsOfKind(contributionLines, 'health'),
    careCents: sumAmountsOfKind(contributionLines, 'care'),
    pensionCents: sumAmountsOfKind(contributionLines, 'pension'),
    unemploymentCents: sumAmountsOfKind(contributionLines, 'unemployment'),
  };
}

describe.each(listFixtures('scenarios', '.json'))('%s', (path) => {
  test.each(JSON.parse(readFixture(path)))('$name', (scenario) => {
    const figures = calculateFigures(scenario);

    const actual = Object.fromEntries(
      Object.keys(scenario.expected).map((key) => [key, figures[key]]),
    );
    expect(actual).toEqual(scenario.expected);
  });
});
