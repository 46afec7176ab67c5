import {
  calculatePercentCents,
  divideAndRound,
  MICRO_EUROS_PER_CENT,
  toHundredths,
} from '../model/arithmetic';
import { getLastDate, type IsoDate, type IsoMonth } from '../model/dates';
import { findInForce, getInForce } from '../model/history';
import type { Profile } from '../model/profile';
import type { ContractTerms, PayRate } from '../model/terms';
import type { HourlyAmount } from './line';

/** R 3b(2) LStR. */
const WEEKS_PER_MONTH = 4.35;
/** Hours are held in hundredths of a second, in which weekly hours × 4.35 is an integer. */
const CENTISECONDS_PER_HOUR = 360_000;

/** The pay rate and the contract terms in force on one day. */
export interface PayTerms {
  payRate: PayRate;
  terms: ContractTerms;
}

/** Returns undefined before the first pay rate. */
export function findPayTerms(profile: Profile, date: IsoDate): PayTerms | undefined {
  const payRate = findInForce(profile.payRates, date);
  return payRate && { payRate, terms: getInForce(profile.contractTerms, date) };
}

export function findMonthEndPayTerms(profile: Profile, month: IsoMonth): PayTerms | undefined {
  return findPayTerms(profile, getLastDate(month));
}

export function divideByHours(cents: number, hours: number): number {
  return divideAndRound(cents * CENTISECONDS_PER_HOUR, Math.round(hours * CENTISECONDS_PER_HOUR));
}

export function multiplyByHours(hourlyCents: number, hours: number): number {
  return divideAndRound(
    hourlyCents * Math.round(hours * CENTISECONDS_PER_HOUR),
    CENTISECONDS_PER_HOUR,
  );
}

function getMonthlyHours({ payRate, terms }: PayTerms): number {
  return payRate.monthlyHours ?? terms.weeklyTargetHours * WEEKS_PER_MONTH;
}

export function isPaidByWorkedHours({ payRate, terms }: PayTerms): boolean {
  return (
    payRate.type === 'hourly' &&
    (terms.hourlyPayBasis === 'worked' || terms.weeklyTargetHours === 0)
  );
}

export function getHourlyRateCents(payTerms: PayTerms): number {
  const { type, amountCents } = payTerms.payRate;
  return type === 'hourly' ? amountCents : divideByHours(amountCents, getMonthlyHours(payTerms));
}

export function getContractualPayCents(payTerms: PayTerms): number {
  const { type, amountCents } = payTerms.payRate;
  return type === 'monthly' ? amountCents : multiplyByHours(amountCents, getMonthlyHours(payTerms));
}

export function toHourlyAmount(hourlyCents: number): HourlyAmount {
  return { hourlyMicroEuros: hourlyCents * MICRO_EUROS_PER_CENT };
}

/** Returns what `percent` of the allowance base pays in an hour. */
export function getPercentHourlyAmount(payTerms: PayTerms, percent: number): HourlyAmount {
  const baseCents = payTerms.payRate.allowanceBaseCents ?? getHourlyRateCents(payTerms);
  const hourlyMicroEuros = payTerms.terms.roundsHourlyAllowance
    ? calculatePercentCents(baseCents, percent) * MICRO_EUROS_PER_CENT
    : baseCents * toHundredths(percent);
  return { hourlyMicroEuros, share: { baseCents, percent } };
}

/** Returns the hourly Grundlohn (R 3b(2) LStR), given the month's regular supplements. */
export function getBaseWageCents(payTerms: PayTerms, supplementCents: number): number {
  const { payRate, terms } = payTerms;
  const hourlyRateCents = getHourlyRateCents(payTerms);
  if (terms.weeklyTargetHours === 0) return hourlyRateCents;
  const hours = terms.weeklyTargetHours * WEEKS_PER_MONTH;
  if (payRate.type === 'hourly') return hourlyRateCents + divideByHours(supplementCents, hours);
  return Math.max(hourlyRateCents, divideByHours(payRate.amountCents + supplementCents, hours));
}
