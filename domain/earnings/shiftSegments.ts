/**
 * The interval engine. It cuts a shift wherever a rule or the statute can change its answer, so
 * that one test at a segment's start decides all of its minutes.
 */
import { listShiftIntervals, type ShiftInterval } from '../calendar/shiftIntervals';
import { sumBy } from '../model/arithmetic';
import { type EpochDay, type IsoDate, MINUTES_PER_DAY, toEpochDay } from '../model/dates';
import { appliesToShiftType, isRuleActive } from '../model/rules/ruleBase';
import {
  hasDayCondition,
  isInWindow,
  LAST_MINUTE_OF_DAY,
  type ShiftRule,
} from '../model/rules/shiftRules';
import type { Shift } from '../model/shift';
import type { CalendarDay, CalendarDayLookup } from './calendarDays';
import { isCoreNight, STATUTORY_BOUNDARIES } from './exemptionLimit';
import type { HourlyAmount } from './line';
import { getPercentHourlyAmount, type PayTerms, toHourlyAmount } from './rates';

export interface RulePayment {
  rule: ShiftRule;
  amount: HourlyAmount;
}

export interface Segment extends ShiftInterval {
  /** The rules that pay for this segment, in list order. */
  payments: RulePayment[];
}

export interface SegmentedShift {
  date: IsoDate;
  epochDay: EpochDay;
  shift: Shift;
  payTerms: PayTerms;
  segments: Segment[];
}

function listBoundaries(rules: readonly ShiftRule[]): number[] {
  const ruleTimes = rules.flatMap(({ window, dayStartTime }) => [
    window?.from ?? 0,
    window?.to ?? 0,
    dayStartTime ?? 0,
  ]);
  const times = [...new Set([...STATUTORY_BOUNDARIES, ...ruleTimes])].sort(
    (left, right) => left - right,
  );
  return [...times, ...times.map((time) => time + MINUTES_PER_DAY)];
}

function splitAtBoundaries(
  intervals: readonly ShiftInterval[],
  boundaries: readonly number[],
): Segment[] {
  const segments: Segment[] = [];
  for (const { start, end, isBreak } of intervals) {
    let segmentStart = start;
    for (const boundary of boundaries) {
      if (boundary >= end) break;
      if (boundary <= start) continue;
      segments.push({ start: segmentStart, end: boundary, isBreak, payments: [] });
      segmentStart = boundary;
    }
    segments.push({ start: segmentStart, end, isBreak, payments: [] });
  }
  return segments;
}

function matchesDay(rule: ShiftRule, day: CalendarDay): boolean {
  if (rule.onHoliday && day.isHoliday) return true;
  if (rule.weekdays?.includes(day.weekday)) return true;
  return rule.dates?.some((date) => date === day.monthDay || date === day.feast) ?? false;
}

/** Adds a payment. Among rules that do not stack, it keeps the highest, and the earlier on a tie. */
function addPayment(segment: Segment, payment: RulePayment): void {
  const rival = isAdditive(payment.rule)
    ? undefined
    : segment.payments.find(({ rule }) => !isAdditive(rule));
  if (!rival) {
    segment.payments.push(payment);
  } else if (payment.amount.hourlyMicroEuros > rival.amount.hourlyMicroEuros) {
    segment.payments = [...segment.payments.filter((other) => other !== rival), payment];
  }
}

export function isAdditive(rule: ShiftRule): boolean {
  return rule.stacking === 'additive' || rule.kind === 'hourlyBonus';
}

function getHourlyAmount(
  { percent, amountCents = 0 }: ShiftRule,
  payTerms: PayTerms,
): HourlyAmount {
  return percent === undefined
    ? toHourlyAmount(amountCents)
    : getPercentHourlyAmount(payTerms, percent);
}

/** Returns a function that splits a shift into segments and decides which of `rules` pay for each. */
export function createShiftSegmenter(
  rules: readonly ShiftRule[],
  getCalendarDay: CalendarDayLookup,
) {
  const boundaries = listBoundaries(rules);

  function matchesWindowAndDay(rule: ShiftRule, epochDay: EpochDay, minute: number): boolean {
    if (rule.window && !isInWindow(minute % MINUTES_PER_DAY, rule.window)) return false;
    if (!hasDayCondition(rule)) return true;
    const dayOffset = Math.floor((minute - (rule.dayStartTime ?? 0)) / MINUTES_PER_DAY);
    return matchesDay(rule, getCalendarDay(epochDay + dayOffset));
  }

  function matchesSegment(
    rule: ShiftRule,
    epochDay: EpochDay,
    { start, isBreak }: Segment,
  ): boolean {
    if (isBreak && !rule.includesBreaks) return false;
    if (rule.requiresStartBeforeMidnight && start < MINUTES_PER_DAY) return false;
    if (matchesWindowAndDay(rule, epochDay, start)) return true;
    return (
      !!rule.extendsUntil4Am &&
      isCoreNight(start) &&
      matchesWindowAndDay(rule, epochDay, LAST_MINUTE_OF_DAY)
    );
  }

  return (date: IsoDate, shift: Shift, payTerms: PayTerms): SegmentedShift => {
    const epochDay = toEpochDay(date);
    const segments = splitAtBoundaries(listShiftIntervals(date, shift), boundaries);
    for (const rule of rules) {
      if (!isRuleActive(rule, date) || !appliesToShiftType(rule, shift.shiftTypeId)) continue;
      const matches = segments.filter((segment) => matchesSegment(rule, epochDay, segment));
      if (
        matches.length === 0 ||
        sumBy(matches, ({ start, end }) => end - start) < (rule.minimumMinutes ?? 0)
      )
        continue;
      const payment = { rule, amount: getHourlyAmount(rule, payTerms) };
      for (const segment of matches) addPayment(segment, payment);
    }
    return { date, epochDay, shift, payTerms, segments };
  };
}
