/** What an employer may have done differently, each as a profile that can be recalculated. */
import { listDayShares } from '../earnings/dayEarnings';
import { listEarnedMonths } from '../earnings/earnings';
import { type Line, sumAmounts } from '../earnings/line';
import { setWorkedShifts } from '../edits/dayEdits';
import { changeContractTerms, changeTaxTerms } from '../edits/termEdits';
import { sumBy, toHundredths } from '../model/arithmetic';
import { groupBy } from '../model/collections';
import { addDays, addMonths, getFirstDate, type IsoDate, type IsoMonth } from '../model/dates';
import { getMonthEndTerms, type Profile } from '../model/profile';
import type { Slip } from '../model/records';
import { isShiftRule } from '../model/rules/rule';
import { isRuleActive } from '../model/rules/ruleBase';
import { ALLOWANCE_DELAYS, TAX_CLASSES, type TaxClass } from '../model/terms';
import type { Payroll } from '../statement/payroll';
import { getTaxpayer } from '../tax/taxpayer';

/** A day's shares are rounded one by one, so their sum can be this far above its true value. */
const SHARE_TOLERANCE_CENTS = 5;
const MAX_PLAUSIBLE_EXTRA_PERCENT = 6;

export type SlipCause =
  | { type: 'rounding' }
  /** `shifts` lists every shift of the same value: the figures cannot tell them apart. */
  | {
      type: 'missingShift' | 'missingShiftAllowances';
      shifts: { date: IsoDate; shiftTypeId: string }[];
    }
  | { type: 'allowanceDelay'; delayMonthCount: number }
  | { type: 'taxClass'; taxClass: TaxClass }
  | { type: 'childlessSurcharge'; isCharged: boolean }
  | { type: 'healthExtraRate'; percent: number };

export interface Hypothesis {
  cause: SlipCause;
  createAssumedProfile: () => Profile;
}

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
    ...listDelayHypotheses(payroll, month),
  ];
}

/** Some extra rate fits almost any net, so this needs the slip's health contribution as evidence. */
function listExtraRateHypotheses(payroll: Payroll, month: IsoMonth, slip: Slip): Hypothesis[] {
  const healthLines = payroll
    .getStatement(month)
    .contributionLines.filter(({ kind }) => kind === 'health');
  const baseCents = sumBy(healthLines, ({ formula }) =>
    formula.type === 'percent' ? (formula.shares[0]?.baseCents ?? 0) : 0,
  );
  if (slip.healthCents === undefined || baseCents === 0) return [];
  const employeePercentChange = (100 * (slip.healthCents - sumAmounts(healthLines))) / baseCents;
  const percent =
    toHundredths(
      getTaxpayer(payroll.profile, month).healthExtraPercent + 2 * employeePercentChange,
    ) / 100;
  if (percent < 0 || percent > MAX_PLAUSIBLE_EXTRA_PERCENT) return [];
  return [
    {
      cause: { type: 'healthExtraRate', percent },
      createAssumedProfile: () =>
        changeTaxTerms(payroll.profile, undefined, { healthExtraPercent: percent }),
    },
  ];
}

/** Lists the explanations for a difference that arises after total gross. */
export function listDeductionHypotheses(
  payroll: Payroll,
  month: IsoMonth,
  slip: Slip,
): Hypothesis[] {
  const { profile } = payroll;
  const taxpayer = getTaxpayer(profile, month);
  const isCharged = !taxpayer.hasChildlessSurcharge;
  return [
    ...TAX_CLASSES.filter((taxClass) => taxClass !== taxpayer.taxClass).map(
      (taxClass): Hypothesis => ({
        cause: { type: 'taxClass', taxClass },
        createAssumedProfile: () => changeTaxTerms(profile, undefined, { taxClass }),
      }),
    ),
    {
      cause: { type: 'childlessSurcharge', isCharged },
      createAssumedProfile: () =>
        changeTaxTerms({ ...profile, birthDate: undefined }, undefined, {
          isParent: !isCharged,
          childrenUnder25Count: 0,
        }),
    },
    ...listExtraRateHypotheses(payroll, month, slip),
  ];
}
