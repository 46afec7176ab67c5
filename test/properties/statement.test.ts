import fc from 'fast-check';

import { subtractPayTotals, sumPayTotals } from '@/domain/comparison/payDifference';
import { calculateWhatIf } from '@/domain/comparison/whatIf';
import { sumAmounts } from '@/domain/earnings/line';
import { setDayStatus, setWorkedShifts } from '@/domain/edits/dayEdits';
import { changeContractTerms, changeTaxTerms, saveContractTerms } from '@/domain/edits/termEdits';
import { addDays, listMonths } from '@/domain/model/dates';
import { createShift } from '@/domain/model/shift';
import { createPayroll } from '@/domain/statement/payroll';
import { buildPayroll, buildProfile } from '@/test/buildProfile';

import { checkProperty, dateArbitrary, MONTHS, scenarioArbitrary } from './arbitraries';

function listAmounts(value, key = '') {
  if (typeof value === 'object' && value !== null)
    return Object.entries(value).flatMap(([childKey, child]) => listAmounts(child, childKey));
  return key.endsWith('Cents') && value !== undefined ? [value] : [];
}

test('the lines of a statement add up to its totals', () => {
  checkProperty([scenarioArbitrary], (scenario) => {
    for (const statement of MONTHS.map(buildPayroll(scenario).getStatement)) {
      const totalGrossCents = sumAmounts(statement.payLines);
      const netCents =
        totalGrossCents - sumAmounts(statement.taxLines) - sumAmounts(statement.contributionLines);
      expect(statement).toMatchObject({
        totalGrossCents,
        netCents,
        payoutCents: netCents + sumAmounts(statement.afterNetLines),
      });
    }
  });
});

test('every amount of a statement is a safe integer', () => {
  checkProperty([scenarioArbitrary], (scenario) => {
    const amounts = listAmounts(MONTHS.map(buildPayroll(scenario).getStatement));

    expect(amounts.filter((cents) => !Number.isSafeInteger(cents))).toEqual([]);
  });
});

const EDITS = [
  (profile, date) => setDayStatus(profile, [date], undefined),
  (profile, date) => setDayStatus(profile, [date, addDays(date, 20)], 'unpaid'),
  (profile, date) => setWorkedShifts(profile, date, [createShift(profile.shiftTypes[2])]),
  (profile, date) => changeContractTerms(profile, date, { weeklyTargetHours: 31, state: 'SN' }),
  (profile, date) => changeTaxTerms(profile, date, { taxClass: 5 }),
  (profile, date) => ({ ...profile, employmentEndDate: date }),
  (profile, date) => ({
    ...profile,
    holidays: [{ source: 'custom', date, name: 'Custom', isActive: true }],
  }),
  (profile, date) => ({ ...profile, timePayouts: [{ id: 'new', date, minutes: 120 }] }),
  (profile) => ({ ...profile, rules: profile.rules.slice(1) }),
];

test('taking over the months of the previous calculation never changes a result', () => {
  checkProperty(
    [scenarioArbitrary, dateArbitrary, fc.constantFrom(...EDITS)],
    (scenario, date, edit) => {
      const listResults = (payroll) => [
        MONTHS.map(payroll.getLedgerMonth),
        MONTHS.map(payroll.getStatement),
      ];
      const previous = buildPayroll(scenario);
      listResults(previous);
      const profile = edit(previous.profile, date);

      expect(listResults(createPayroll(profile, previous))).toEqual(
        listResults(createPayroll(profile)),
      );
    },
    120,
  );
});

const CHANGE_DATE = '2026-10-15';

/** Each what-if, with the same change made to the stored data. */
const REAL_CHANGES = [
  [
    { type: 'swappedShift', shiftTypeId: 'N' },
    (profile) => setWorkedShifts(profile, CHANGE_DATE, [createShift(profile.shiftTypes[2])]),
  ],
  [
    { type: 'taxClass', taxClass: 3 },
    (profile) => ({
      ...profile,
      taxTerms: [
        ...profile.taxTerms,
        { ...profile.taxTerms[0], validFrom: CHANGE_DATE, taxClass: 3 },
      ],
    }),
  ],
  [
    { type: 'raise', wageCents: 9000 },
    (profile) => ({
      ...profile,
      payRates: [
        ...profile.payRates,
        { ...profile.payRates[0], validFrom: CHANGE_DATE, amountCents: 9000 },
      ],
    }),
  ],
  [
    { type: 'weeklyHours', weeklyTargetHours: 32 },
    (profile) =>
      saveContractTerms(profile, {
        ...profile.contractTerms[0],
        validFrom: CHANGE_DATE,
        weeklyTargetHours: 32,
      }),
  ],
  [
    { type: 'companyPension', pensionCents: 10000 },
    (profile) => ({
      ...profile,
      rules: [
        ...profile.rules,
        {
          id: 'new',
          name: 'New',
          kind: 'companyPension',
          amountCents: 10000,
          validFrom: CHANGE_DATE,
        },
      ],
    }),
  ],
];

test.each(REAL_CHANGES)('the what-if %j equals really making that change', (change, makeChange) => {
  checkProperty(
    [scenarioArbitrary],
    (scenario) => {
      const sumPay = (profile) =>
        sumPayTotals(listMonths('2026-09', '2027-09').map(createPayroll(profile).getStatement));
      const profile = buildProfile(scenario);

      const { outcome } = calculateWhatIf(createPayroll(profile), { ...change, date: CHANGE_DATE });

      expect(outcome.difference).toEqual(
        subtractPayTotals(sumPay(makeChange(profile)), sumPay(profile)),
      );
    },
    25,
  );
});
