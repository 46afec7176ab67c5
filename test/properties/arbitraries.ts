import fc from 'fast-check';

import { listDatesInMonth, listMonths, WEEKDAYS } from '@/domain/model/dates';
import { ABSENCE_STATUSES } from '@/domain/model/day';
import {
  ALLOWANCE_DELAYS,
  HOURLY_PAY_BASES,
  OVERTIME_PERIODS,
  STATES,
  TAX_CLASSES,
} from '@/domain/model/terms';
import { VBL_RATES } from '@/domain/presets/publicSectorPreset';
import { HOLIDAY_RULE, NIGHT_RULE, SUNDAY_RULE } from '@/test/buildProfile';

export const MONTHS = listMonths('2026-09', '2027-03');
const DATES = MONTHS.flatMap(listDatesInMonth);

export function createOptional(arbitrary) {
  return fc.option(arbitrary, { nil: undefined, freq: 2 });
}

export const dateArbitrary = fc.constantFrom(...DATES);
const shiftsArbitrary = fc.constantFrom(['F'], ['S'], ['N'], ['T'], ['L'], ['F', 'N']);

export const dayArbitrary = fc.oneof(
  { weight: 6, arbitrary: fc.record({ shifts: shiftsArbitrary }) },
  { weight: 2, arbitrary: fc.record({ status: fc.constantFrom('off', 'timeOffInLieu') }) },
  {
    weight: 2,
    arbitrary: fc.record({
      status: fc.constantFrom(...ABSENCE_STATUSES, 'halfVacation'),
      shifts: createOptional(shiftsArbitrary),
    }),
  },
  { weight: 1, arbitrary: fc.constant(null) },
);

/** Every date gets a random day, and then one gap of up to 40 days is cut out. */
const daysArbitrary = fc
  .tuple(
    fc.array(dayArbitrary, { minLength: DATES.length, maxLength: DATES.length }),
    fc.nat(DATES.length),
    fc.nat(40),
  )
  .map(([days, gapIndex, gapLength]) =>
    Object.fromEntries(
      DATES.map((date, index) => [
        date,
        index >= gapIndex && index < gapIndex + gapLength ? null : days[index],
      ]),
    ),
  );

const RULES = [
  NIGHT_RULE,
  { ...SUNDAY_RULE, percent: 66.67, stacking: 'additive' },
  HOLIDAY_RULE,
  { name: 'Overtime', kind: 'overtime', percent: 25 },
  { name: 'Meals', kind: 'mealAllowance', amountCents: 1400, minimumMinutes: 481, taxExempt: true },
  { name: 'Travel', kind: 'travel', amountCents: 457 },
  { name: 'Bonus', kind: 'christmasBonus', percent: 85, months: [2, 11], referenceMonths: [9, 10] },
  { name: 'Holiday bonus', kind: 'holidayBonus', amountCents: 2045, unit: 'perDay' },
  { name: 'Pension', kind: 'companyPension', amountCents: 33333 },
  { name: 'VBL', kind: 'publicSectorPension', ...VBL_RATES.vblEast },
  { name: 'Saving', kind: 'assetBuilding', amountCents: 4000, employerCents: 2659 },
];

/** A random profile in the scenario format, covering `MONTHS`. */
export const scenarioArbitrary = fc.record({
  profile: fc.record({
    state: fc.constantFrom(...STATES),
    weeklyTargetHours: fc.constantFrom(9, 19.25, 28.875, 38.5, 40),
    workdays: fc.subarray(WEEKDAYS, { minLength: 1 }),
    hourlyPayBasis: fc.constantFrom(...HOURLY_PAY_BASES),
    timeAccountCapMinutes: createOptional(fc.nat(6000)),
    overtimePeriod: fc.constantFrom(...OVERTIME_PERIODS),
    allowanceDelayMonths: fc.constantFrom(...ALLOWANCE_DELAYS),
    taxClass: fc.constantFrom(...TAX_CLASSES),
    hasChurchTax: fc.boolean(),
    employmentStartDate: createOptional(fc.constant('2026-09-17')),
  }),
  payRates: fc.tuple(
    fc.oneof(
      fc.record({ type: fc.constant('hourly'), amountCents: fc.integer({ min: 1200, max: 7000 }) }),
      fc.record({
        type: fc.constant('monthly'),
        amountCents: fc.integer({ min: 40000, max: 1200000 }),
      }),
    ),
  ),
  rules: fc.subarray(RULES),
  days: daysArbitrary,
  timeCorrections: fc.array(
    fc.record({ date: dateArbitrary, minutes: fc.integer({ min: -900, max: 900 }) }),
    { maxLength: 3 },
  ),
  timePayouts: fc.array(
    fc.record({ date: dateArbitrary, minutes: fc.integer({ min: 1, max: 900 }) }),
    { maxLength: 2 },
  ),
});

/** Checks `predicate` on seeded values. */
export function checkProperty(arbitraries, predicate, runCount = 60) {
  fc.assert(fc.property(...arbitraries, predicate), { seed: 20270107, numRuns: runCount });
}
