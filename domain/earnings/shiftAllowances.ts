/** Turns segmented shifts into one line per rule and rate, with its tax-free share. */
import type { Timesheet } from '../accounts/timesheet';
import { calculateTimeCents, sumBy, toHundredths } from '../model/arithmetic';
import { groupBy } from '../model/collections';
import type { IsoDate, IsoMonth } from '../model/dates';
import { isShiftRule } from '../model/rules/rule';
import { isExemptKind } from '../model/rules/shiftRules';
import { selectTaxTable, type TaxTable } from '../tax/taxTables';
import type { PaidDay } from './basePay';
import { type CalendarDayLookup, createCalendarDayLookup } from './calendarDays';
import { getLimitPercent } from './exemptionLimit';
import {
  createRuleLine,
  type Line,
  type LineDay,
  priceMinutes,
  sumAmounts,
  sumQuantities,
} from './line';
import { getBaseWageCents } from './rates';
import { createShiftSegmenter, type RulePayment, type SegmentedShift } from './shiftSegments';

/** What one rule pays for one segment. Excesses are minutes × micro-euros an hour. */
interface Portion {
  date: IsoDate;
  minutes: number;
  payment: RulePayment;
  exemption?: { baseWageCents: number; taxExcess: number; contributionExcess: number };
}

interface ExemptionContext {
  exemptions: TaxTable['exemptions'];
  getCalendarDay: CalendarDayLookup;
  supplementCents: number;
}

function isExempt({ rule }: RulePayment): boolean {
  return !!rule.taxExempt && isExemptKind(rule.kind);
}

function listPortions(
  shifts: readonly SegmentedShift[],
  isIncluded: (payment: RulePayment) => boolean,
): Portion[] {
  const portions: Portion[] = [];
  for (const { date, segments } of shifts) {
    for (const { start, end, payments } of segments) {
      for (const payment of payments) {
        if (isIncluded(payment)) portions.push({ date, minutes: end - start, payment });
      }
    }
  }
  return portions;
}

/** Rules that share a segment use up its limit in list order. A break has no limit. */
function listExemptPortions(shift: SegmentedShift, context: ExemptionContext): Portion[] {
  const { exemptions, getCalendarDay, supplementCents } = context;
  const portions: Portion[] = [];
  for (const { start, end, isBreak, payments } of shift.segments) {
    if (payments.length === 0) continue;
    const minutes = end - start;
    const baseWageCents = getBaseWageCents(shift.payTerms, supplementCents);
    const limitBasisPoints = isBreak
      ? 0
      : toHundredths(getLimitPercent(exemptions, getCalendarDay, shift.epochDay, start));
    let taxLimit =
      limitBasisPoints * Math.min(baseWageCents, toHundredths(exemptions.taxBaseWageCap));
    let contributionLimit =
      limitBasisPoints * Math.min(baseWageCents, toHundredths(exemptions.contributionBaseWageCap));
    for (const payment of payments.filter(isExempt)) {
      const { hourlyMicroEuros } = payment.amount;
      const taxExcess = minutes * Math.max(hourlyMicroEuros - taxLimit, 0);
      const contributionExcess = minutes * Math.max(hourlyMicroEuros - contributionLimit, 0);
      portions.push({
        date: shift.date,
        minutes,
        payment,
        exemption: { baseWageCents, taxExcess, contributionExcess },
      });
      taxLimit = Math.max(taxLimit - hourlyMicroEuros, 0);
      contributionLimit = Math.max(contributionLimit - hourlyMicroEuros, 0);
    }
  }
  return portions;
}

/** `portions` are in date order. */
function sumMinutesByDate(portions: readonly Portion[]): LineDay[] {
  const days: LineDay[] = [];
  for (const { date, minutes } of portions) {
    const lastDay = days.at(-1);
    if (lastDay?.date === date) lastDay.quantity += minutes;
    else days.push({ date, quantity: minutes });
  }
  return days;
}

function createAllowanceLine(portions: readonly [Portion, ...Portion[]]): Line {
  const [{ payment, exemption }] = portions;
  const days = sumMinutesByDate(portions);
  const line = createRuleLine(
    payment.rule,
    priceMinutes(sumQuantities(days), payment.amount, days),
  );
  if (!exemption) return line;
  const subtractExcess = (field: 'taxExcess' | 'contributionExcess') =>
    line.amountCents -
    calculateTimeCents(
      1,
      sumBy(portions, (portion) => portion.exemption?.[field] ?? 0),
    );
  return {
    ...line,
    baseWageCents: exemption.baseWageCents,
    taxFreeCents: subtractExcess('taxExcess'),
    contributionFreeCents: subtractExcess('contributionExcess'),
  };
}

function createAllowanceLines(portions: readonly Portion[]): Line[] {
  return [...groupBy(portions, ({ payment }) => payment.rule.id).values()]
    .flatMap((rulePortions) => [
      ...groupBy(rulePortions, ({ payment }) => payment.amount.hourlyMicroEuros).values(),
    ])
    .map(createAllowanceLine);
}

function segmentDays(
  timesheet: Timesheet,
  paidDays: readonly PaidDay[],
  getCalendarDay: CalendarDayLookup,
): SegmentedShift[] {
  const segmentShift = createShiftSegmenter(
    timesheet.profile.rules.filter(isShiftRule),
    getCalendarDay,
  );
  return paidDays.flatMap(({ day, payTerms }) =>
    day.shifts.map((shift) => segmentShift(day.date, shift, payTerms)),
  );
}

/** Splits the shifts of `paidDays`, which all lie in `month`. */
export function segmentShifts(
  timesheet: Timesheet,
  month: IsoMonth,
  paidDays: readonly PaidDay[],
): SegmentedShift[] {
  return segmentDays(timesheet, paidDays, createCalendarDayLookup(timesheet, month));
}

/** Returns what the planned shifts of `absentDays` would have earned. None of it is tax-free. */
export function calculatePlannedAllowances(
  timesheet: Timesheet,
  month: IsoMonth,
  absentDays: readonly PaidDay[],
): Line[] {
  return createAllowanceLines(
    listPortions(segmentShifts(timesheet, month, absentDays), () => true),
  );
}

/** `monthlySupplementCents` is the part of the base wage that daily and monthly rules pay. */
export function calculateShiftAllowances(
  timesheet: Timesheet,
  month: IsoMonth,
  workedDays: readonly PaidDay[],
  monthlySupplementCents: number,
): Line[] {
  const { rules, taxYear } = timesheet.profile;
  const getCalendarDay = createCalendarDayLookup(timesheet, month);
  const shifts = segmentDays(timesheet, workedDays, getCalendarDay);
  const taxableLines = createAllowanceLines(listPortions(shifts, (payment) => !isExempt(payment)));
  const context = {
    exemptions: selectTaxTable(month, taxYear).exemptions,
    getCalendarDay,
    supplementCents:
      monthlySupplementCents + sumAmounts(taxableLines.filter(({ kind }) => !isExemptKind(kind))),
  };
  const exemptLines = createAllowanceLines(
    shifts.flatMap((shift) => listExemptPortions(shift, context)),
  );
  const getRuleIndex = ({ ruleId }: Line) => rules.findIndex(({ id }) => id === ruleId);
  return [...exemptLines, ...taxableLines].sort(
    (left, right) => getRuleIndex(left) - getRuleIndex(right),
  );
}
