import { SPECIAL_HOLIDAYS, STATUTORY_NIGHT } from '../earnings/exemptionLimit';
import { INSURANCE_WEEKS_PER_MONTH } from '../insurance/employmentType';
import { toHundredths } from '../model/arithmetic';
import { MOVABLE_FEASTS } from '../model/rules/shiftRules';
import { createHourWindow, type Preset, type PresetRule } from './preset';
import type { PresetAnswers } from './presetAnswers';
import { buildPublicSectorPreset } from './publicSectorPreset';

type Answers<Id> = Extract<PresetAnswers, { presetId: Id }>;

const NIGHT = { nameKey: 'night', kind: 'night', taxExempt: true } satisfies PresetRule;
const CORE_NIGHT = {
  ...NIGHT,
  nameKey: 'coreNight',
  window: createHourWindow(0, 4),
} satisfies PresetRule;
const SUNDAY = {
  nameKey: 'sunday',
  kind: 'sunday',
  weekdays: [7],
  taxExempt: true,
} satisfies PresetRule;
const HOLIDAY = {
  nameKey: 'holiday',
  kind: 'holiday',
  onHoliday: true,
  taxExempt: true,
} satisfies PresetRule;
const FIXED_DATES = { kind: 'holiday', taxExempt: true } as const;

function buildTaxFreeMaximumPreset(): Preset {
  const fromTwoPm = createHourWindow(14, 0);
  const dayRules = [
    { ...SUNDAY, percent: 50 },
    { ...HOLIDAY, percent: 125, dates: [...MOVABLE_FEASTS] },
    { ...FIXED_DATES, nameKey: 'specialHoliday', percent: 150, dates: SPECIAL_HOLIDAYS },
    { ...FIXED_DATES, nameKey: 'christmasEve', percent: 150, dates: ['12-24'], window: fromTwoPm },
    { ...FIXED_DATES, nameKey: 'newYearsEve', percent: 125, dates: ['12-31'], window: fromTwoPm },
  ] satisfies PresetRule[];
  return {
    rules: [
      { ...NIGHT, percent: 25, window: STATUTORY_NIGHT, stacking: 'additive' },
      { ...CORE_NIGHT, percent: 15, stacking: 'additive', requiresStartBeforeMidnight: true },
      ...dayRules.map((rule) => ({ ...rule, extendsUntil4Am: true })),
    ],
  };
}

function buildChemicalPreset({ weeklyTargetHours, shiftSystem }: Answers<'chemical'>): Preset {
  const dayStartTime = 6 * 60;
  const rules: PresetRule[] = [
    { ...NIGHT, percent: 20, window: createHourWindow(22, 6), stacking: 'additive' },
    { ...SUNDAY, percent: 60, dayStartTime },
    { ...HOLIDAY, percent: 150, dates: [...MOVABLE_FEASTS], dayStartTime },
    {
      ...FIXED_DATES,
      nameKey: 'christmasEve',
      percent: 100,
      dates: ['12-24'],
      window: createHourWindow(13, 0),
    },
    { nameKey: 'overtime', kind: 'overtime', percent: 25 },
  ];
  if (shiftSystem !== 'none') {
    rules.push({
      nameKey: 'shiftWork',
      kind: 'shiftAllowance',
      percent: shiftSystem === 'continuous' ? 10 : 6,
      stacking: 'additive',
    });
  }
  return {
    rules,
    terms: { weeklyTargetHours, overtimePeriod: 'payout', vacationCreditMethod: 'planned' },
  };
}

function buildTemporaryWorkPreset({
  weeklyTargetHours,
  hourlyWageCents,
}: Answers<'temporaryWork'>): Preset {
  const monthlyHours = toHundredths(weeklyTargetHours * INSURANCE_WEEKS_PER_MONTH) / 100;
  return {
    rules: [
      { ...NIGHT, percent: 25, window: createHourWindow(23, 6) },
      { ...SUNDAY, percent: 50 },
      { ...HOLIDAY, percent: 100 },
      {
        ...FIXED_DATES,
        nameKey: 'bothEves',
        percent: 100,
        dates: ['12-24', '12-31'],
        window: createHourWindow(14, 0),
      },
      // Due above 115 % of the monthly hours.
      {
        nameKey: 'overtime',
        kind: 'overtime',
        percent: 25,
        thresholdMinutes: Math.round(monthlyHours * 60 * 0.15),
      },
    ],
    terms: { weeklyTargetHours, hourlyPayBasis: 'fixed' },
    payRate: { type: 'hourly', amountCents: hourlyWageCents, monthlyHours },
  };
}

function buildMetalPreset({ weeklyTargetHours }: Answers<'metal'>): Preset {
  return {
    rules: [
      { ...NIGHT, percent: 25, window: createHourWindow(20, 6) },
      { ...CORE_NIGHT, percent: 35 },
      { ...SUNDAY, percent: 50 },
      { ...HOLIDAY, percent: 100 },
      { nameKey: 'overtime', kind: 'overtime', percent: 25 },
    ],
    terms: { weeklyTargetHours },
  };
}

/** Night work is more than two hours of night time (ArbZG §§ 2, 6(5)); case law sets 25 %. */
function buildNoAgreementPreset({ isBakery }: Answers<'noAgreement'>): Preset {
  const window = isBakery ? createHourWindow(22, 5) : createHourWindow(23, 6);
  return { rules: [{ ...NIGHT, percent: 25, window, minimumMinutes: 121 }] };
}

export function buildPreset(answers: PresetAnswers): Preset {
  switch (answers.presetId) {
    case 'publicSector':
      return buildPublicSectorPreset(answers);
    case 'chemical':
      return buildChemicalPreset(answers);
    case 'temporaryWork':
      return buildTemporaryWorkPreset(answers);
    case 'metal':
      return buildMetalPreset(answers);
    case 'taxFreeMaximum':
      return buildTaxFreeMaximumPreset();
    case 'noAgreement':
      return buildNoAgreementPreset(answers);
  }
}
