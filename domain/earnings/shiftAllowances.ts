/** Turns segmented shifts into one line per rule and rate, with its tax-free share. */
import { roundTimeProductToCents, sumBy, toHundredths } from '../model/arithmetic';
import { groupBy } from '../model/collections';
import type { IsoDate } from '../model/dates';
import { isExemptKind, type ShiftRule } from '../model/rules/shiftRules';
import type { TaxTable } from '../tax/taxTables';
import type { CalendarDay } from './calendarDays';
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
import type { RulePayment, SegmentedShift } from './shiftSegments';

/** What one rule pays for one segment. Excesses are minutes × micro-euros an hour. */
interface Portion {
  date: IsoDate;
  minutes: number;
  payment: RulePayment;
  exemption?: { baseWageCents: number; taxExcess: number; contributionExcess: number };
}

interface ExemptionContext {
  exemptions: TaxTable['exemptions'];
  calendarDays: readonly CalendarDay[];
  /** The month's regular supplements, which raise the base wage. */
  supplementCents: number;
}

function isExempt({ rule }: Pick<RulePayment, 'rule'>): boolean {
  return !!rule.taxExempt && isExemptKind(rule.kind);
}

function listPortions(
  shifts: readonly SegmentedShift[],
  isIncluded: (payment: RulePayment) => boolean,
): Portion[] {
  const portions: Portion[] = [];
  for (const { day, segments } of shifts) {
    for (const { start, end, payments } of segments) {
      for (const payment of payments) {
        if (isIncluded(payment)) portions.push({ date: day.date, minutes: end - start, payment });
      }
    }
  }
  return portions;
}

/** Rules that share a segment use up its limit in list order. A break has no limit. */
function appendExemptPortions(
  portions: Portion[],
  shift: SegmentedShift,
  context: ExemptionContext,
): void {
  const { exemptions, calendarDays, supplementCents } = context;
  const paidSegments = shift.segments.filter(({ payments }) => payments.length > 0);
  const baseWageCents = getBaseWageCents(shift.payTerms, supplementCents);
  const taxWageCents = Math.min(baseWageCents, toHundredths(exemptions.taxBaseWageCap));
  const contributionWageCents = Math.min(
    baseWageCents,
    toHundredths(exemptions.contributionBaseWageCap),
  );
  for (const { start, end, isBreak, payments } of paidSegments) {
    const minutes = end - start;
    const limitBasisPoints = isBreak
      ? 0
      : toHundredths(getLimitPercent(exemptions, calendarDays, shift.dayOfMonth, start));
    let taxLimit = limitBasisPoints * taxWageCents;
    let contributionLimit = limitBasisPoints * contributionWageCents;
    for (const payment of payments.filter(isExempt)) {
      const { hourlyMicroEuros } = payment.amount;
      const taxExcess = minutes * Math.max(hourlyMicroEuros - taxLimit, 0);
      const contributionExcess = minutes * Math.max(hourlyMicroEuros - contributionLimit, 0);
      portions.push({
        date: shift.day.date,
        minutes,
        payment,
        exemption: { baseWageCents, taxExcess, contributionExcess },
      });
      taxLimit = Math.max(taxLimit - hourlyMicroEuros, 0);
      contributionLimit = Math.max(contributionLimit - hourlyMicroEuros, 0);
    }
  }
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
    roundTimeProductToCents(sumBy(portions, (portion) => portion.exemption?.[field] ?? 0));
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

/** Returns what the planned shifts of absent days would have earned. None of it is tax-free. */
export function calculatePlannedAllowances(plannedShifts: readonly SegmentedShift[]): Line[] {
  return createAllowanceLines(listPortions(plannedShifts, () => true));
}

/** Lists the lines in the order of `rules`. Those that are never exempt add to the base wage. */
export function calculateShiftAllowances(
  rules: readonly ShiftRule[],
  workedShifts: readonly SegmentedShift[],
  context: ExemptionContext,
): Line[] {
  const taxableLines = rules.every((rule) => isExempt({ rule }))
    ? []
    : createAllowanceLines(listPortions(workedShifts, (payment) => !isExempt(payment)));
  const supplementCents =
    context.supplementCents + sumAmounts(taxableLines.filter(({ kind }) => !isExemptKind(kind)));
  const fullContext = { ...context, supplementCents };
  const exemptPortions: Portion[] = [];
  for (const shift of workedShifts) appendExemptPortions(exemptPortions, shift, fullContext);
  const exemptLines = createAllowanceLines(exemptPortions);
  const getRuleIndex = ({ ruleId }: Line) => rules.findIndex(({ id }) => id === ruleId);
  return [...exemptLines, ...taxableLines].sort(
    (left, right) => getRuleIndex(left) - getRuleIndex(right),
  );
}
