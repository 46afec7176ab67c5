import { calculateShiftMinutes } from '@/domain/calendar/shiftIntervals';
import { listWeeks } from '@/domain/calendar/weeks';
import { changeContractTerms } from '@/domain/edits/termEdits';
import { createPayroll } from '@/domain/statement/payroll';
import { buildPayroll, buildProfile, buildTimes, FEBRUARY, SALARY } from '@/test/buildProfile';

import { getLedgerMonthUntil, getPayableMinutes } from './balance';
import { listWeekBreakdowns, listWeekHours } from './monthBreakdown';

const TWO_MONTHS = { pattern: 'T--TTTT', startDate: '2027-01-01', endDate: '2027-02-28' };

test('week 53 of 2026 has 40 h, of which 32 are in December', () => {
  const payroll = buildPayroll({
    rotation: { pattern: 'T', startDate: '2026-12-28', endDate: '2027-01-01' },
  });

  expect(listWeekHours(payroll, '2026-12').at(-1)).toEqual({
    weekNumber: 53,
    workedMinutes: 2400,
    workedInMonthMinutes: 1920,
  });
});

test('2024-12-30 is in week 1', () => {
  expect(listWeeks('2024-12').find(({ dates }) => dates.includes('2024-12-30')).weekNumber).toBe(1);
});

test('a split shift from 06:00 to 21:00 with a break from 10:00 to 16:00 is 9 h', () => {
  const times = buildTimes({
    start: '06:00',
    end: '21:00',
    breaks: [{ start: '10:00', end: '16:00' }],
  });

  expect(calculateShiftMinutes('2027-02-01', times)).toBe(540);
});

test("new weekly hours from February leave January's balance and pay unchanged", () => {
  const profile = buildProfile({
    profile: { weeklyTargetHours: 14, state: 'BY' },
    rotation: TWO_MONTHS,
  });

  const payroll = createPayroll(
    changeContractTerms(profile, '2027-02-01', { weeklyTargetHours: 40 }),
  );

  expect(payroll.getLedgerMonth('2027-01').closingMinutes).toBe(6888);
  expect(payroll.getStatement('2027-01')).toEqual(createPayroll(profile).getStatement('2027-01'));
});

test('40 h a week until 14 February and 20 h after it give a target of 120 h', () => {
  const profile = changeContractTerms(buildProfile({ rotation: TWO_MONTHS }), '2027-02-15', {
    weeklyTargetHours: 20,
  });

  expect(createPayroll(profile).getMonthTime('2027-02').totals.targetMinutes).toBe(7200);
});

test('an incomplete month names the target days that are missing', () => {
  const payroll = buildPayroll({ rotation: { ...TWO_MONTHS, endDate: '2027-02-24' } });

  expect(payroll.getMonthTime('2027-02')).toMatchObject({
    isComplete: false,
    missingDates: ['2027-02-25', '2027-02-26'],
  });
});

test('the days of a fractional daily target add up to their week', () => {
  const payroll = buildPayroll({
    profile: { weeklyTargetHours: 37.5, workdays: [1, 2, 3, 4] },
    rotation: TWO_MONTHS,
  });

  const [week] = listWeekBreakdowns(payroll, '2027-02');

  expect(week.days.map(({ totals }) => totals.targetMinutes)).toEqual([
    563, 562, 563, 562, 0, 0, 0,
  ]);
});

test("today's balance leaves out the shifts and corrections that are still ahead", () => {
  const payroll = buildPayroll({
    rotation: { pattern: 'LLLLL--', ...FEBRUARY },
    timeCorrections: [
      { date: '2027-02-01', minutes: 45 },
      { date: '2027-02-20', minutes: 600 },
    ],
  });

  expect(getLedgerMonthUntil(payroll, '2027-02-03').closingMinutes).toBe(405);
});

test('a payout can take the balance that the other payouts leave', () => {
  const payroll = buildPayroll({
    rotation: { pattern: 'LLLLL--', ...FEBRUARY },
    timePayouts: [{ date: '2027-02-10', minutes: 600 }],
  });

  expect(getPayableMinutes(payroll, { id: 'new', date: '2027-02-26' })).toBe(1800);
});

test('two unpaid days that are weeks apart cost two days of salary, not the weeks between', () => {
  const payroll = buildPayroll({
    payRates: [SALARY],
    days: { '2027-02-02': { status: 'unpaid' }, '2027-02-25': { status: 'unpaid' } },
  });

  expect(payroll.getStatement('2027-02').totalGrossCents).toBe(323143);
});

test('an opening balance replaces the overtime of earlier months', () => {
  const payroll = buildPayroll({
    days: { '2027-01-12': { shifts: ['L'] } },
    timeCorrections: [{ date: '2027-02-01', minutes: 600, isOpeningBalance: true }],
  });

  expect(payroll.getLedgerMonth('2027-02').closingMinutes).toBe(600);
});
