import { DEFAULT_CONTRACT_TERMS } from '@/domain/model/terms';
import { buildProfile, HOURLY_WAGE, SALARY } from '@/test/buildProfile';

import {
  changeContractTerms,
  decideVacationCredit,
  replaceContractTerms,
  saveContractTerms,
} from './termEdits';

const HALF_TIME = { ...DEFAULT_CONTRACT_TERMS, weeklyTargetHours: 20, validFrom: '2027-02-01' };

function listSalaries({ payRates }) {
  return payRates.map(({ validFrom, amountCents }) => [validFrom, amountCents]);
}

function buildHalfTimeProfile(salaryCents) {
  return saveContractTerms(buildProfile({ payRates: [SALARY] }), HALF_TIME, undefined, salaryCents);
}

test('other weekly hours also scale a later raise', () => {
  const payRates = [SALARY, { ...SALARY, amountCents: 370000, validFrom: '2027-05-01' }];

  expect(listSalaries(saveContractTerms(buildProfile({ payRates }), HALF_TIME))).toEqual([
    [undefined, 348000],
    ['2027-02-01', 174000],
    ['2027-05-01', 185000],
  ]);
});

test('correcting the start of other weekly hours moves their salary with it', () => {
  const profile = saveContractTerms(
    buildHalfTimeProfile(),
    { ...HALF_TIME, validFrom: '2027-04-01' },
    1,
  );

  expect(listSalaries(profile)).toEqual([
    [undefined, 348000],
    ['2027-04-01', 174000],
  ]);
});

test('deleting other weekly hours deletes the salary that was entered with them', () => {
  const profile = replaceContractTerms(buildHalfTimeProfile(180000), [DEFAULT_CONTRACT_TERMS]);

  expect(listSalaries(profile)).toEqual([[undefined, 348000]]);
});

test('other weekly hours leave an hourly wage unchanged', () => {
  expect(saveContractTerms(buildProfile(), HALF_TIME).payRates).toEqual([HOURLY_WAGE]);
});

test('the answer on vacation credit keeps terms that have their own', () => {
  const profile = changeContractTerms(buildProfile(), '2027-03-01', {
    vacationCreditMethod: 'planned',
  });

  expect(decideVacationCredit(profile, '2027-01-12', 'dailyTarget').contractTerms).toMatchObject([
    { vacationCreditMethod: 'dailyTarget' },
    { vacationCreditMethod: 'planned' },
  ]);
});

test('correcting the hours with an unchanged salary keeps a later raise', () => {
  const payRates = [SALARY, { ...SALARY, amountCents: 360000, validFrom: '2027-01-01' }];
  const terms = { ...DEFAULT_CONTRACT_TERMS, weeklyTargetHours: 38.5 };

  expect(saveContractTerms(buildProfile({ payRates }), terms, 0, 348000).payRates).toEqual(
    payRates,
  );
});

test('deleting other weekly hours that did not change the salary keeps the salary', () => {
  const profile = changeContractTerms(buildProfile({ payRates: [SALARY] }), '2027-02-01', {
    weeklyTargetHours: 35,
  });

  expect(replaceContractTerms(profile, [DEFAULT_CONTRACT_TERMS]).payRates).toEqual([SALARY]);
});
