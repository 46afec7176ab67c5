import { getMonth, type IsoDate } from '../model/dates';
import type { EarningsSource } from './earnings';
import { createLine, type Line, priceDays, priceMinutes } from './line';
import type { SegmentedShift } from './shiftSegments';

export interface DayEarnings {
  /** The day's share of each of the month's lines. A salary has no share by day. */
  lines: Line[];
  /** The worked shifts, with the rules that pay for each segment. */
  shifts: SegmentedShift[];
}

/** Prices the share of `lines` that `date` produced. Each share is rounded on its own. */
export function listDayShares(lines: readonly Line[], date: IsoDate): Line[] {
  return lines.flatMap(({ kind, name, ruleId, amountCents, formula, days }) => {
    const day = days.find((lineDay) => lineDay.date === date);
    if (!day) return [];
    if (formula.type === 'time')
      return createLine(kind, { name, ruleId, ...priceMinutes(day.quantity, formula) });
    if (formula.type === 'days')
      return createLine(kind, { name, ruleId, ...priceDays([day], formula.dailyCents) });
    return createLine(kind, { name, ruleId, amountCents });
  });
}

export function calculateDayEarnings(source: EarningsSource, date: IsoDate): DayEarnings {
  const month = getMonth(date);
  const { baseLines, allowanceLines, otherPayLines, afterNetLines } = source.getEarnings(month);

  return {
    lines: listDayShares(
      [...baseLines, ...allowanceLines, ...otherPayLines, ...afterNetLines],
      date,
    ),
    shifts: source
      .getMonthWork(month)
      .shifts.filter(({ day }) => day.date === date && day.workedMinutes > 0),
  };
}
