import { toHundredths } from '../model/arithmetic';
import { FIRST_DATE, getFirstDate, getMonth, type IsoDate } from '../model/dates';
import { changeHistoryFrom, findInForce, getInForce, saveHistoryEntry } from '../model/history';
import { listDayEntries, type Profile } from '../model/profile';
import type { ContractTerms, PayRate, TaxTerms } from '../model/terms';

/** Changes the contract terms from `startDate` on, or for all days when it is undefined. */
export function changeContractTerms(
  profile: Profile,
  startDate: IsoDate | undefined,
  changes: Partial<ContractTerms>,
): Profile {
  return {
    ...profile,
    contractTerms: changeHistoryFrom(profile.contractTerms, startDate, (terms) => ({
      ...terms,
      ...changes,
    })),
  };
}

export function changeTaxTerms(
  profile: Profile,
  startDate: IsoDate | undefined,
  changes: Partial<TaxTerms>,
): Profile {
  return {
    ...profile,
    taxTerms: changeHistoryFrom(profile.taxTerms, startDate, (terms) => ({ ...terms, ...changes })),
  };
}

/** Scales a salary and explicit monthly hours with the weekly hours, which keeps the hourly rate. */
export function scalePayRate(
  payRate: PayRate,
  previousWeeklyHours: number,
  weeklyHours: number,
): PayRate {
  if (previousWeeklyHours === 0 || weeklyHours === 0) return payRate;
  const ratio = weeklyHours / previousWeeklyHours;
  return {
    ...payRate,
    amountCents:
      payRate.type === 'monthly' ? Math.round(payRate.amountCents * ratio) : payRate.amountCents,
    monthlyHours: payRate.monthlyHours && toHundredths(payRate.monthlyHours * ratio) / 100,
  };
}

/** Returns the pay rate that goes with `terms`, if their weekly hours call for a new one. */
export function suggestPayRate(
  profile: Profile,
  terms: ContractTerms,
  replacedIndex?: number,
): PayRate | undefined {
  const date = terms.validFrom ?? profile.payRates[0]?.validFrom ?? FIRST_DATE;
  const replacedTerms =
    replacedIndex === undefined ? undefined : profile.contractTerms[replacedIndex];
  const previousHours = (replacedTerms ?? getInForce(profile.contractTerms, date))
    .weeklyTargetHours;
  const payRate = findInForce(profile.payRates, date);
  const dependsOnHours = payRate?.type === 'monthly' || payRate?.monthlyHours !== undefined;
  if (!payRate || !dependsOnHours || previousHours === terms.weeklyTargetHours) return undefined;
  return {
    ...scalePayRate(payRate, previousHours, terms.weeklyTargetHours),
    validFrom: terms.validFrom ?? payRate.validFrom,
  };
}

/** Adds terms, or corrects those at `replacedIndex`. New weekly hours also start a new pay rate. */
export function saveContractTerms(
  profile: Profile,
  terms: ContractTerms,
  replacedIndex?: number,
  salaryCents?: number,
): Profile {
  const contractTerms = saveHistoryEntry(profile.contractTerms, terms, replacedIndex);
  const suggested = suggestPayRate(profile, terms, replacedIndex);
  if (!suggested) return { ...profile, contractTerms };
  const otherRates = profile.payRates.filter(({ validFrom }) => validFrom !== suggested.validFrom);
  const payRates = saveHistoryEntry(otherRates, {
    ...suggested,
    amountCents: salaryCents ?? suggested.amountCents,
  });
  return { ...profile, contractTerms, payRates };
}

/** Stores the choice for all days, unless that would change a vacation in a month before `date`'s. */
export function decideVacationCredit(
  profile: Profile,
  date: IsoDate,
  vacationCreditMethod: ContractTerms['vacationCreditMethod'],
): Profile {
  const monthStartDate = getFirstDate(getMonth(date));
  const changesEarlierMonths =
    vacationCreditMethod === 'planned' &&
    listDayEntries(profile).some((day) => day.status === 'vacation' && day.date < monthStartDate);
  return changeContractTerms(profile, changesEarlierMonths ? monthStartDate : undefined, {
    vacationCreditMethod,
  });
}
