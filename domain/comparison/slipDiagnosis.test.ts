import { saveRule } from '@/domain/edits/ruleEdits';
import { createPayroll } from '@/domain/statement/payroll';
import { describeVerdict } from '@/locales/descriptions/slip';
import { createLocale } from '@/locales/locale';
import { buildPayroll, NIGHT_RULE, SALARY, SUNDAY_RULE } from '@/test/buildProfile';

import { diagnoseSlip } from './slipDiagnosis';

const MONTH = '2027-02';
const SCENARIO = {
  rules: [NIGHT_RULE, SUNDAY_RULE],
  rotation: { pattern: 'FFSSNN--', startDate: '2026-12-07', endDate: '2027-02-28' },
};
const WITHOUT_FRIDAY_NIGHT = { days: { '2027-02-05': { status: 'off' } } };

/** Returns the slip of an employer who calculated with `changes`. */
function createSlip(changes) {
  const { totalGrossCents, netCents } = buildPayroll({ ...SCENARIO, ...changes }).getStatement(
    MONTH,
  );
  return { totalGrossCents, netCents };
}

function getVerdict(slip, changes = {}) {
  return diagnoseSlip(buildPayroll({ ...SCENARIO, ...changes }), MONTH, slip).verdict;
}

test('a slip with the calculated figures matches', () => {
  expect(getVerdict(createSlip({}))).toEqual({ type: 'match' });
});

test('a missing night shift is named', () => {
  expect(getVerdict(createSlip(WITHOUT_FRIDAY_NIGHT)).causes).toEqual([
    {
      type: 'missingShift',
      shifts: [
        { date: '2027-02-05', shiftTypeId: 'N' },
        { date: '2027-02-22', shiftTypeId: 'N' },
      ],
    },
  ]);
});

test('for a salary, 37.50 € less is described as one night shift', () => {
  const payroll = buildPayroll({ ...SCENARIO, payRates: [SALARY] });

  const diagnosis = diagnoseSlip(
    payroll,
    MONTH,
    createSlip({ payRates: [SALARY], ...WITHOUT_FRIDAY_NIGHT }),
  );

  expect(describeVerdict(createLocale('de'), payroll.profile, diagnosis)).toMatch(
    /37,50\s€ weniger: Das ist genau eine Schicht \(Nacht\)/,
  );
});

test('a paid shift whose allowance is missing is named', () => {
  const rules = [
    { ...NIGHT_RULE, validTo: '2027-02-04' },
    { ...NIGHT_RULE, validFrom: '2027-02-06' },
    SUNDAY_RULE,
  ];

  expect(getVerdict(createSlip({ rules })).causes).toMatchObject([
    { type: 'missingShiftAllowances' },
  ]);
});

test('another tax class is named', () => {
  expect(getVerdict(createSlip({ profile: { taxClass: 5 } })).causes).toEqual([
    { type: 'taxClass', taxClass: 5 },
  ]);
});

test('a childless surcharge that a parent was charged is named', () => {
  expect(getVerdict(createSlip({}), { profile: { isParent: true } }).causes).toEqual([
    { type: 'childlessSurcharge', isCharged: true },
  ]);
});

test('another extra rate is named when the health contribution is entered', () => {
  const slip = { ...createSlip({ profile: { healthExtraPercent: 3.4 } }), healthCents: 29700 };

  expect(getVerdict(slip).causes).toEqual([{ type: 'healthExtraRate', percent: 3.4 }]);
});

test.each([1, 2])('allowances paid %i months later are named', (delayMonthCount) => {
  expect(
    getVerdict(createSlip({ profile: { allowanceDelayMonths: delayMonthCount } })).causes,
  ).toContainEqual({ type: 'allowanceDelay', delayMonthCount });
});

test('one cent is rounding', () => {
  const slip = createSlip({});

  expect(getVerdict({ ...slip, netCents: slip.netCents + 1 }).causes).toEqual([
    { type: 'rounding' },
  ]);
});

test('an arbitrary difference of 0.58 € has no cause', () => {
  const slip = createSlip({});

  expect(getVerdict({ ...slip, netCents: slip.netCents - 58 })).toMatchObject({
    type: 'differs',
    firstDifference: { field: 'netCents', difference: -58 },
    causes: [],
  });
});

test('the first difference is the earliest figure in the order of the calculation', () => {
  const slip = { ...createSlip(WITHOUT_FRIDAY_NIGHT), workedMinutes: 9450 };

  expect(getVerdict(slip).firstDifference).toMatchObject({
    field: 'workedMinutes',
    difference: -450,
  });
});

test('an incomplete month gets no verdict', () => {
  const rotation = { ...SCENARIO.rotation, endDate: '2027-02-20' };

  expect(getVerdict(createSlip({}), { rotation })).toEqual({ type: 'incomplete', months: [MONTH] });
});

test("a slip's allowance is compared with the rule's next version after an edit", () => {
  const { profile } = buildPayroll({
    rules: [NIGHT_RULE],
    days: { '2027-02-02': { shifts: ['N'] } },
  });
  const edited = saveRule(
    profile,
    { ...profile.rules[0], percent: 20 },
    '2027-02-01',
    () => 'next',
  );

  const { differences } = diagnoseSlip(createPayroll(edited), MONTH, {
    allowanceCents: { Night: 3000 },
  });

  expect(differences).toMatchObject([{ ruleName: 'Night', difference: 0 }]);
});

test('a rule that was not paid at all is named', () => {
  expect(getVerdict(createSlip({ rules: [NIGHT_RULE] })).causes).toContainEqual({
    type: 'missingLine',
    line: { kind: 'sunday', name: 'Sunday' },
  });
});

test('allowances that were not continued during a sickness are named', () => {
  const days = {
    '2027-02-05': { status: 'sick', shifts: ['N'] },
    '2027-02-06': { status: 'sick', shifts: ['N'] },
  };
  const slip = createSlip({ days, profile: { sickAllowanceMethod: 'none' } });

  expect(getVerdict(slip, { days }).causes).toEqual([
    { type: 'missingLine', line: { kind: 'sickAllowance' } },
  ]);
});

test.each([
  [{ hasChurchTax: true }, { type: 'churchTax', isCharged: true }],
  [{ hasPensionInsurance: false }, { type: 'pensionInsurance', isCharged: false }],
])('a slip calculated with %j has that cause named', (profile, expectedCause) => {
  expect(getVerdict(createSlip({ profile })).causes).toEqual([expectedCause]);
});

test('a rule whose amount is on the slip is not named as missing', () => {
  const rules = ['A', 'B'].map((name) => ({ name, kind: 'monthlyAllowance', amountCents: 10000 }));
  const slip = { ...createSlip({ rules: [rules[0]] }), allowanceCents: { A: 10000 } };

  expect(getVerdict(slip, { rules }).causes).toMatchObject([{ line: { name: 'B' } }]);
});
