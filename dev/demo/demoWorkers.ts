import type { Rule } from '@/domain/model/rules/rule';
import {
  type ContractTerms,
  getEmploymentDefaults,
  type PayRate,
  type TaxTerms,
} from '@/domain/model/terms';
import { createHourWindow } from '@/domain/presets/preset';
import type { PresetAnswers } from '@/domain/presets/presetAnswers';

/** An invented worker. The amounts are plausible, not taken from a pay table. */
export interface DemoWorker {
  name: string;
  terms: Partial<ContractTerms>;
  tax?: Partial<TaxTerms>;
  payRate?: PayRate;
  preset?: PresetAnswers;
  rules: Rule[];
  has12HourShifts?: boolean;
  /** One character a day: the index of a shift type, or `-` for a day off. */
  pattern: string;
}

export const DEMO_WORKERS: DemoWorker[] = [
  {
    name: 'Pflege',
    terms: { state: 'BY' },
    tax: { hasChurchTax: true },
    preset: {
      presetId: 'publicSector',
      agreement: 'tvoed',
      sector: 'hospital',
      payGroup: 'upTo8',
      weeklyTargetHours: 38.5,
      salaryCents: 407_558,
      step3SalaryCents: 375_813,
      shiftSystem: 'rotating',
      hasHolidayTimeOff: true,
      pension: 'vblWest',
    },
    rules: [
      { id: 'care', name: 'Pflegezulage', kind: 'monthlyAllowance', amountCents: 14_182 },
      { id: 'parking', name: 'Parkhaus', kind: 'parking', amountCents: 2500 },
    ],
    pattern: '001122--',
  },
  {
    name: 'Chemie',
    terms: { state: 'RP', timeAccountCapMinutes: 80 * 60 },
    tax: { taxClass: 3, childAllowanceCount: 2, isParent: true, childrenUnder25Count: 2 },
    payRate: { type: 'monthly', amountCents: 432_100 },
    preset: { presetId: 'chemical', weeklyTargetHours: 37.5, shiftSystem: 'continuous' },
    rules: [
      { id: 'bonus', name: 'Jahresleistung', kind: 'christmasBonus', percent: 100, months: [11] },
      {
        id: 'holidayBonus',
        name: 'Urlaubsgeld',
        kind: 'holidayBonus',
        amountCents: 4000,
        unit: 'perDay',
      },
      { id: 'pension', name: 'Pensionsfonds', kind: 'companyPension', amountCents: 15_000 },
    ],
    has12HourShifts: true,
    pattern: '01--',
  },
  {
    name: 'Zeitarbeit',
    terms: { state: 'SN' },
    preset: { presetId: 'temporaryWork', weeklyTargetHours: 35, hourlyWageCents: 1533 },
    rules: [{ id: 'travel', name: 'Fahrgeld', kind: 'travel', amountCents: 456, taxExempt: true }],
    pattern: '00000--11111--22222--',
  },
  {
    name: 'Polizei',
    terms: {
      state: 'NW',
      weeklyTargetHours: 41,
      vacationAllowanceMethod: 'none',
      sickAllowanceMethod: 'none',
    },
    tax: { ...getEmploymentDefaults('civilServant'), privatePremiumCents: 4500 },
    payRate: { type: 'monthly', amountCents: 389_000 },
    rules: [
      {
        id: 'night',
        name: 'DuZ Nacht',
        kind: 'night',
        amountCents: 297,
        window: createHourWindow(20, 6),
        taxExempt: true,
      },
      {
        id: 'sunday',
        name: 'DuZ Sonn- und Feiertag',
        kind: 'sunday',
        amountCents: 631,
        weekdays: [7],
        onHoliday: true,
        taxExempt: true,
      },
      { id: 'police', name: 'Polizeizulage', kind: 'monthlyAllowance', amountCents: 13_056 },
      { id: 'saving', name: 'VL', kind: 'assetBuilding', amountCents: 4000, employerCents: 665 },
    ],
    pattern: '012-',
  },
];
