import { type Line, sumAmountsOfKind } from '../earnings/line';
import { multiplyByHours, type PayTerms } from '../earnings/rates';
import { toHundredths } from '../model/arithmetic';
import type { EmploymentType } from '../model/terms';
import type { Taxpayer } from '../tax/taxpayer';
import type { TaxTable } from '../tax/taxTables';

/** Social insurance counts 13 weeks to a quarter (SGB IV § 8(1a)). */
export const INSURANCE_WEEKS_PER_MONTH = 13 / 3;

interface MonthPay {
  /** The pay terms in force on any day of the month. */
  payTerms: readonly PayTerms[];
  payLines: readonly Line[];
  contributoryRegularCents: number;
}

function getExpectedPayCents({ payRate, terms }: PayTerms, pay: MonthPay): number {
  if (terms.weeklyTargetHours === 0) return pay.contributoryRegularCents;
  const baseCents =
    payRate.type === 'monthly'
      ? payRate.amountCents
      : multiplyByHours(payRate.amountCents, terms.weeklyTargetHours * INSURANCE_WEEKS_PER_MONTH);
  return baseCents + sumAmountsOfKind(pay.payLines, 'monthlyAllowance');
}

export function resolveEmploymentType(
  { insurance }: TaxTable,
  taxpayer: Taxpayer,
  pay: MonthPay,
): EmploymentType {
  const { employmentType, employmentKind } = taxpayer;
  if (employmentType !== 'automatic') return employmentType;
  if (
    employmentKind === 'trainee' ||
    employmentKind === 'civilServant' ||
    pay.payTerms.length === 0
  )
    return 'regular';
  const expectedCents = Math.max(
    ...pay.payTerms.map((payTerms) => getExpectedPayCents(payTerms, pay)),
  );
  if (expectedCents <= toHundredths(insurance.minijobLimit)) return 'minijob';
  return expectedCents <= toHundredths(insurance.midijobLimit) ? 'midijob' : 'regular';
}
