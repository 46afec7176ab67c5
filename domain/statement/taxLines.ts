import { createLine, type Line } from '../earnings/line';
import { DAYS_PER_PAYROLL_MONTH } from '../insurance/ceilings';
import { truncatePercentCents } from '../model/arithmetic';
import type { Taxpayer } from '../tax/taxpayer';
import type { TaxTable } from '../tax/taxTables';
import {
  calculateOneTimeWageTax,
  calculateWageTax,
  getSolidarityThresholdCents,
} from '../tax/wageTax';

function createChurchTaxLines({ hasChurchTax, state }: Taxpayer, baseCents: number): Line[] {
  if (!hasChurchTax) return [];
  const percent = state === 'BW' || state === 'BY' ? 8 : 9;
  return [
    createLine('churchTax', {
      amountCents: truncatePercentCents(baseCents, percent),
      formula: { type: 'percent', shares: [{ baseCents, percent }] },
    }),
  ];
}

/** With `dayCount`, the month is partial and is taxed as that many single days. */
export function calculateRegularTaxLines(
  table: TaxTable,
  taxpayer: Taxpayer,
  taxableCents: number,
  dayCount: number | undefined,
): Line[] {
  const { taxClass, factor, taxAllowanceCents } = taxpayer;
  const periodCount = dayCount ?? 1;
  const { wageTaxCents, solidarityCents, churchTaxBaseCents, assessment } = calculateWageTax(
    table,
    taxpayer,
    {
      period: dayCount ? 'day' : 'month',
      payCents: Math.floor(taxableCents / periodCount),
      taxAllowanceCents: dayCount
        ? Math.floor(taxAllowanceCents / DAYS_PER_PAYROLL_MONTH)
        : taxAllowanceCents,
    },
  );
  return [
    createLine('wageTax', {
      amountCents: wageTaxCents * periodCount,
      formula: { type: 'wageTax', taxClass, factor, taxableCents, dayCount, assessment },
    }),
    createLine('solidarity', {
      amountCents: solidarityCents * periodCount,
      formula: {
        type: 'solidarity',
        annualBaseCents: assessment.surchargeBaseCents,
        thresholdCents: getSolidarityThresholdCents(table, taxClass),
        percent: table.wageTax.solidarityPercent,
        phaseInPercent: table.wageTax.solidarityPhaseInPercent,
      },
    }),
    ...createChurchTaxLines(taxpayer, churchTaxBaseCents * periodCount),
  ];
}

export function calculateOneTimeTaxLines(
  table: TaxTable,
  taxpayer: Taxpayer,
  paymentCents: number,
  expectedAnnualPayCents: number,
): Line[] {
  const pay = { paymentCents, expectedAnnualPayCents };
  const { wageTaxCents, solidarityCents, ...annualTaxes } = calculateOneTimeWageTax(
    table,
    taxpayer,
    {
      ...pay,
      annualTaxAllowanceCents: 12 * taxpayer.taxAllowanceCents,
    },
  );
  return [
    createLine('wageTax', {
      amountCents: wageTaxCents,
      formula: { type: 'oneTimeTax', factor: taxpayer.factor, ...pay, ...annualTaxes },
    }),
    createLine('solidarity', {
      amountCents: solidarityCents,
      formula: {
        type: 'percent',
        shares: [{ baseCents: wageTaxCents, percent: table.wageTax.solidarityPercent }],
      },
    }),
    ...createChurchTaxLines(taxpayer, wageTaxCents),
  ].map((line) => ({ ...line, isOneTime: true }));
}
