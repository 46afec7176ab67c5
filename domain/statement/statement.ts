import { createLine, hasAmount, type Line, sumAmounts } from '../earnings/line';
import { getLastDate, getMonthRange, type IsoMonth } from '../model/dates';
import { getInForce } from '../model/history';
import { findEmployedRange, type Profile } from '../model/profile';
import { calculateDeductions, type Deductions } from './deductions';
import type { Gross, GrossSource } from './gross';

export interface Statement extends Gross, Deductions {
  month: IsoMonth;
  /** Regular and one-time pay together. */
  taxableGrossCents: number;
  contributoryGrossCents: number;
  /** What pensions add to or take from taxable pay. */
  pensionEffectCents: number;
  taxCents: number;
  contributionCents: number;
  netCents: number;
  /** Negative when the employee owes money. */
  payoutCents: number;
}

function listSubsidyLines(profile: Profile, month: IsoMonth): Line[] {
  const range = getMonthRange(month);
  const { hasHealthInsurance, privateSubsidyCents } = getInForce(profile.taxTerms, range.endDate);
  if (hasHealthInsurance || !findEmployedRange(profile, range)) return [];
  return [createLine('privateSubsidy', { amountCents: privateSubsidyCents })].filter(hasAmount);
}

/** Labor law does not govern a civil servant's pay. The tax law behind a rule's line still does. */
function listPayLines(profile: Profile, month: IsoMonth, { payLines }: Gross): Line[] {
  if (getInForce(profile.taxTerms, getLastDate(month)).employmentKind !== 'civilServant')
    return payLines;
  return payLines.map((line) => (line.ruleId ? line : { ...line, legalBasis: undefined }));
}

export function calculateStatement(source: GrossSource, month: IsoMonth): Statement {
  const gross = source.getGross(month);
  const deductions = calculateDeductions(source, month);
  const afterNetLines = [...listSubsidyLines(source.profile, month), ...gross.afterNetLines];
  const taxableGrossCents = gross.taxableRegularCents + gross.oneTimeCents;
  const taxCents = sumAmounts(deductions.taxLines);
  const contributionCents = sumAmounts(deductions.contributionLines);
  const netCents = gross.totalGrossCents - taxCents - contributionCents;
  return {
    ...gross,
    ...deductions,
    month,
    payLines: listPayLines(source.profile, month, gross),
    afterNetLines,
    taxableGrossCents,
    contributoryGrossCents: gross.contributoryRegularCents + gross.oneTimeCents,
    pensionEffectCents: taxableGrossCents - Math.max(gross.totalGrossCents - gross.taxFreeCents, 0),
    taxCents,
    contributionCents,
    netCents,
    payoutCents: netCents + sumAmounts(afterNetLines),
  };
}
