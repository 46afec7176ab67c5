/** The changes that can be tried out. Each is built from the edits that really make it. */
import { z } from 'zod';

import type { Timesheet } from '../accounts/timesheet';
import { setWorkedShifts, updateDays } from '../edits/dayEdits';
import { changeContractTerms, changeTaxTerms, replaceContractTerms } from '../edits/termEdits';
import { findById } from '../model/collections';
import {
  getLastDate,
  getMonth,
  type IsoDate,
  type IsoMonth,
  MINUTES_PER_DAY,
} from '../model/dates';
import { isWorkedStatus } from '../model/day';
import { centsSchema, dateSchema, idSchema, minutesSchema } from '../model/fields';
import { changeHistoryFrom, findInForce } from '../model/history';
import type { Profile } from '../model/profile';
import { createShift, getShiftInterval, type Shift } from '../model/shift';
import { TAX_CLASSES, weeklyHoursSchema } from '../model/terms';
import { ValidationError } from '../model/validation';

const HYPOTHETICAL_ID = 'what-if';

/** `date` is the day of a shift, any day in the month of extra hours, or the start of a lasting change. */
export const whatIfChangeSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.enum(['extraShift', 'swappedShift']),
    date: dateSchema,
    shiftTypeId: idSchema,
  }),
  z.object({
    type: z.literal('extraHours'),
    date: dateSchema,
    minutes: minutesSchema.min(1, 'zero'),
  }),
  z.object({ type: z.literal('raise'), date: dateSchema, wageCents: centsSchema }),
  z.object({
    type: z.literal('weeklyHours'),
    date: dateSchema,
    weeklyTargetHours: weeklyHoursSchema,
  }),
  z.object({ type: z.literal('taxClass'), date: dateSchema, taxClass: z.literal(TAX_CLASSES) }),
  z.object({ type: z.literal('companyPension'), date: dateSchema, pensionCents: centsSchema }),
]);
export type WhatIfChange = z.infer<typeof whatIfChangeSchema>;

function addShift(
  profile: Profile,
  date: IsoDate,
  shiftTypeId: string,
  keepsShifts: boolean,
): Profile {
  const shiftType = findById(profile.shiftTypes, shiftTypeId);
  if (!shiftType) throw new ValidationError('unknownShiftType', ['shiftTypeId']);
  const { status, shifts = [] } = profile.days[date] ?? {};
  return setWorkedShifts(profile, date, [
    ...(keepsShifts && isWorkedStatus(status) ? shifts : []),
    createShift(shiftType),
  ]);
}

function extendShift(shift: Shift, minutes: number): Shift {
  const { start, end } = getShiftInterval(shift);
  if (end + minutes - start >= MINUTES_PER_DAY)
    throw new ValidationError('durationTooLong', ['minutes']);
  return { ...shift, end: (end + minutes) % MINUTES_PER_DAY, hasOwnTimes: true };
}

/** Spreads `minutes` evenly over the ends of the month's working days. */
function addExtraHours(timesheet: Timesheet, month: IsoMonth, minutes: number): Profile {
  const dates = timesheet
    .getMonthTime(month)
    .days.filter((day) => day.workedMinutes > 0)
    .map(({ date }) => date);
  if (dates.length === 0) throw new ValidationError('noWorkedDay', ['minutes']);
  return updateDays(timesheet.profile, dates, ({ shifts = [], ...entry }, date) => {
    const dayMinutes = Math.floor((minutes + dates.indexOf(date)) / dates.length);
    return {
      ...entry,
      shifts: shifts.map((shift) =>
        shift === shifts.at(-1) ? extendShift(shift, dayMinutes) : shift,
      ),
    };
  });
}

/** The allowance base and later pay rates rise in proportion, as they do in a collective pay round. */
function addRaise(profile: Profile, date: IsoDate, amountCents: number): Profile {
  const currentCents = findInForce(profile.payRates, date)?.amountCents;
  if (!currentCents) throw new ValidationError('noPayRate', ['date']);
  const raiseCents = (cents: number) => Math.round(cents * (amountCents / currentCents));
  const payRates = changeHistoryFrom(profile.payRates, date, (payRate) => ({
    ...payRate,
    amountCents: raiseCents(payRate.amountCents),
    allowanceBaseCents: payRate.allowanceBaseCents && raiseCents(payRate.allowanceBaseCents),
  }));
  return { ...profile, payRates };
}

function changeWeeklyHours(profile: Profile, date: IsoDate, weeklyTargetHours: number): Profile {
  const { contractTerms } = changeContractTerms(profile, date, { weeklyTargetHours });
  return replaceContractTerms(profile, contractTerms);
}

export function addTimePayout(profile: Profile, month: IsoMonth, minutes: number): Profile {
  return {
    ...profile,
    timePayouts: [
      ...profile.timePayouts,
      { id: HYPOTHETICAL_ID, date: getLastDate(month), minutes },
    ],
  };
}

export function applyWhatIfChange(timesheet: Timesheet, change: WhatIfChange): Profile {
  const { profile } = timesheet;
  switch (change.type) {
    case 'extraShift':
    case 'swappedShift':
      return addShift(profile, change.date, change.shiftTypeId, change.type === 'extraShift');
    case 'extraHours':
      return addExtraHours(timesheet, getMonth(change.date), change.minutes);
    case 'raise':
      return addRaise(profile, change.date, change.wageCents);
    case 'weeklyHours':
      return changeWeeklyHours(profile, change.date, change.weeklyTargetHours);
    case 'taxClass':
      return changeTaxTerms(profile, change.date, { taxClass: change.taxClass });
    case 'companyPension': {
      const rule = {
        id: HYPOTHETICAL_ID,
        name: HYPOTHETICAL_ID,
        validFrom: change.date,
        amountCents: change.pensionCents,
      };
      return { ...profile, rules: [...profile.rules, { kind: 'companyPension', ...rule }] };
    }
  }
}
