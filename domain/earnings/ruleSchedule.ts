/** When a shift rule applies. Minutes count from the midnight that begins the shift's date. */
import type { ShiftInterval } from '../calendar/shiftIntervals';
import { MINUTES_PER_DAY } from '../model/dates';
import {
  hasDayCondition,
  isInWindow,
  LAST_MINUTE_OF_DAY,
  type ShiftRule,
} from '../model/rules/shiftRules';
import type { CalendarDay } from './calendarDays';
import { isCoreNight } from './exemptionLimit';

/** A rule with its day condition decided for one month. */
export interface RuleSchedule {
  rule: ShiftRule;
  /** Indexed like the month's calendar days. Undefined when the rule applies on every day. */
  matchesByDay: boolean[] | undefined;
}

export function createRuleSchedule(
  rule: ShiftRule,
  calendarDays: readonly CalendarDay[],
): RuleSchedule {
  if (!hasDayCondition(rule)) return { rule, matchesByDay: undefined };
  const { onHoliday = false, weekdays = [], dates = [] } = rule;
  const matchesByDay = calendarDays.map(
    ({ isHoliday, weekday, monthDay, feast }) =>
      (onHoliday && isHoliday) ||
      weekdays.includes(weekday) ||
      dates.includes(monthDay) ||
      (feast !== undefined && dates.includes(feast)),
  );
  return { rule, matchesByDay };
}

function matchesDay(
  { rule, matchesByDay }: RuleSchedule,
  dayOfMonth: number,
  minute: number,
): boolean {
  if (!matchesByDay) return true;
  const dayOffset = Math.floor((minute - (rule.dayStartTime ?? 0)) / MINUTES_PER_DAY);
  return matchesByDay[dayOfMonth + dayOffset] === true;
}

function matchesWindowAndDay(schedule: RuleSchedule, dayOfMonth: number, minute: number): boolean {
  const { window } = schedule.rule;
  return (
    (!window || isInWindow(minute % MINUTES_PER_DAY, window)) &&
    matchesDay(schedule, dayOfMonth, minute)
  );
}

export function hasMatchingDay({ matchesByDay }: RuleSchedule): boolean {
  return !matchesByDay || matchesByDay.includes(true);
}

/** A shift reaches at most the day before and the day after its own. */
export function isNearMatchingDay({ matchesByDay }: RuleSchedule, dayOfMonth: number): boolean {
  return (
    !matchesByDay ||
    !!(matchesByDay[dayOfMonth - 1] || matchesByDay[dayOfMonth] || matchesByDay[dayOfMonth + 1])
  );
}

/** `interval` must not span a time at which the rule's answer changes. */
export function matchesInterval(
  schedule: RuleSchedule,
  dayOfMonth: number,
  { start, isBreak }: ShiftInterval,
): boolean {
  const { rule } = schedule;
  if (isBreak && !rule.includesBreaks) return false;
  if (rule.requiresStartBeforeMidnight && start < MINUTES_PER_DAY) return false;
  if (matchesWindowAndDay(schedule, dayOfMonth, start)) return true;
  return (
    !!rule.extendsUntil4Am &&
    isCoreNight(start) &&
    matchesWindowAndDay(schedule, dayOfMonth, LAST_MINUTE_OF_DAY)
  );
}
