/** TVöD and TV-L. */
import { divideByHours } from '../earnings/rates';
import { toHundredths } from '../model/arithmetic';
import { createHourWindow, type Preset, type PresetRule } from './preset';
import type { PublicSectorAnswers } from './presetAnswers';

/** TVöD § 24(3). */
const WEEKS_PER_MONTH = 4.348;

export const VBL_RATES = {
  vblWest: {
    employeeLevyPercent: 1.81,
    employerLevyPercent: 5.49,
    employeeFundedPercent: 0,
    employerFundedPercent: 0,
    flatTaxCapCents: 9203,
  },
  vblEast: {
    employeeLevyPercent: 0,
    employerLevyPercent: 1.06,
    employeeFundedPercent: 4.25,
    employerFundedPercent: 2,
    flatTaxCapCents: 8948,
  },
};

export function getUsualFullTimeHours(sector: PublicSectorAnswers['sector']): number {
  return sector === 'hospital' ? 38.5 : 39;
}

function toMonthlyHours(weeklyHours: number): number {
  return toHundredths(weeklyHours * WEEKS_PER_MONTH) / 100;
}

function listTimeRules(
  { sector, payGroup, hasHolidayTimeOff }: PublicSectorAnswers,
  isFullTime: boolean,
): PresetRule[] {
  const rules: PresetRule[] = [
    {
      nameKey: 'night',
      kind: 'night',
      percent: 20,
      window: createHourWindow(21, 6),
      stacking: 'additive',
      taxExempt: true,
    },
    { nameKey: 'sunday', kind: 'sunday', percent: 25, weekdays: [7], taxExempt: true },
    {
      nameKey: 'holiday',
      kind: 'holiday',
      percent: hasHolidayTimeOff ? 35 : 135,
      onHoliday: true,
      taxExempt: true,
    },
    {
      nameKey: 'bothEves',
      kind: 'holiday',
      percent: 35,
      dates: ['12-24', '12-31'],
      window: createHourWindow(6, 0),
      taxExempt: true,
    },
  ];
  if (sector !== 'other') {
    rules.push({
      nameKey: 'saturday',
      kind: 'shiftAllowance',
      percent: 20,
      weekdays: [6],
      window: createHourWindow(13, 21),
    });
  }
  if (isFullTime)
    rules.push({ nameKey: 'overtime', kind: 'overtime', percent: payGroup === 'from9c' ? 15 : 30 });
  return rules;
}

function listTvoedMonthlyRules(
  { sector, payGroup, shiftSystem }: PublicSectorAnswers,
  fullTimeHours: number,
): PresetRule[] {
  const isCare = sector !== 'other';
  const createAllowance = (nameKey: PresetRule['nameKey'], fullTimeCents: number): PresetRule => ({
    nameKey,
    kind: 'monthlyAllowance',
    amountCents: fullTimeCents,
    fullTimeHours,
    isProrated: true,
    validFrom: '2025-07-01',
  });
  const rules: PresetRule[] = [];
  if (shiftSystem === 'rotating')
    rules.push(createAllowance('rotatingShifts', isCare ? 25_000 : 20_000));
  if (shiftSystem === 'shifts') rules.push(createAllowance('shiftWork', 10_000));
  rules.push({
    nameKey: 'annualBonus',
    kind: 'christmasBonus',
    percent: isCare && payGroup === 'upTo8' ? 90 : 85,
    months: [11],
    referenceMonths: [7, 8, 9],
    isProrated: true,
    validFrom: '2026-01-01',
  });
  return rules;
}

export function buildPublicSectorPreset(answers: PublicSectorAnswers): Preset {
  const {
    weeklyTargetHours,
    fullTimeHours = getUsualFullTimeHours(answers.sector),
    pension,
  } = answers;

  const rules = listTimeRules(answers, weeklyTargetHours >= fullTimeHours);
  if (answers.agreement === 'tvoed') rules.push(...listTvoedMonthlyRules(answers, fullTimeHours));
  if (pension !== 'none')
    rules.push({ nameKey: 'vbl', kind: 'publicSectorPension', ...VBL_RATES[pension] });
  return {
    rules,
    terms: {
      weeklyTargetHours,
      overtimePeriod: 'payout',
      roundsHourlyAllowance: true,
      allowanceDelayMonths: 2,
      sickAllowanceMethod: 'average',
    },
    payRate: {
      type: 'monthly',
      amountCents: answers.salaryCents,
      monthlyHours: toMonthlyHours(weeklyTargetHours),
      allowanceBaseCents: divideByHours(answers.step3SalaryCents, toMonthlyHours(fullTimeHours)),
    },
  };
}
