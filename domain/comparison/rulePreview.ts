/** What a rule would pay, before it is saved. */
import { calculateDayEarnings, type DayEarnings } from '../earnings/dayEarnings';
import { type Line, sumAmounts } from '../earnings/line';
import { setWorkedShifts } from '../edits/dayEdits';
import { removeById, upsertById } from '../model/collections';
import { addMonths, getMonth, type IsoDate, type IsoMonth, listMonths } from '../model/dates';
import { isShiftRule, type Rule } from '../model/rules/rule';
import { createShift } from '../model/shift';
import type { GrossSource } from '../statement/gross';
import { createPayroll, type Payroll } from '../statement/payroll';
import { calculateMonthDifference } from './payDifference';

const SEARCHED_MONTH_COUNT = 12;

interface RulePreview {
  /** The next month in which the rule pays or deducts something. */
  payment?: {
    month: IsoMonth;
    lines: Line[];
    /** What is left of one-time pay after taxes and contributions. */
    netCents?: number;
  };
  /** The day of that month on which the rule pays for the most minutes. */
  example?: DayEarnings;
}

/** Lists what a rule earns or deducts in `month`, whenever that is paid. */
export function listRuleLines(source: GrossSource, ruleId: string, month: IsoMonth): Line[] {
  const { payLines, afterNetLines } = source.getGross(month);
  const lines = new Set([
    ...source.getEarnings(month).allowanceLines,
    ...payLines,
    ...afterNetLines,
  ]);
  return [...lines].filter((line) => line.ruleId === ruleId && !line.earnedMonth);
}

function findPayment(
  payroll: Payroll,
  ruleId: string,
  firstMonth: IsoMonth,
): RulePreview['payment'] {
  const month = listMonths(firstMonth, addMonths(firstMonth, SEARCHED_MONTH_COUNT - 1)).find(
    (candidate) => listRuleLines(payroll, ruleId, candidate).length > 0,
  );
  if (!month) return undefined;
  const lines = listRuleLines(payroll, ruleId, month);
  if (!lines.some(({ isOneTime }) => isOneTime)) return { month, lines };
  const withoutRule = { ...payroll.profile, rules: removeById(payroll.profile.rules, ruleId) };
  return {
    month,
    lines,
    netCents: -calculateMonthDifference(payroll, withoutRule, month).netCents,
  };
}

/** Without a matching day in the calendar, each shift type is tried on `today`. */
function findUnplannedExample(
  payroll: Payroll,
  ruleId: string,
  today: IsoDate,
): DayEarnings | undefined {
  return payroll.profile.shiftTypes
    .map((shiftType) =>
      setWorkedShifts({ ...payroll.profile, days: {} }, today, [createShift(shiftType)]),
    )
    .map((profile) => calculateDayEarnings(createPayroll(profile), today))
    .find(({ lines }) => sumAmounts(lines.filter((line) => line.ruleId === ruleId)) > 0);
}

export function previewRule(stored: Payroll, rule: Rule, today: IsoDate): RulePreview {
  const payroll = createPayroll(
    { ...stored.profile, rules: upsertById(stored.profile.rules, rule) },
    stored,
  );
  const payment = findPayment(payroll, rule.id, getMonth(today));
  if (!isShiftRule(rule)) return { payment };
  const days = payment?.lines.flatMap((line) => line.days) ?? [];
  const date = days.sort((left, right) => right.quantity - left.quantity)[0]?.date;
  return {
    payment,
    example: date
      ? calculateDayEarnings(payroll, date)
      : findUnplannedExample(payroll, rule.id, today),
  };
}
