import { memoize } from '@/domain/model/memoize';

/** A per-minute reference for the interval engine. It takes its clock from the time zone database. */
const BERLIN_CLOCK = new Intl.DateTimeFormat('sv', {
  timeZone: 'Europe/Berlin',
  dateStyle: 'short',
  timeStyle: 'short',
});
const FEASTS = { '2027-03-28': 'easterSunday', '2027-05-16': 'whitSunday' };

/** Lists the wall-clock minute, counted from the midnight of `date`, of each real minute around it. */
const listWallMinutes = memoize((date) =>
  Array.from({ length: 3100 }, (_, index) => {
    const wallTime = BERLIN_CLOCK.format(Date.parse(date) + (index - 120) * 60_000);
    return (Date.parse(`${wallTime.replace(' ', 'T')}Z`) - Date.parse(date)) / 60_000;
  }),
);

function listShiftMinutes(date, { start, end, breaks }) {
  const wallMinutes = listWallMinutes(date);
  const findIndex = (minute) =>
    wallMinutes.indexOf(wallMinutes.includes(minute) ? minute : minute + 60);
  const unpaidRanges = breaks
    .filter(({ isPaid }) => !isPaid)
    .map((item) => ({
      firstIndex: findIndex(item.start < start ? item.start + 1440 : item.start),
      length: (item.end - item.start + 1440) % 1440,
    }));
  return wallMinutes
    .map((minute, index) => ({
      minute,
      isBreak: unpaidRanges.some(
        ({ firstIndex, length }) => index >= firstIndex && index < firstIndex + length,
      ),
    }))
    .slice(findIndex(start), findIndex(end <= start ? end + 1440 : end));
}

function matchesClock(rule, getDay, minute) {
  const { from = 0, to = 0 } = rule.window ?? {};
  const time = minute % 1440;
  const day = getDay(minute - (rule.dayStartTime ?? 0));
  const matchesDay =
    rule.weekdays.includes(day.weekday) ||
    (rule.onHoliday && day.isHoliday) ||
    rule.dates.some((name) => day.names.includes(name));
  const hasDays = rule.weekdays.length > 0 || rule.onHoliday || rule.dates.length > 0;
  return (
    (from < to ? time >= from && time < to : time >= from || time < to) && (!hasDays || matchesDay)
  );
}

function matchesMinute(rule, getDay, { minute, isBreak }) {
  const isExtended =
    rule.extendsUntil4Am && minute >= 1440 && minute < 1680 && matchesClock(rule, getDay, 1439);
  return (
    (!isBreak || rule.includesBreaks) &&
    (!rule.requiresStartBeforeMidnight || minute >= 1440) &&
    (isExtended || matchesClock(rule, getDay, minute))
  );
}

function getStatutoryPercent(getDay, minute) {
  const getDayPart = (dayMinute) => {
    const { names, isHoliday, weekday } = getDay(dayMinute);
    const isAfternoon = dayMinute % 1440 >= 840;
    if (['05-01', '12-25', '12-26', isAfternoon && '12-24'].includes(names[0])) return 150;
    if (isHoliday || names[1] || (isAfternoon && names[0] === '12-31')) return 125;
    return weekday === 7 ? 50 : 0;
  };
  if (minute >= 1440 && minute < 1680) return 40 + Math.max(getDayPart(minute), getDayPart(1439));
  return (minute % 1440 >= 1200 || minute % 1440 < 360 ? 25 : 0) + getDayPart(minute);
}

/** Returns the minutes, the amount and the tax-free amount of each rule that pays for the shift. */
export function priceShiftByMinute({ date, shift, rules, rateCents, isHolidayDate }) {
  const getDayByOffset = memoize((dayOffset) => {
    const day = new Date(Date.parse(date) + dayOffset * 86_400_000);
    const isoDate = day.toISOString().slice(0, 10);
    return {
      weekday: day.getUTCDay() || 7,
      isHoliday: isHolidayDate(isoDate),
      names: [isoDate.slice(5), FEASTS[isoDate]],
    };
  });
  const getDay = (minute) => getDayByOffset(Math.floor(minute / 1440));
  const shiftMinutes = listShiftMinutes(date, shift);
  const results = rules
    .filter(
      (rule) =>
        shiftMinutes.filter((item) => matchesMinute(rule, getDay, item)).length >=
        (rule.minimumMinutes ?? 0),
    )
    .map((rule) => ({ rule, minutes: 0, excessPercent: 0 }));

  for (const item of shiftMinutes) {
    const matching = results.filter(({ rule }) => matchesMinute(rule, getDay, item));
    const [highest] = matching
      .filter(({ rule }) => rule.stacking === 'highest')
      .sort((left, right) => right.rule.percent - left.rule.percent);
    let limitPercent = item.isBreak ? 0 : getStatutoryPercent(getDay, item.minute);
    for (const result of matching.filter(
      (other) => other === highest || other.rule.stacking === 'additive',
    )) {
      const freePercent = result.rule.taxExempt ? Math.min(result.rule.percent, limitPercent) : 0;
      limitPercent -= freePercent;
      result.minutes += 1;
      result.excessPercent += result.rule.percent - freePercent;
    }
  }
  return results
    .map(({ rule, minutes, excessPercent }) => {
      const amountCents = Math.round((minutes * rule.percent * rateCents) / 6000);
      return {
        ruleId: rule.id,
        minutes,
        amountCents,
        taxFreeCents: amountCents - Math.round((excessPercent * rateCents) / 6000),
      };
    })
    .filter(({ minutes }) => minutes > 0);
}
