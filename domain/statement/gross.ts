import { calculateBonuses } from '../earnings/bonuses';
import { type EarningsSource, listDueLines } from '../earnings/earnings';
import { hasAmount, type Line, type LineGroups, sumAmounts } from '../earnings/line';
import { listActiveMonthlyRules } from '../earnings/monthlyPay';
import { clamp, sumBy } from '../model/arithmetic';
import { type IsoMonth, listEarlierMonthsInYear } from '../model/dates';
import { memoize } from '../model/memoize';
import { selectTaxTable } from '../tax/taxTables';
import { calculatePensionEffects, sumFundedPayments } from './pensionEffects';

export interface Gross extends LineGroups {
  totalGrossCents: number;
  taxFreeCents: number;
  oneTimeCents: number;
  /** Regular pay after pensions and before the ceilings. */
  taxableRegularCents: number;
  contributoryRegularCents: number;
}

export interface GrossSource extends EarningsSource {
  getGross: (month: IsoMonth) => Gross;
}

function listPayLines(source: EarningsSource, month: IsoMonth): Line[] {
  return [...listDueLines(source, month), ...calculateBonuses(source, month)];
}

function sumPensionableCents(payLines: readonly Line[]): number {
  return Math.max(
    sumBy(payLines, (line) => line.amountCents - line.taxFreeCents),
    0,
  );
}

/** Only a public-sector pension depends on the month's pay, so only it makes that pay be calculated. */
function calculateFundedPayments(source: EarningsSource, month: IsoMonth) {
  const rules = listActiveMonthlyRules(source.profile, month);
  const dependsOnPay = rules.some(({ kind }) => kind === 'publicSectorPension');
  return sumFundedPayments({
    rules,
    pensionableCents: dependsOnPay ? sumPensionableCents(listPayLines(source, month)) : 0,
  });
}

export function createGrossSource(source: EarningsSource): GrossSource {
  const getFundedPayments = memoize((month: IsoMonth) => calculateFundedPayments(source, month));

  function calculateGross(month: IsoMonth): Gross {
    const payLines = listPayLines(source, month);
    const pensionInput = {
      rules: listActiveMonthlyRules(source.profile, month),
      pensionableCents: sumPensionableCents(payLines),
    };
    const limitMonths =
      sumFundedPayments(pensionInput).employeeCents > 0 ? listEarlierMonthsInYear(month) : [];
    const usedLimitCents = sumBy(
      limitMonths,
      (earlierMonth) => getFundedPayments(earlierMonth).totalCents,
    );
    const pension = calculatePensionEffects(
      selectTaxTable(month, source.profile.taxYear),
      pensionInput,
      usedLimitCents,
    );

    const totalGrossCents = sumAmounts(payLines);
    const taxFreeCents = sumBy(payLines, (line) => line.taxFreeCents);
    // A negative adjustment that exceeds the regular pay reduces the one-time pay.
    const oneTimeCents = clamp(
      totalGrossCents - taxFreeCents,
      0,
      sumAmounts(payLines.filter(({ isOneTime }) => isOneTime)),
    );
    const regularCents = totalGrossCents - oneTimeCents;
    const contributionFreeCents = sumBy(payLines, (line) => line.contributionFreeCents);
    return {
      payLines,
      afterNetLines: [
        ...source.getEarnings(month).afterNetLines,
        ...pension.afterNetLines.filter(hasAmount),
      ],
      totalGrossCents,
      taxFreeCents,
      oneTimeCents,
      taxableRegularCents: Math.max(regularCents - taxFreeCents + pension.taxableChangeCents, 0),
      contributoryRegularCents: Math.max(
        regularCents - contributionFreeCents + pension.contributoryChangeCents,
        0,
      ),
    };
  }

  return { ...source, getGross: memoize(calculateGross) };
}
