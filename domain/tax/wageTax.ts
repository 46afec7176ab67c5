/** Wage tax after the Federal Ministry of Finance's flow chart (Programmablaufplan), for employees. */
import { truncatePercentCents } from '../model/arithmetic';
import type { TaxClass } from '../model/terms';
import { calculateAnnualTaxEuros } from './incomeTax';
import { calculateProvisionAllowanceEuros } from './provisionAllowance';
import type { Taxpayer } from './taxpayer';
import type { TaxTable } from './taxTables';

export const PERIODS_PER_YEAR = { year: 1, month: 12, day: 360 };

/** The share of each child allowance that a tax class gets. */
const CHILD_ALLOWANCE_SHARES: Record<TaxClass, number> = { 1: 1, 2: 1, 3: 1, 4: 0.5, 5: 0, 6: 0 };

export interface AnnualAssessment {
  wageCents: number;
  provisionAllowanceCents: number;
  /** The personal tax allowance and the lump sums of the tax class. */
  otherAllowancesCents: number;
  incomeCents: number;
  taxCents: number;
  /** The tax after child allowances, on which solidarity surcharge and church tax are due. */
  surchargeBaseCents: number;
}

interface PeriodPay {
  period: keyof typeof PERIODS_PER_YEAR;
  payCents: number;
  /** Per period. */
  taxAllowanceCents: number;
}

interface OneTimePay {
  paymentCents: number;
  expectedAnnualPayCents: number;
  annualTaxAllowanceCents: number;
}

function getLumpSumEuros({ wageTax }: TaxTable, taxClass: TaxClass): number {
  if (taxClass === 6) return 0;
  const singleParentEuros = taxClass === 2 ? wageTax.singleParentAllowance : 0;
  return wageTax.employeeAllowance + wageTax.specialExpenseAllowance + singleParentEuros;
}

/** Multiplies by the class 4 factor and floors to whole euros. */
function applyFactor(taxCents: number, factor: number): number {
  return Math.floor((taxCents * Math.round(factor * 1000)) / 100_000) * 100;
}

/** The result does not include the class 4 factor. */
function assessYear(
  table: TaxTable,
  taxpayer: Taxpayer,
  wageCents: number,
  taxAllowanceCents: number,
): AnnualAssessment {
  const { taxClass, childAllowanceCount } = taxpayer;
  const provisionAllowanceCents =
    calculateProvisionAllowanceEuros(table, taxpayer, wageCents) * 100;
  const otherAllowancesCents = taxAllowanceCents + getLumpSumEuros(table, taxClass) * 100;
  const incomeEuros = Math.max(
    Math.floor((wageCents - provisionAllowanceCents - otherAllowancesCents) / 100),
    0,
  );
  const childEuros = Math.floor(
    childAllowanceCount * table.wageTax.childAllowanceEuros * CHILD_ALLOWANCE_SHARES[taxClass],
  );
  const calculateTaxCents = (euros: number) =>
    calculateAnnualTaxEuros(table.wageTax, taxClass, euros) * 100;
  return {
    wageCents,
    provisionAllowanceCents,
    otherAllowancesCents,
    incomeCents: incomeEuros * 100,
    taxCents: calculateTaxCents(incomeEuros),
    surchargeBaseCents: calculateTaxCents(Math.max(incomeEuros - childEuros, 0)),
  };
}

export function getSolidarityThresholdCents({ wageTax }: TaxTable, taxClass: TaxClass): number {
  return wageTax.solidarityThreshold * 100 * (taxClass === 3 ? 2 : 1);
}

/** Returns the taxes on one period's regular pay. */
export function calculateWageTax(table: TaxTable, taxpayer: Taxpayer, pay: PeriodPay) {
  const periodCount = PERIODS_PER_YEAR[pay.period];
  const assessment = assessYear(
    table,
    taxpayer,
    pay.payCents * periodCount,
    pay.taxAllowanceCents * periodCount,
  );
  const taxCents = applyFactor(assessment.taxCents, taxpayer.factor);
  const surchargeBaseCents = applyFactor(assessment.surchargeBaseCents, taxpayer.factor);
  const excessCents = Math.max(
    surchargeBaseCents - getSolidarityThresholdCents(table, taxpayer.taxClass),
    0,
  );
  const annualSolidarityCents = Math.min(
    truncatePercentCents(surchargeBaseCents, table.wageTax.solidarityPercent),
    truncatePercentCents(excessCents, table.wageTax.solidarityPhaseInPercent),
  );
  return {
    wageTaxCents: Math.floor(taxCents / periodCount),
    solidarityCents: Math.floor(annualSolidarityCents / periodCount),
    churchTaxBaseCents: Math.floor(surchargeBaseCents / periodCount),
    assessment: { ...assessment, taxCents, surchargeBaseCents },
  };
}

/** Returns the taxes on one-time pay (EStG § 39b(3)). */
export function calculateOneTimeWageTax(table: TaxTable, taxpayer: Taxpayer, pay: OneTimePay) {
  const { paymentCents, expectedAnnualPayCents, annualTaxAllowanceCents } = pay;
  const before = assessYear(table, taxpayer, expectedAnnualPayCents, annualTaxAllowanceCents);
  const after = assessYear(
    table,
    taxpayer,
    expectedAnnualPayCents + paymentCents,
    annualTaxAllowanceCents,
  );
  const wageTaxCents = applyFactor(Math.max(after.taxCents - before.taxCents, 0), taxpayer.factor);
  const exceedsThreshold =
    applyFactor(after.surchargeBaseCents, taxpayer.factor) >
    getSolidarityThresholdCents(table, taxpayer.taxClass);
  return {
    wageTaxCents,
    solidarityCents: exceedsThreshold
      ? truncatePercentCents(wageTaxCents, table.wageTax.solidarityPercent)
      : 0,
    annualTaxBeforeCents: before.taxCents,
    annualTaxAfterCents: after.taxCents,
  };
}
