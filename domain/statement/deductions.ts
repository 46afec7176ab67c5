/** Selects the tax and contribution rules for a month's kind of employment. */
import { hasAmount, type Line } from '../earnings/line';
import { findPayTerms, type PayTerms } from '../earnings/rates';
import { findPartialDayCount, getCeilings, limitToCeilings } from '../insurance/ceilings';
import {
  calculateContributions,
  calculateMidijobContributions,
  calculateMinijobContributions,
} from '../insurance/contributions';
import { resolveEmploymentType } from '../insurance/employmentType';
import { getFirstDate, type IsoMonth } from '../model/dates';
import type { Profile } from '../model/profile';
import type { EmploymentType } from '../model/terms';
import { getTaxpayer, type Taxpayer } from '../tax/taxpayer';
import { selectTaxTable, type TaxTable } from '../tax/taxTables';
import type { Gross, GrossSource } from './gross';
import { calculateOneTimeTaxLines, calculateRegularTaxLines } from './taxLines';
import { calculateOneTimeBases, forecastAnnualPayCents } from './yearForecast';

export interface Deductions {
  employmentType: EmploymentType;
  taxLines: Line[];
  contributionLines: Line[];
}

interface DeductionContext {
  source: GrossSource;
  month: IsoMonth;
  gross: Gross;
  table: TaxTable;
  taxpayer: Taxpayer;
  employmentType: EmploymentType;
  partialDayCount: number | undefined;
}

function listPayTermsInMonth(profile: Profile, month: IsoMonth): PayTerms[] {
  const changeDates = [...profile.payRates, ...profile.contractTerms].flatMap(({ validFrom }) =>
    validFrom?.startsWith(month) ? [validFrom] : [],
  );
  return [getFirstDate(month), ...changeDates].flatMap((date) => findPayTerms(profile, date) ?? []);
}

/** A Minijob has no tax lines, because the employer pays the flat tax (EStG § 40a(2)). */
function listTaxLines(context: DeductionContext): Line[] {
  const { source, month, gross, table, taxpayer } = context;
  if (context.employmentType === 'minijob') return [];
  const regularLines = calculateRegularTaxLines(
    table,
    taxpayer,
    gross.taxableRegularCents,
    context.partialDayCount,
  );
  if (gross.oneTimeCents <= 0) return regularLines;
  const annualPayCents =
    source.profile.months[month]?.expectedAnnualPayCents ?? forecastAnnualPayCents(source, month);
  return [
    ...regularLines,
    ...calculateOneTimeTaxLines(table, taxpayer, gross.oneTimeCents, annualPayCents).filter(
      hasAmount,
    ),
  ];
}

function listOneTimeContributionLines({ source, month }: DeductionContext): Line[] {
  const { profile } = source;
  const { bases, rateMonth } = calculateOneTimeBases(source, month);
  const legalBasis = rateMonth === month ? '§ 23a Abs. 3 SGB IV' : '§ 23a Abs. 4 SGB IV';
  return calculateContributions(
    selectTaxTable(rateMonth, profile.taxYear),
    getTaxpayer(profile, rateMonth),
    bases,
  )
    .filter(hasAmount)
    .map((line) => ({
      ...line,
      isOneTime: true,
      legalBasis,
      earnedMonth: rateMonth === month ? undefined : rateMonth,
    }));
}

function listContributionLines(context: DeductionContext): Line[] {
  const { gross, table, taxpayer, employmentType, partialDayCount } = context;
  const payCents = gross.contributoryRegularCents + gross.oneTimeCents;
  if (employmentType === 'minijob') return calculateMinijobContributions(table, taxpayer, payCents);
  if (employmentType === 'midijob') {
    const midijobLines = calculateMidijobContributions(table, taxpayer, payCents, partialDayCount);
    if (midijobLines) return midijobLines;
  }
  const bases = limitToCeilings(
    gross.contributoryRegularCents,
    getCeilings(table, partialDayCount),
  );
  const regularLines = calculateContributions(table, taxpayer, bases);
  return gross.oneTimeCents > 0
    ? [...regularLines, ...listOneTimeContributionLines(context)]
    : regularLines;
}

export function calculateDeductions(source: GrossSource, month: IsoMonth): Deductions {
  const { profile } = source;
  const gross = source.getGross(month);
  const table = selectTaxTable(month, profile.taxYear);
  const taxpayer = getTaxpayer(profile, month);
  const employmentType = resolveEmploymentType(table, taxpayer, {
    ...gross,
    payTerms: listPayTermsInMonth(profile, month),
  });
  // An adjustment in a month without any employed day is treated as a whole month's pay.
  const partialDayCount = findPartialDayCount(source.getMonthTime(month)) || undefined;
  const context = { source, month, gross, table, taxpayer, employmentType, partialDayCount };
  return {
    employmentType,
    taxLines: listTaxLines(context),
    contributionLines: listContributionLines(context),
  };
}
