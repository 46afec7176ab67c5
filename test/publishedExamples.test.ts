import { VBL_RATES } from '@/domain/presets/publicSectorPreset';

import { buildPayroll, NIGHT_RULE } from './buildProfile';

/** The sources are listed in `fixtures/README.md`. The DATEV slip is a scenario. */

function calculateNightLine(salaryCents) {
  return buildPayroll({
    profile: { weeklyTargetHours: 38, roundsHourlyAllowance: true },
    payRates: [{ type: 'monthly', amountCents: salaryCents }],
    shiftTypes: { E: { start: '20:00', end: '00:00' } },
    rules: [{ ...NIGHT_RULE, window: { from: '20:00', to: '06:00' } }],
    rotation: { pattern: 'E', startDate: '2026-02-02', endDate: '2026-02-06' },
  })
    .getStatement('2026-02')
    .payLines.find(({ kind }) => kind === 'night');
}

function calculateContributionCents(amountCents, profile) {
  const { contributionLines } = buildPayroll({
    profile,
    payRates: [{ type: 'monthly', amountCents }],
  }).getStatement('2025-06');
  return Object.fromEntries(contributionLines.map((line) => [line.kind, line.amountCents]));
}

test('circular RS 2006/02: 20 night hours on a salary of 4,350 € are contribution-free up to 125.00 €', () => {
  expect(calculateNightLine(435000)).toMatchObject({
    baseWageCents: 2632,
    formula: { hourlyMicroEuros: 6_580_000 },
    contributionFreeCents: 12500,
  });
});

test('Haufe: on a salary of 4,300 €, 130.00 € are tax-free and 5.00 € of them contributory', () => {
  expect(calculateNightLine(430000)).toMatchObject({
    taxFreeCents: 13000,
    contributionFreeCents: 12500,
  });
});

test('GETTSIM: a childless Midijob of 950 € in 2025', () => {
  expect(calculateContributionCents(95000, { healthExtraPercent: 2.5 })).toEqual({
    health: 4666,
    care: 1472,
    pension: 5075,
    unemployment: 709,
  });
});

test.each([
  [10000, 1755],
  [15000, 1005],
  [40000, 1440],
])('GETTSIM: a Minijob of %i cents in 2025 pays %i cents of pension', (payCents, pension) => {
  expect(calculateContributionCents(payCents, {})).toEqual({ pension });
});

test('informationsportal.de: 2,050 € of a bonus of 6,000 € in April 2025 are contributory for health', () => {
  const { contributionLines } = buildPayroll({
    payRates: [{ type: 'monthly', amountCents: 500000 }],
    rules: [{ name: 'Bonus', kind: 'oneTimeBonus', amountCents: 600000, months: [4] }],
  }).getStatement('2025-04');

  const healthLine = contributionLines.find(
    ({ kind, isOneTime }) => kind === 'health' && isOneTime,
  );
  expect(healthLine.formula.shares[0].baseCents).toBe(205000);
});

test('a VBL East slip with a gross of 4,721.50 €', () => {
  const statement = buildPayroll({
    payRates: [{ type: 'monthly', amountCents: 472150 }],
    rules: [{ name: 'VBL', kind: 'publicSectorPension', ...VBL_RATES.vblEast }],
  }).getStatement('2025-03');

  expect(statement).toMatchObject({
    afterNetLines: [{ amountCents: -20066 }],
    taxableGrossCents: 452084,
    contributoryGrossCents: 455759,
  });
});
