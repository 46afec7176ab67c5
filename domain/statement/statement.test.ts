import { sumAmountsOfKind } from '@/domain/earnings/line';
import { getEmploymentDefaults } from '@/domain/model/terms';
import { buildPayroll, HOURLY_WAGE, SALARY } from '@/test/buildProfile';

import { listStatementNotices } from './notices';

const BONUS = { name: 'Bonus', kind: 'christmasBonus', amountCents: 300000, months: [11] };

function getContributionCents(scenario, month, kind) {
  return sumAmountsOfKind(buildPayroll(scenario).getStatement(month).contributionLines, kind);
}

test.each([
  ['2027-02', 6264],
  ['2027-03', 9396],
])(
  'with a 23rd birthday in February 2027, care insurance in %s is %i cents',
  (month, careCents) => {
    expect(
      getContributionCents(
        { profile: { birthDate: '2004-02-10' }, payRates: [SALARY] },
        month,
        'care',
      ),
    ).toBe(careCents);
  },
);

test('a trainee pays full contributions on a Midijob wage', () => {
  const scenario = {
    profile: getEmploymentDefaults('trainee'),
    payRates: [{ type: 'monthly', amountCents: 120000 }],
  };

  expect(getContributionCents(scenario, '2027-02', 'pension')).toBe(11160);
});

test('a working student pays only the reduced pension contribution', () => {
  const payroll = buildPayroll({
    profile: getEmploymentDefaults('workingStudent'),
    payRates: [{ type: 'monthly', amountCents: 120000 }],
  });

  expect(payroll.getStatement('2027-02').contributionLines).toMatchObject([
    { kind: 'pension', amountCents: 7715 },
  ]);
});

test('the override makes a Midijob wage regular', () => {
  const scenario = {
    profile: { employmentType: 'regular' },
    payRates: [{ type: 'monthly', amountCents: 120000 }],
  };

  expect(getContributionCents(scenario, '2027-02', 'pension')).toBe(11160);
});

test('half a month of a Midijob pays half the contribution of a whole one', () => {
  const scenario = {
    profile: { employmentStartDate: '2027-04-16' },
    payRates: [{ type: 'monthly', amountCents: 120000 }],
  };

  expect(getContributionCents(scenario, '2027-04', 'pension')).toBe(3857);
});

test('an overridden annual pay decides the tax on a bonus', () => {
  const payroll = buildPayroll({
    profile: { months: { '2026-11': { expectedAnnualPayCents: 500000 } } },
    payRates: [SALARY],
    rules: [BONUS],
  });

  expect(payroll.getStatement('2026-11').taxLines.filter(({ isOneTime }) => isOneTime)).toEqual([]);
});

test('a deduction in a month without pay is a negative payout', () => {
  expect(
    buildPayroll({ rules: [{ name: 'Parking', kind: 'parking', amountCents: 3500 }] }).getStatement(
      '2027-02',
    ).payoutCents,
  ).toBe(-3500);
});

test.each([
  ['2026-02', {}, []],
  ['2027-02', {}, ['provisionalTaxTable']],
  ['2028-02', {}, ['missingTaxTable', 'provisionalTaxTable']],
  ['2027-02', { profile: { taxYear: 2025 } }, ['fixedTaxYear']],
  ['2026-11', { rules: [BONUS] }, ['estimatedMonths']],
  ['2026-02', { payRates: [{ ...HOURLY_WAGE, validFrom: '2026-02-15' }] }, ['daysBeforePayRate']],
])('%s with %j has the notices %j', (month, scenario, types) => {
  expect(listStatementNotices(buildPayroll(scenario), month).map(({ type }) => type)).toEqual(
    types,
  );
});

test('a Minijob above its limit says by how much', () => {
  const payroll = buildPayroll({
    profile: getEmploymentDefaults('minijob'),
    rotation: { pattern: 'T', startDate: '2026-02-02', endDate: '2026-02-05' },
  });

  expect(listStatementNotices(payroll, '2026-02')).toEqual([
    { type: 'minijobLimit', limitCents: 60300, remainingCents: -3700 },
  ]);
});

test("a bonus in the employment's short last month is taxed against a whole year's pay", () => {
  const scenario = {
    profile: { employmentEndDate: '2027-11-05' },
    payRates: [SALARY],
    rules: [BONUS],
  };

  const { taxLines } = buildPayroll(scenario).getStatement('2027-11');

  expect(taxLines.find(({ isOneTime }) => isOneTime).formula.expectedAnnualPayCents).toBe(4176000);
});

test('a negative adjustment above the regular pay reduces the taxable bonus', () => {
  const adjustments = [
    { month: '2027-11', name: 'Refund', amountCents: -400000, treatment: 'taxable' },
  ];

  const payroll = buildPayroll({ payRates: [SALARY], rules: [BONUS], adjustments });

  expect(payroll.getStatement('2027-11').taxableGrossCents).toBe(248000);
});

test("the March clause names the previous year's estimated months", () => {
  const payroll = buildPayroll({
    profile: { employmentStartDate: '2026-12-01' },
    payRates: [SALARY],
    rules: [{ ...BONUS, amountCents: 900000, months: [1] }],
  });

  expect(listStatementNotices(payroll, '2027-01')[0].months).toContain('2026-12');
});
