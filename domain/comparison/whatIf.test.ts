import { buildPayroll, FEBRUARY, NIGHT_RULE, SALARY } from '@/test/buildProfile';

import { calculateWhatIf } from './whatIf';

const SCENARIO = { rules: [NIGHT_RULE], rotation: { pattern: 'TTTTT--', ...FEBRUARY } };
const EXTRA_NIGHT = { type: 'extraShift', date: '2027-02-06', shiftTypeId: 'N' };

test('an extra night for hourly pay shows gross, net and net per extra hour', () => {
  expect(calculateWhatIf(buildPayroll(SCENARIO), EXTRA_NIGHT).outcome).toMatchObject({
    difference: { totalGrossCents: 18750, netCents: 12075 },
    netPerExtraHourCents: 1610,
  });
});

test('banked overtime shows both outcomes', () => {
  expect(
    calculateWhatIf(buildPayroll({ ...SCENARIO, payRates: [SALARY] }), EXTRA_NIGHT),
  ).toMatchObject({
    outcome: { difference: { totalGrossCents: 3750 }, bankedMinutes: 450 },
    paidOutOutcome: { difference: { totalGrossCents: 18750 }, bankedMinutes: 0 },
  });
});

test('a delayed allowance is counted in the month that pays it', () => {
  const { outcome } = calculateWhatIf(
    buildPayroll({ ...SCENARIO, profile: { allowanceDelayMonths: 2 } }),
    EXTRA_NIGHT,
  );

  expect(
    outcome.months.map(({ month, difference }) => [month, difference.totalGrossCents]),
  ).toEqual([
    ['2027-02', 15000],
    ['2027-04', 3750],
  ]);
});

test('extra hours that do not divide evenly are all added', () => {
  const { outcome } = calculateWhatIf(buildPayroll(SCENARIO), {
    type: 'extraHours',
    date: '2027-02-01',
    minutes: 333,
  });

  expect(outcome).toMatchObject({ extraMinutes: 333, difference: { totalGrossCents: 11100 } });
});

test('half the weekly hours halve a salary', () => {
  const { outcome } = calculateWhatIf(buildPayroll({ payRates: [SALARY] }), {
    type: 'weeklyHours',
    date: '2027-02-01',
    weeklyTargetHours: 20,
  });

  expect(outcome.months[0].difference.totalGrossCents).toBe(-174000);
});

test('a shift that would overlap is refused', () => {
  expect(() =>
    calculateWhatIf(buildPayroll(SCENARIO), {
      ...EXTRA_NIGHT,
      date: '2027-02-01',
      shiftTypeId: 'F',
    }),
  ).toThrow('shiftOverlap');
});

test('a raise of a tenth also lifts a later salary by a tenth', () => {
  const payRates = [SALARY, { ...SALARY, amountCents: 400000, validFrom: '2027-05-01' }];
  const raise = { type: 'raise', date: '2027-02-01', wageCents: 382800 };

  const { months } = calculateWhatIf(buildPayroll({ payRates }), raise).outcome;

  expect(months.at(-1).difference.totalGrossCents).toBe(40000);
});
