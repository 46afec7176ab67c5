/**
 * The interval engine. It cuts a shift wherever a rule or the statute can change its answer, so
 * that one test at a segment's start decides all of its minutes.
 */
import { listShiftIntervals, type ShiftInterval } from '../calendar/shiftIntervals';
import { sumBy } from '../model/arithmetic';
import { getDayOfMonth, MINUTES_PER_DAY } from '../model/dates';
import { appliesToShiftType, isRuleActive } from '../model/rules/ruleBase';
import type { ShiftRule } from '../model/rules/shiftRules';
import type { Shift } from '../model/shift';
import type { PayableDay } from './basePay';
import type { CalendarDay } from './calendarDays';
import { STATUTORY_BOUNDARIES } from './exemptionLimit';
import type { HourlyAmount } from './line';
import { getPercentHourlyAmount, type PayTerms, toHourlyAmount } from './rates';
import {
  createRuleSchedule,
  hasMatchingDay,
  isNearMatchingDay,
  matchesInterval,
  type RuleSchedule,
} from './ruleSchedule';

export interface RulePayment {
  rule: ShiftRule;
  amount: HourlyAmount;
}

export interface Segment extends ShiftInterval {
  /** The rules that pay for this segment, in list order. */
  payments: RulePayment[];
}

export interface SegmentedShift extends PayableDay {
  dayOfMonth: number;
  shift: Shift;
  segments: Segment[];
  hasPayments: boolean;
}

function listBoundaries(rules: readonly ShiftRule[]): number[] {
  const uniqueTimes = new Set(STATUTORY_BOUNDARIES);
  for (const { window, dayStartTime } of rules) {
    if (window) uniqueTimes.add(window.from).add(window.to);
    if (dayStartTime) uniqueTimes.add(dayStartTime);
  }
  const times = [...uniqueTimes].sort((left, right) => left - right);
  return times.concat(times.map((time) => time + MINUTES_PER_DAY));
}

function splitAtBoundaries(
  intervals: readonly ShiftInterval[],
  boundaries: readonly number[],
): Segment[] {
  const segments: Segment[] = [];
  for (const { start, end, isBreak } of intervals) {
    let segmentStart = start;
    let boundaryIndex = boundaries.findIndex((boundary) => boundary > start);
    while (segmentStart < end) {
      const segmentEnd = Math.min(boundaries[boundaryIndex++] ?? end, end);
      segments.push({ start: segmentStart, end: segmentEnd, isBreak, payments: [] });
      segmentStart = segmentEnd;
    }
  }
  return segments;
}

/** Adds a payment. Among rules that do not stack, it keeps the highest, and the earlier on a tie. */
function addPayment(segment: Segment, payment: RulePayment): void {
  const competingPayment = isAdditive(payment.rule)
    ? undefined
    : segment.payments.find(({ rule }) => !isAdditive(rule));
  if (!competingPayment) {
    segment.payments.push(payment);
  } else if (payment.amount.hourlyMicroEuros > competingPayment.amount.hourlyMicroEuros) {
    segment.payments = [...segment.payments.filter((other) => other !== competingPayment), payment];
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

function applyRule(schedule: RuleSchedule, segmentedShift: SegmentedShift): void {
  const { day, dayOfMonth, shift, payTerms, segments } = segmentedShift;
  const { rule } = schedule;
  if (!isRuleActive(rule, day.date) || !appliesToShiftType(rule, shift.shiftTypeId)) return;
  const matches = segments.filter((segment) => matchesInterval(schedule, dayOfMonth, segment));
  if (matches.length === 0) return;
  if (rule.minimumMinutes && sumBy(matches, ({ start, end }) => end - start) < rule.minimumMinutes)
    return;
  const payment = { rule, amount: getHourlyAmount(rule, payTerms) };
  for (const segment of matches) addPayment(segment, payment);
  segmentedShift.hasPayments = true;
}

/** Splits the worked and planned shifts of one month and decides which of `rules` pay for each segment. */
export function segmentShifts(
  rules: readonly ShiftRule[],
  calendarDays: readonly CalendarDay[],
  payableDays: readonly PayableDay[],
): SegmentedShift[] {
  const boundaries = listBoundaries(rules);
  const schedules = rules
    .map((rule) => createRuleSchedule(rule, calendarDays))
    .filter(hasMatchingDay);
  const segmentedShifts: SegmentedShift[] = [];
  for (const { day, payTerms } of payableDays) {
    for (const shift of day.shifts) {
      const dayOfMonth = getDayOfMonth(day.date);
      const segments = splitAtBoundaries(listShiftIntervals(day.date, shift), boundaries);
      const segmentedShift = { day, payTerms, dayOfMonth, shift, segments, hasPayments: false };
      schedules.forEach((schedule) => {
        if (isNearMatchingDay(schedule, dayOfMonth)) applyRule(schedule, segmentedShift);
      });
      segmentedShifts.push(segmentedShift);
    }
  }
  return segmentedShifts;
}
