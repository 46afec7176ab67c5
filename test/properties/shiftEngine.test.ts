import fc from 'fast-check';

import { getMonth } from '@/domain/model/dates';
import { createPayroll } from '@/domain/statement/payroll';
import { buildProfile } from '@/test/buildProfile';

import { checkProperty, createOptional } from './arbitraries';
import { priceShiftByMinute } from './minuteReference';

const CLOCK_CHANGE_DATES = ['2027-03-27', '2027-03-28', '2027-10-30', '2027-10-31'];
const OTHER_DATES = [
  '2026-12-24',
  '2026-12-26',
  '2026-12-31',
  '2027-01-01',
  '2027-02-06',
  '2027-02-07',
  '2027-03-01',
  '2027-04-30',
  '2027-05-16',
];
const timeArbitrary = fc.oneof(
  fc.nat(23).map((hour) => hour * 60),
  fc.nat(1439),
);

/** The break begins more than an hour into the shift, so that the skipped hour never reorders the two. */
const shiftArbitrary = fc
  .record({
    start: timeArbitrary,
    length: fc.integer({ min: 400, max: 1440 }),
    breakOffset: fc.integer({ min: 61, max: 300 }),
    breakLength: fc.integer({ min: 1, max: 90 }),
    isPaid: fc.boolean(),
  })
  .map(({ start, length, breakOffset, breakLength, isPaid }) => ({
    shiftTypeId: 'N',
    start,
    end: (start + length) % 1440,
    breaks: [
      {
        start: (start + breakOffset) % 1440,
        end: (start + breakOffset + breakLength) % 1440,
        isPaid,
      },
    ],
  }));

const ruleArbitrary = fc.record({
  kind: fc.constantFrom('night', 'sunday', 'holiday'),
  percent: fc.constantFrom(15, 25, 50, 125, 190),
  window: createOptional(
    fc.record({ from: timeArbitrary, to: timeArbitrary }).filter(({ from, to }) => from !== to),
  ),
  weekdays: fc.constantFrom([], [], [7], [1, 6]),
  onHoliday: fc.boolean(),
  dates: fc.constantFrom([], [], ['12-24', '12-31'], ['easterSunday', 'whitSunday']),
  dayStartTime: createOptional(timeArbitrary),
  requiresStartBeforeMidnight: fc.constantFrom(false, false, true),
  extendsUntil4Am: fc.boolean(),
  includesBreaks: fc.boolean(),
  minimumMinutes: createOptional(fc.nat(240)),
  stacking: fc.constantFrom('highest', 'additive'),
  taxExempt: fc.boolean(),
});
const rulesArbitrary = fc
  .array(ruleArbitrary, { minLength: 1, maxLength: 5 })
  .map((rules) => rules.map((rule, index) => ({ ...rule, id: `rule-${index}` })));

test('the interval engine equals the per-minute reference, clock changes included', () => {
  checkProperty(
    [
      fc.oneof(fc.constantFrom(...CLOCK_CHANGE_DATES), fc.constantFrom(...OTHER_DATES)),
      shiftArbitrary,
      rulesArbitrary,
      fc.integer({ min: 1300, max: 5000 }),
    ],
    (date, shift, rules, rateCents) => {
      const profile = buildProfile({ payRates: [{ type: 'hourly', amountCents: rateCents }] });
      const payroll = createPayroll({
        ...profile,
        rules,
        days: { [date]: { status: 'work', shifts: [shift] } },
      });

      const { shiftLines } = payroll.getMonthWork(getMonth(date));

      expect(
        shiftLines.map(({ ruleId, formula, amountCents, taxFreeCents }) => ({
          ruleId,
          minutes: formula.minutes,
          amountCents,
          taxFreeCents,
        })),
      ).toEqual(
        priceShiftByMinute({
          date,
          shift,
          rules,
          rateCents,
          isHolidayDate: (day) => !!payroll.findHoliday(day),
        }),
      );
    },
    1000,
  );
});
