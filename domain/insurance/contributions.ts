/** The employee's social insurance contributions. Each share is rounded on its own (BVV § 2). */
import { type ContributionKind, createLine, type Line, type PercentShare } from '../earnings/line';
import { calculatePercentCents, divideAndRound, sumBy, toHundredths } from '../model/arithmetic';
import type { Taxpayer } from '../tax/taxpayer';
import type { TaxTable } from '../tax/taxTables';
import { getCareRate } from './careRate';
import { type BranchAmounts, DAYS_PER_PAYROLL_MONTH, prorateCents } from './ceilings';

/** The Midijob factor has four decimals. */
const FACTOR_SCALE = 10_000;

/** A share with a negative percent is rounded first and then subtracted. */
function createContributionLine(kind: ContributionKind, allShares: readonly PercentShare[]): Line {
  const shares = allShares.filter(({ baseCents, percent }) => baseCents !== 0 && percent !== 0);
  const amountCents = sumBy(
    shares,
    ({ baseCents, percent }) =>
      Math.sign(percent) * calculatePercentCents(baseCents, Math.abs(percent)),
  );
  return createLine(kind, { amountCents, formula: { type: 'percent', shares } });
}

function createContributionLines(
  { insurance }: TaxTable,
  taxpayer: Taxpayer,
  { healthCents, pensionCents }: BranchAmounts,
  careShares: readonly PercentShare[],
): Line[] {
  const lines: Line[] = [];
  if (taxpayer.hasHealthInsurance) {
    const healthShares = [
      { baseCents: healthCents, percent: insurance.healthPercent / 2 },
      { baseCents: healthCents, percent: taxpayer.healthExtraPercent / 2 },
    ];
    lines.push(
      createContributionLine('health', healthShares),
      createContributionLine('care', careShares),
    );
  }
  if (taxpayer.hasPensionInsurance) {
    lines.push(
      createContributionLine('pension', [
        { baseCents: pensionCents, percent: insurance.pensionPercent / 2 },
      ]),
    );
  }
  if (taxpayer.hasUnemploymentInsurance) {
    lines.push(
      createContributionLine('unemployment', [
        { baseCents: pensionCents, percent: insurance.unemploymentPercent / 2 },
      ]),
    );
  }
  return lines;
}

export function calculateContributions(
  table: TaxTable,
  taxpayer: Taxpayer,
  bases: BranchAmounts,
): Line[] {
  const careShare = {
    baseCents: bases.healthCents,
    percent: getCareRate(table, taxpayer).totalPercent,
  };
  return createContributionLines(table, taxpayer, bases, [careShare]);
}

/** The employee tops up the employer's flat pension share, on at least the minimum base (SGB VI § 163(8)). */
export function calculateMinijobContributions(
  { insurance }: TaxTable,
  taxpayer: Taxpayer,
  payCents: number,
): Line[] {
  if (!taxpayer.hasPensionInsurance || payCents <= 0) return [];
  const { pensionPercent, minijobEmployerPensionPercent: employerPercent } = insurance;
  const minimumBaseCents = toHundredths(insurance.minijobMinimumPensionBase);
  const shares =
    payCents >= minimumBaseCents
      ? [{ baseCents: payCents, percent: pensionPercent - employerPercent }]
      : [
          { baseCents: minimumBaseCents, percent: pensionPercent },
          { baseCents: payCents, percent: -employerPercent },
        ];
  return [createContributionLine('pension', shares)];
}

/** The reduced bases of SGB IV § 20(2a), for a whole month's pay. */
function calculateMidijobBases({ insurance }: TaxTable, payCents: number) {
  const lowerCents = toHundredths(insurance.minijobLimit);
  const upperCents = toHundredths(insurance.midijobLimit);
  const scaledFactor = Math.round(insurance.midijobFactor * FACTOR_SCALE);
  if (payCents <= lowerCents)
    return { employeeCents: 0, totalCents: divideAndRound(scaledFactor * payCents, FACTOR_SCALE) };

  const spanCents = upperCents - lowerCents;
  const excessCents = payCents - lowerCents;
  const scaledStartCents = scaledFactor * lowerCents;
  return {
    employeeCents: divideAndRound(upperCents * excessCents, spanCents),
    totalCents: divideAndRound(
      scaledStartCents * spanCents + (upperCents * FACTOR_SCALE - scaledStartCents) * excessCents,
      spanCents * FACTOR_SCALE,
    ),
  };
}

/**
 * Returns undefined when the pay is above the Midijob limit. The pay of a partial month is projected
 * to 30 days, and the resulting bases are prorated.
 */
export function calculateMidijobContributions(
  table: TaxTable,
  taxpayer: Taxpayer,
  payCents: number,
  dayCount = DAYS_PER_PAYROLL_MONTH,
): Line[] | undefined {
  const monthlyPayCents = divideAndRound(payCents * DAYS_PER_PAYROLL_MONTH, dayCount);
  if (monthlyPayCents > toHundredths(table.insurance.midijobLimit)) return undefined;

  const bases = calculateMidijobBases(table, monthlyPayCents);
  const employeeCents = prorateCents(bases.employeeCents, dayCount);
  const careRate = getCareRate(table, taxpayer);
  const careShares = [
    { baseCents: employeeCents, percent: careRate.basePercent },
    { baseCents: prorateCents(bases.totalCents, dayCount), percent: careRate.surchargePercent },
    { baseCents: employeeCents, percent: -careRate.reductionPercent },
  ];
  const employeeBases = { healthCents: employeeCents, pensionCents: employeeCents };
  return createContributionLines(table, taxpayer, employeeBases, careShares).map((line) => ({
    ...line,
    legalBasis: '§ 20 Abs. 2a SGB IV',
  }));
}
