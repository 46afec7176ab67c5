import { toHundredths } from '../model/arithmetic';
import { addDays, FIRST_DATE, getFirstDate, getMonth, type IsoDate } from '../model/dates';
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

function dependsOnWeeklyHours({ type, monthlyHours }: PayRate): boolean {
  return type === 'monthly' || monthlyHours !== undefined;
}

/** Scales a salary and explicit monthly hours by the same ratio, which keeps the hourly rate. */
export function scalePayRate(payRate: PayRate, ratio: number): PayRate {
  return {
    ...payRate,
    amountCents:
      payRate.type === 'monthly' ? Math.round(payRate.amountCents * ratio) : payRate.amountCents,
    monthlyHours: payRate.monthlyHours && toHundredths(payRate.monthlyHours * ratio) / 100,
  };
}

/** Returns the pay rate for `weeklyHours` on `date`, if they call for another than the stored one. */
function findRescaledPayRate(
  { contractTerms, payRates }: Profile,
  date: IsoDate,
  weeklyHours: number,
): PayRate | undefined {
  const getStoredHours = (day: IsoDate) => getInForce(contractTerms, day).weeklyTargetHours;
  const stored = findInForce(payRates, date);
  const storedHours = getStoredHours(date);
  if (!stored || !dependsOnWeeklyHours(stored) || weeklyHours === storedHours) return undefined;
  if (weeklyHours === 0 || storedHours === 0) return undefined;

  // Taking back a change of the weekly hours takes back what it did to the pay, if anything.
  const { validFrom: changeDate = FIRST_DATE } = getInForce(contractTerms, date);
  const dayBefore = addDays(changeDate, -1);
  const rateBefore = findInForce(payRates, dayBefore);
  if (getStoredHours(dayBefore) === weeklyHours && rateBefore?.type === stored.type) {
    const rateAtChange = findInForce(payRates, changeDate);
    if (hasSameAmounts(rateBefore, rateAtChange)) return stored;
    if (stored === rateAtChange) return rateBefore;
  }
  return scalePayRate(stored, weeklyHours / storedHours);
}

function hasSameAmounts(left: PayRate, right: PayRate | undefined): boolean {
  return (['type', 'amountCents', 'monthlyHours', 'allowanceBaseCents'] as const).every(
    (field) => left[field] === right?.[field],
  );
}

/** Wherever `contractTerms` has other weekly hours than the profile, the pay rate follows them. */
export function replaceContractTerms(profile: Profile, contractTerms: ContractTerms[]): Profile {
  const entries = [...profile.payRates, ...profile.contractTerms, ...contractTerms];
  const startDates = new Set(entries.map(({ validFrom = FIRST_DATE }) => validFrom));
  const payRates: PayRate[] = [];
  for (const date of [...startDates].sort()) {
    const { weeklyTargetHours } = getInForce(contractTerms, date);
    const payRate =
      findRescaledPayRate(profile, date, weeklyTargetHours) ?? findInForce(profile.payRates, date);
    if (payRate && !hasSameAmounts(payRate, payRates.at(-1)))
      payRates.push({ ...payRate, validFrom: date === FIRST_DATE ? undefined : date });
  }
  return { ...profile, contractTerms, payRates };
}

/** Returns the pay rate that starts with `terms`, if their weekly hours call for a new one. */
export function suggestPayRate(profile: Profile, terms: ContractTerms): PayRate | undefined {
  const validFrom = terms.validFrom ?? profile.payRates[0]?.validFrom;
  const payRate = findRescaledPayRate(profile, validFrom ?? FIRST_DATE, terms.weeklyTargetHours);
  return payRate && { ...payRate, validFrom };
}

/** Adds terms, or corrects those at `replacedIndex`. `salaryCents` replaces the suggested salary. */
export function saveContractTerms(
  profile: Profile,
  terms: ContractTerms,
  replacedIndex?: number,
  salaryCents?: number,
): Profile {
  const saved = replaceContractTerms(
    profile,
    saveHistoryEntry(profile.contractTerms, terms, replacedIndex),
  );
  const suggested = suggestPayRate(profile, terms);
  if (!suggested || salaryCents === undefined) return saved;

  // Later raises under these terms change in the same proportion as the entered salary.
  const getStoredCents = ({ validFrom = FIRST_DATE }: PayRate) =>
    findInForce(profile.payRates, validFrom)?.amountCents || 1;
  const payRates = changeHistoryFrom(saved.payRates, suggested.validFrom, (payRate) => {
    if (getInForce(saved.contractTerms, payRate.validFrom ?? FIRST_DATE) !== terms) return payRate;
    const raiseRatio = getStoredCents(payRate) / getStoredCents(suggested);
    return payRate.type === 'monthly'
      ? { ...payRate, amountCents: Math.round(salaryCents * raiseRatio) }
      : payRate;
  });
  return { ...saved, payRates };
}

/** Stores the choice wherever none is made, unless that would change a vacation in a month before `date`'s. */
export function decideVacationCredit(
  profile: Profile,
  date: IsoDate,
  vacationCreditMethod: ContractTerms['vacationCreditMethod'],
): Profile {
  const monthStartDate = getFirstDate(getMonth(date));
  const changesEarlierMonths =
    vacationCreditMethod === 'planned' &&
    listDayEntries(profile).some((day) => day.status === 'vacation' && day.date < monthStartDate);
  const contractTerms = changeHistoryFrom(
    profile.contractTerms,
    changesEarlierMonths ? monthStartDate : undefined,
    (terms) => (terms.vacationCreditMethod ? terms : { ...terms, vacationCreditMethod }),
  );
  return { ...profile, contractTerms };
}
