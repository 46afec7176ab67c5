import { buildPayroll, HOURLY_WAGE, NIGHT_RULE } from '@/test/buildProfile';

import { sumAmountsOfKind } from './line';

function getLineCents(scenario, month, kind) {
  return sumAmountsOfKind(buildPayroll(scenario).getStatement(month).payLines, kind);
}

test('days before the first pay rate do not lower the average of the allowances', () => {
  const scenario = {
    payRates: [{ ...HOURLY_WAGE, validFrom: '2027-03-01' }],
    rules: [NIGHT_RULE],
    days: {
      '2027-02-02': { shifts: ['N'] },
      '2027-03-02': { shifts: ['N'] },
      '2027-04-06': { status: 'vacation' },
    },
  };

  expect(getLineCents(scenario, '2027-04', 'vacationAllowance')).toBe(3750);
});

test.each([
  ['2027-04', 5000],
  ['2027-05', 0],
])(
  'after an end on Friday, 30 April, weekly overtime in %s is %i cents',
  (month, expectedCents) => {
    const scenario = {
      profile: { overtimePeriod: 'week', employmentEndDate: '2027-04-30' },
      rules: [{ name: 'Overtime', kind: 'overtime', percent: 25 }],
      rotation: { pattern: 'L', startDate: '2027-04-26', endDate: '2027-04-30' },
    };

    expect(getLineCents(scenario, month, 'overtime')).toBe(expectedCents);
  },
);
