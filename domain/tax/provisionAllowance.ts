/** The Vorsorgepauschale (EStG § 39b(2) sentence 5 no. 3). All amounts are annual. */
import { getCareRate } from '../insurance/careRate';
import { toHundredths, truncatePercentCents } from '../model/arithmetic';
import type { Taxpayer } from './taxpayer';
import type { TaxTable } from './taxTables';

const MINIMUM_PERCENT_2025 = 12;
const MINIMUM_CAP_CENTS = 190_000;
const CLASS_3_MINIMUM_CAP_CENTS_2025 = 300_000;

function calculatePrivateSubsidyCents(
  table: TaxTable,
  taxpayer: Taxpayer,
  healthBaseCents: number,
): number {
  if (table.wageTax.flowChartYear >= 2026 || taxpayer.privateSubsidyCents === 0) {
    return 12 * taxpayer.privateSubsidyCents;
  }
  // Until 2025 any subsidy counts as the employer's statutory share, whatever its amount.
  const { averageHealthExtraPercent, carePercent } = table.insurance;
  const employerCarePercent = carePercent - getCareRate(table, taxpayer).basePercent;
  const subsidyPercent =
    table.wageTax.provisionHealthPercent + averageHealthExtraPercent / 2 + employerCarePercent;
  // The flow chart truncates the premium less the subsidy, which rounds the subsidy up.
  return -truncatePercentCents(-healthBaseCents, subsidyPercent);
}

function calculateHealthCents(table: TaxTable, taxpayer: Taxpayer, wageCents: number): number {
  const baseCents = Math.min(wageCents, 12 * toHundredths(table.insurance.healthMonthlyCeiling));
  if (taxpayer.hasHealthInsurance) {
    const healthPercent = table.wageTax.provisionHealthPercent + taxpayer.healthExtraPercent / 2;
    return truncatePercentCents(
      baseCents,
      healthPercent + getCareRate(table, taxpayer).totalPercent,
    );
  }
  if (taxpayer.taxClass === 6) return 0;
  return Math.max(
    12 * taxpayer.privatePremiumCents - calculatePrivateSubsidyCents(table, taxpayer, baseCents),
    0,
  );
}

export function calculateProvisionAllowanceEuros(
  table: TaxTable,
  taxpayer: Taxpayer,
  wageCents: number,
): number {
  const { pensionMonthlyCeiling, pensionPercent, unemploymentPercent } = table.insurance;
  const pensionBaseCents = Math.min(wageCents, 12 * toHundredths(pensionMonthlyCeiling));
  const pensionCents = taxpayer.hasPensionInsurance
    ? truncatePercentCents(pensionBaseCents, pensionPercent / 2)
    : 0;
  const healthCents = calculateHealthCents(table, taxpayer, wageCents);

  let minimumCents = 0;
  if (table.wageTax.flowChartYear < 2026) {
    const capCents = taxpayer.taxClass === 3 ? CLASS_3_MINIMUM_CAP_CENTS_2025 : MINIMUM_CAP_CENTS;
    minimumCents = Math.min(truncatePercentCents(wageCents, MINIMUM_PERCENT_2025), capCents);
  } else if (taxpayer.hasUnemploymentInsurance && taxpayer.taxClass !== 6) {
    const unemploymentCents = truncatePercentCents(pensionBaseCents, unemploymentPercent / 2);
    minimumCents = Math.min(healthCents + unemploymentCents, MINIMUM_CAP_CENTS);
  }
  return Math.ceil((pensionCents + Math.max(healthCents, minimumCents)) / 100);
}
