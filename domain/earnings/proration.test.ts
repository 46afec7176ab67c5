import { buildPayroll, SALARY } from '@/test/buildProfile';

import { sumAmountsOfRule } from './line';

const ALLOWANCE = { name: 'Extra', kind: 'monthlyAllowance', amountCents: 25000, isProrated: true };
const BONUS = {
  name: 'Extra',
  kind: 'christmasBonus',
  percent: 90,
  months: [11],
  referenceMonths: [7, 8, 9],
  isProrated: true,
};
const UNPAID = { status: 'unpaid' };

function getExtraCents(scenario, month) {
  const { payLines } = buildPayroll({ payRates: [SALARY], ...scenario }).getStatement(month);
  return sumAmountsOfRule(payLines, 'Extra');
}

test.each([
  ['a start on 28 June', { profile: { employmentStartDate: '2027-06-28' } }, 2500],
  [
    'unpaid leave from Friday to Monday',
    { days: { '2027-06-04': UNPAID, '2027-06-07': UNPAID } },
    21667,
  ],
  ['a whole month', {}, 25000],
])('a prorated allowance follows %s', (_name, scenario, expectedCents) => {
  expect(getExtraCents({ ...scenario, rules: [ALLOWANCE] }, '2027-06')).toBe(expectedCents);
});

test('an allowance that is not prorated is paid whole', () => {
  const scenario = {
    profile: { employmentStartDate: '2027-06-28' },
    rules: [{ ...ALLOWANCE, isProrated: false }],
  };

  expect(getExtraCents(scenario, '2027-06')).toBe(25000);
});

test('an allowance that ends with the employment pays in its last month', () => {
  const scenario = {
    profile: { employmentEndDate: '2027-06-15' },
    rules: [{ ...ALLOWANCE, validTo: '2027-06-15' }],
  };

  expect(getExtraCents(scenario, '2027-06')).toBe(12500);
});

test('a start in November earns two twelfths of a prorated bonus', () => {
  const scenario = { profile: { employmentStartDate: '2027-11-01' }, rules: [BONUS] };

  expect(getExtraCents(scenario, '2027-11')).toBe(52200);
});

test('unpaid days in a reference month do not lower a prorated bonus', () => {
  const scenario = {
    rules: [BONUS],
    rotation: { pattern: 'T', startDate: '2027-09-01', endDate: '2027-09-30' },
    days: { '2027-09-06': { ...UNPAID, shifts: ['T'] } },
  };

  expect(getExtraCents(scenario, '2027-11')).toBe(313200);
});

test('part time earns its share of a full-time allowance', () => {
  const scenario = {
    profile: { weeklyTargetHours: 30 },
    rules: [{ ...ALLOWANCE, fullTimeHours: 40 }],
  };

  expect(getExtraCents(scenario, '2027-06')).toBe(18750);
});
