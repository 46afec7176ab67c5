import { listDayShares } from '../earnings/dayEarnings';
import { listEarnedMonths } from '../earnings/earnings';
import { type Line, sumAmounts } from '../earnings/line';
import { setWorkedShifts } from '../edits/dayEdits';
import { changeContractTerms } from '../edits/termEdits';
import { groupBy } from '../model/collections';
import { addDays, addMonths, getFirstDate, type IsoDate, type IsoMonth } from '../model/dates';
import { getMonthEndTerms, type Profile } from '../model/profile';
import type { Slip } from '../model/records';
import { isShiftRule } from '../model/rules/rule';
import { isRuleActive } from '../model/rules/ruleBase';
import { ALLOWANCE_DELAYS } from '../model/terms';
import type { Payroll } from '../statement/payroll';
import type { Hypothesis } from './slipCause';

/** A day's shares are rounded one by one, so their sum can be this far above its true value. */
const SHARE_TOLERANCE_CENTS = 5;

/** Both halves of a split rule keep its id, so that they still form one line. */
function suspendShiftRules(profile: Profile, date: IsoDate): Profile {
  const rules = profile.rules.flatMap((rule) =>
    isShiftRule(rule) && isRuleActive(rule, date)
      ? [
          { ...rule, validTo: addDays(date, -1) },
          { ...rule, validFrom: addDays(date, 1) },
        ]
      : rule,
  );
  return { ...profile, rules };
}

/** Lists the worked shifts behind a statement, with the value of their day on it. */
function listValuedShifts(payroll: Payroll, month: IsoMonth) {
  const { payLines } = payroll.getStatement(month);
  const shiftRuleIds = new Set<Line['ruleId']>(
    payroll.profile.rules.filter(isShiftRule).map(({ id }) => id),
  );
  const sourceMonths = new Set([...listEarnedMonths(payroll.profile, month), month]);
  return [...sourceMonths]
    .flatMap((sourceMonth) => payroll.getMonthTime(sourceMonth).days)
    .filter((day) => day.workedMinutes > 0)
    .flatMap(({ date, shifts, workedMinutes }) => {
      const shares = listDayShares(payLines, date);
      const allowanceCents = sumAmounts(shares.filter(({ ruleId }) => shiftRuleIds.has(ruleId)));
      return shifts.map((shift) => ({
        date,
        shiftTypeId: shift.shiftTypeId,
        otherShifts: shifts.filter((other) => other !== shift),
        minutesInMonth: date.startsWith(month) ? workedMinutes : 0,
        dayCents: sumAmounts(shares),
        allowanceCents,
      }));
    });
}

/** Shifts of equal value share one hypothesis, which keeps the number of recalculations small. */
function listShiftHypotheses(
  payroll: Payroll,
  month: IsoMonth,
  missingCents: number,
): Hypothesis[] {
  const { profile } = payroll;
  const shifts = listValuedShifts(payroll, month);
  const identifyShifts = (group: typeof shifts) =>
    group.map(({ date, shiftTypeId }) => ({ date, shiftTypeId }));
  const missingShiftGroups = groupBy(
    shifts.filter(
      (shift) =>
        shift.otherShifts.length > 0 || shift.dayCents <= missingCents + SHARE_TOLERANCE_CENTS,
    ),
    (shift) => (shift.otherShifts.length > 0 ? shift : `${shift.dayCents}/${shift.minutesInMonth}`),
  );
  const missingAllowanceGroups = groupBy(
    shifts.filter(
      (shift) =>
        shift.allowanceCents > 0 &&
        Math.abs(shift.allowanceCents - missingCents) <= SHARE_TOLERANCE_CENTS,
    ),
    (shift) => shift.allowanceCents,
  );
  return [
    ...[...missingShiftGroups.values()].map((group): Hypothesis => ({
      cause: { type: 'missingShift', shifts: identifyShifts(group) },
      createAssumedProfile: () => setWorkedShifts(profile, group[0].date, group[0].otherShifts),
    })),
    ...[...missingAllowanceGroups.values()].map((group): Hypothesis => ({
      cause: { type: 'missingShiftAllowances', shifts: identifyShifts(group) },
      createAssumedProfile: () => suspendShiftRules(profile, group[0].date),
    })),
  ];
}

/** The rule stays in the list, so that the slip's figure for it is still compared. */
function deactivateRule(profile: Profile, ruleId: string): Profile {
  return {
    ...profile,
    rules: profile.rules.map((rule) => (rule.id === ruleId ? { ...rule, months: [] } : rule)),
  };
}

function addTaxableAdjustment(profile: Profile, month: IsoMonth, amountCents: number): Profile {
  const entry = profile.months[month];
  const adjustment = { name: 'assumed', amountCents, treatment: 'taxable' } as const;
  const adjustments = [...(entry?.adjustments ?? []), adjustment];
  return { ...profile, months: { ...profile.months, [month]: { ...entry, adjustments } } };
}

/** Tries all lines of one rule, and all lines of one kind among those that no rule pays. */
function listLineHypotheses(payroll: Payroll, month: IsoMonth, missingCents: number): Hypothesis[] {
  const { profile } = payroll;
  const groups = groupBy(
    payroll.getStatement(month).payLines,
    ({ ruleId, kind }) => ruleId ?? kind,
  );
  // Without a rule, a lower one may take over its minutes, so less than its line can be missing.
  const canExplain = (lines: Line[]) =>
    missingCents > 0 &&
    (lines[0]?.ruleId
      ? sumAmounts(lines) >= missingCents - 1
      : Math.abs(sumAmounts(lines) - missingCents) <= 1);
  return [...groups.values()].filter(canExplain).map(([{ kind, name, ruleId }]) => ({
    cause: { type: 'missingLine', line: { kind, name: ruleId && name } },
    createAssumedProfile: () =>
      ruleId
        ? deactivateRule(profile, ruleId)
        : addTaxableAdjustment(profile, month, -missingCents),
  }));
}

function listDelayHypotheses({ profile }: Payroll, month: IsoMonth): Hypothesis[] {
  const startDate = getFirstDate(addMonths(month, -Math.max(...ALLOWANCE_DELAYS)));
  return ALLOWANCE_DELAYS.filter(
    (delay) => delay !== getMonthEndTerms(profile, month).allowanceDelayMonths,
  ).map((delay) => ({
    cause: { type: 'allowanceDelay', delayMonthCount: delay },
    createAssumedProfile: () =>
      changeContractTerms(profile, startDate, { allowanceDelayMonths: delay }),
  }));
}

/** Lists the explanations for a difference in hours, allowances or total gross. */
export function listPayHypotheses(payroll: Payroll, month: IsoMonth, slip: Slip): Hypothesis[] {
  const missingCents = payroll.getStatement(month).totalGrossCents - slip.totalGrossCents;
  return [
    ...listShiftHypotheses(payroll, month, missingCents),
    ...listLineHypotheses(payroll, month, missingCents),
    ...listDelayHypotheses(payroll, month),
  ];
}
