import { buildPayroll, FEBRUARY, HOURLY_WAGE, SALARY } from '@/test/buildProfile';

import { calculateOpenHours, sumOvertimeMovements } from './overtimeAccount';

const FORTY_HOURS_AHEAD = { payRates: [SALARY], rotation: { pattern: 'LLLLL--', ...FEBRUARY } };

test('40 open hours are worth 800.00 € gross and 431.43 € net', () => {
  expect(calculateOpenHours(buildPayroll(FORTY_HOURS_AHEAD), '2027-03-10')).toMatchObject({
    minutes: 2400,
    value: { totalGrossCents: 80000, netCents: 43143 },
  });
});

test('open hours are already paid when pay follows the worked hours', () => {
  expect(
    calculateOpenHours(
      buildPayroll({ ...FORTY_HOURS_AHEAD, payRates: [HOURLY_WAGE] }),
      '2027-03-10',
    ).value,
  ).toBe('alreadyPaid');
});

test('a cap of 50 h leaves 10 h', () => {
  expect(
    calculateOpenHours(
      buildPayroll({ ...FORTY_HOURS_AHEAD, profile: { timeAccountCapMinutes: 3000 } }),
      '2027-03-10',
    ).minutesToCap,
  ).toBe(600);
});

test('the movements separate earned, taken, corrected and paid-out time', () => {
  const payroll = buildPayroll({
    ...FORTY_HOURS_AHEAD,
    days: { '2027-03-01': { status: 'timeOffInLieu' } },
    timeCorrections: [{ date: '2027-03-02', minutes: -30 }],
    timePayouts: [{ date: '2027-03-05', minutes: 600 }],
  });

  expect(sumOvertimeMovements(payroll, 2027, '2027-03-10')).toEqual({
    openingMinutes: 0,
    earnedMinutes: 2400,
    takenMinutes: 480,
    correctionMinutes: -30,
    paidOutMinutes: 600,
    paidOutCents: 20000,
    openMinutes: 1290,
  });
});
