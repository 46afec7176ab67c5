import { saveContractTerms } from '@/domain/edits/termEdits';
import { parseProfile } from '@/domain/model/profileValidation';
import { DEFAULT_CONTRACT_TERMS } from '@/domain/model/terms';
import { createPayroll } from '@/domain/statement/payroll';
import { buildProfile, NIGHT_RULE, SALARY } from '@/test/buildProfile';
import { createFakeServices } from '@/test/fakeServices';

import { buildPreset } from './buildPreset';
import { applyPreset } from './preset';

/** Saturday night, Sunday night, and the late shifts of Christmas Eve and Christmas Day. */
const DECEMBER_DAYS = {
  '2026-12-19': { shifts: ['N'] },
  '2026-12-20': { shifts: ['N'] },
  '2026-12-24': { shifts: ['S'] },
  '2026-12-25': { shifts: ['S'] },
};
const TVOED = {
  presetId: 'publicSector',
  agreement: 'tvoed',
  sector: 'hospital',
  payGroup: 'upTo8',
  weeklyTargetHours: 38.5,
  salaryCents: 400000,
  step3SalaryCents: 334800,
  shiftSystem: 'rotating',
  hasHolidayTimeOff: true,
  pension: 'none',
};

const OPTIONS = {
  today: '2027-01-07',
  createId: createFakeServices().createId,
  getRuleName: String,
};

function applyAnswers(answers, scenario = { days: DECEMBER_DAYS }, startDate = undefined) {
  const options = { ...OPTIONS, startDate };
  return createPayroll(
    parseProfile(applyPreset(buildProfile(scenario), buildPreset(answers), options)),
  );
}

function getCentsByRule(payroll, month = '2026-12') {
  const ruleLines = payroll.getStatement(month).payLines.filter(({ ruleId }) => ruleId);
  return Object.fromEntries(ruleLines.map(({ name, amountCents }) => [name, amountCents]));
}

test('the tax-free maximum pays the statutory rates', () => {
  expect(getCentsByRule(applyAnswers({ presetId: 'taxFreeMaximum' }))).toEqual({
    night: 9500,
    coreNight: 2100,
    sunday: 11000,
    christmasEve: 22500,
    specialHoliday: 22500,
  });
});

test('all of the tax-free maximum is tax-free', () => {
  expect(applyAnswers({ presetId: 'taxFreeMaximum' }).getStatement('2026-12').taxFreeCents).toBe(
    67600,
  );
});

test("TVöD pays December's allowances in February, on the rate of step 3", () => {
  expect(getCentsByRule(applyAnswers(TVOED), '2027-02')).toEqual({
    night: 6800,
    sunday: 3750,
    holiday: 5250,
    bothEves: 5250,
    rotatingShifts: 25000,
  });
});

test('TVöD in half time pays half the rotating shift allowance and 90 % of the salary in November', () => {
  const payroll = applyAnswers({ ...TVOED, weeklyTargetHours: 19.25, salaryCents: 200000 });

  expect(getCentsByRule(payroll, '2026-11')).toEqual({
    rotatingShifts: 12500,
    annualBonus: 180000,
  });
});

test('the chemical industry counts Sunday from 06:00 and adds the shift allowance', () => {
  const payroll = applyAnswers({
    presetId: 'chemical',
    weeklyTargetHours: 37.5,
    shiftSystem: 'continuous',
  });

  expect(getCentsByRule(payroll)).toEqual({
    night: 6000,
    sunday: 9000,
    holiday: 22500,
    christmasEve: 15000,
    shiftWork: 6000,
  });
});

test('temporary work pays only the highest allowance, on top of 151.67 fixed hours', () => {
  const payroll = applyAnswers({
    presetId: 'temporaryWork',
    weeklyTargetHours: 35,
    hourlyWageCents: 2000,
  });

  expect(getCentsByRule(payroll)).toEqual({
    night: 3250,
    sunday: 7500,
    holiday: 15000,
    bothEves: 15000,
  });
  expect(payroll.getStatement('2026-12').payLines[0].amountCents).toBe(303340);
});

test('the metal industry pays 35 % from 00:00 to 04:00 unless a higher allowance applies', () => {
  expect(getCentsByRule(applyAnswers({ presetId: 'metal', weeklyTargetHours: 35 }))).toEqual({
    night: 3000,
    coreNight: 2450,
    sunday: 7500,
    holiday: 15000,
    overtime: 1000,
  });
});

test('without an agreement only night work of more than two hours is paid extra', () => {
  expect(getCentsByRule(applyAnswers({ presetId: 'noAgreement', isBakery: false }))).toEqual({
    night: 6500,
  });
});

test('a preset from a date replaces the night rule from then on and keeps it before', () => {
  const scenario = {
    rules: [NIGHT_RULE],
    days: { '2026-11-03': { shifts: ['N'] }, '2026-12-01': { shifts: ['N'] } },
  };

  const payroll = applyAnswers(
    { presetId: 'noAgreement', isBakery: false },
    scenario,
    '2026-12-01',
  );

  expect([getCentsByRule(payroll, '2026-11'), getCentsByRule(payroll)]).toEqual([
    { Night: 3750 },
    { night: 3250 },
  ]);
});

test('the entered salary replaces the one in force and keeps a later raise', () => {
  const payRates = [SALARY, { ...SALARY, amountCents: 420000, validFrom: '2027-05-01' }];

  const { profile } = applyAnswers(TVOED, { payRates }, '2027-01-01');

  expect(profile.payRates.map(({ amountCents }) => amountCents)).toEqual([348000, 400000, 420000]);
});

test("a preset ends the earlier agreement's allowance base and delay", () => {
  const scenario = {
    profile: { allowanceDelayMonths: 2 },
    payRates: [{ ...SALARY, allowanceBaseCents: 1000 }],
    rules: [NIGHT_RULE],
    days: DECEMBER_DAYS,
  };

  expect(getCentsByRule(applyAnswers({ presetId: 'noAgreement' }, scenario))).toEqual({
    night: 6500,
  });
});

test('a preset keeps planned part time with its salary', () => {
  const halfTime = { ...DEFAULT_CONTRACT_TERMS, weeklyTargetHours: 20, validFrom: '2027-07-01' };
  const profile = saveContractTerms(buildProfile({ payRates: [SALARY] }), halfTime);

  const { contractTerms, payRates } = applyPreset(profile, buildPreset(TVOED), OPTIONS);

  expect(contractTerms).toMatchObject([{ weeklyTargetHours: 38.5 }, { weeklyTargetHours: 20 }]);
  expect(payRates[1]).toMatchObject({ amountCents: 174000, monthlyHours: 86.96 });
});
