/** How company and public-sector pensions change taxable and contributory pay. */
import { createRuleLine, type Line } from '../earnings/line';
import { getEmployerPensionCents } from '../earnings/monthlyPay';
import {
  calculatePercentCents,
  clamp,
  divideAndRound,
  sumBy,
  toHundredths,
} from '../model/arithmetic';
import type { MonthlyRule, PublicSectorPensionRule } from '../model/rules/monthlyRules';
import type { TaxTable } from '../tax/taxTables';

/** EStG § 3 no. 56: a share of the pension ceiling. */
const LEVY_EXEMPTION_PERCENT = 4;
/** SvEV § 1(1) sentences 3 and 4. */
const LEVY_ADDITION_LIMIT_CENTS = 10_000;
const LEVY_ADDITION_PERCENT = 2.5;
const LEVY_ADDITION_ALLOWANCE_CENTS = 1330;

interface PensionInput {
  rules: readonly MonthlyRule[];
  /** Total gross less its tax-free part. */
  pensionableCents: number;
}

interface PensionEffects {
  /** Signed changes of the month's regular pay. */
  taxableChangeCents: number;
  contributoryChangeCents: number;
  /** The employee's public-sector pension shares. */
  afterNetLines: Line[];
}

/** Sums the payments that count against the annual limits (EStG § 3 no. 63, SvEV § 1(1) no. 9). */
export function sumFundedPayments({ rules, pensionableCents }: PensionInput) {
  let employeeCents = 0;
  let employerCents = 0;
  for (const rule of rules) {
    if (rule.kind === 'companyPension') {
      employeeCents += rule.amountCents;
      employerCents += getEmployerPensionCents(rule);
    } else if (rule.kind === 'publicSectorPension') {
      employeeCents += calculatePercentCents(pensionableCents, rule.employeeFundedPercent);
      employerCents += calculatePercentCents(pensionableCents, rule.employerFundedPercent);
    }
  }
  return { employeeCents, employerCents, totalCents: employeeCents + employerCents };
}

/** The employer's levy is exempt, then flat-taxed by the employer, and the rest is the employee's pay. */
function calculateLevyAdditions(
  rule: PublicSectorPensionRule,
  pensionableCents: number,
  exemptionCents: number,
) {
  const levyCents = calculatePercentCents(pensionableCents, rule.employerLevyPercent);
  if (levyCents <= 0) return { taxableCents: 0, contributoryCents: 0 };
  const untaxedCents = Math.min(levyCents, exemptionCents + rule.flatTaxCapCents);
  const taxableCents = levyCents - untaxedCents;
  const additionCents = divideAndRound(
    Math.min(untaxedCents, LEVY_ADDITION_LIMIT_CENTS) *
      toHundredths(Math.min(rule.employerLevyPercent, LEVY_ADDITION_PERCENT)),
    toHundredths(rule.employerLevyPercent),
  );
  return {
    taxableCents,
    contributoryCents:
      taxableCents +
      Math.max(untaxedCents - LEVY_ADDITION_LIMIT_CENTS, 0) +
      Math.max(additionCents - LEVY_ADDITION_ALLOWANCE_CENTS, 0),
  };
}

function createEmployeeShareLine(rule: PublicSectorPensionRule, baseCents: number): Line {
  const percents = [rule.employeeLevyPercent, rule.employeeFundedPercent].filter(
    (percent) => percent > 0,
  );
  return createRuleLine(rule, {
    amountCents: -sumBy(percents, (percent) => calculatePercentCents(baseCents, percent)),
    formula: { type: 'percent', shares: percents.map((percent) => ({ baseCents, percent })) },
  });
}

/** `usedLimitCents` is the sum of the funded payments of the year's earlier months. */
export function calculatePensionEffects(
  table: TaxTable,
  input: PensionInput,
  usedLimitCents: number,
): PensionEffects {
  const funded = sumFundedPayments(input);
  const getExemptCents = (annualLimitEuros: number) =>
    clamp(
      toHundredths(annualLimitEuros) - usedLimitCents - funded.employerCents,
      0,
      funded.employeeCents,
    );

  const publicRules = input.rules.filter((rule) => rule.kind === 'publicSectorPension');
  const ceilingCents = toHundredths(table.insurance.pensionMonthlyCeiling);
  const levyExemptionCents = Math.max(
    calculatePercentCents(ceilingCents, LEVY_EXEMPTION_PERCENT) - funded.totalCents,
    0,
  );
  const additions = publicRules.map((rule) =>
    calculateLevyAdditions(rule, input.pensionableCents, levyExemptionCents),
  );
  return {
    taxableChangeCents:
      sumBy(additions, ({ taxableCents }) => taxableCents) -
      getExemptCents(table.exemptions.companyPensionTaxLimit),
    contributoryChangeCents:
      sumBy(additions, ({ contributoryCents }) => contributoryCents) -
      getExemptCents(table.exemptions.companyPensionContributionLimit),
    afterNetLines: publicRules.map((rule) => createEmployeeShareLine(rule, input.pensionableCents)),
  };
}
