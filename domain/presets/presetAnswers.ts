/** The few things that each preset asks. */
import { z } from 'zod';

import { centsSchema, hourlyCentsSchema } from '../model/fields';
import { type ContractTerms, type PayRate, weeklyHoursSchema } from '../model/terms';

export const PRESET_IDS = [
  'publicSector',
  'chemical',
  'temporaryWork',
  'metal',
  'taxFreeMaximum',
  'noAgreement',
] as const;
export const PUBLIC_AGREEMENTS = ['tvoed', 'tvl'] as const;
export const PUBLIC_SECTORS = ['hospital', 'care', 'other'] as const;
export const PAY_GROUPS = ['upTo8', 'group9ab', 'from9c'] as const;
export const PUBLIC_SHIFT_SYSTEMS = ['rotating', 'shifts', 'none'] as const;
export const PUBLIC_PENSIONS = ['none', 'vblWest', 'vblEast'] as const;
export const CHEMICAL_SHIFT_SYSTEMS = ['continuous', 'partlyContinuous', 'none'] as const;

export type PresetId = (typeof PRESET_IDS)[number];

const fixedHoursSchema = weeklyHoursSchema.min(1, 'weeklyHoursOutOfRange');

const publicSectorAnswersSchema = z.object({
  presetId: z.literal('publicSector'),
  agreement: z.enum(PUBLIC_AGREEMENTS),
  sector: z.enum(PUBLIC_SECTORS),
  payGroup: z.enum(PAY_GROUPS),
  weeklyTargetHours: fixedHoursSchema,
  /** Undefined means the sector's usual full time. */
  fullTimeHours: fixedHoursSchema.optional(),
  salaryCents: centsSchema.min(1, 'zero'),
  /** The full-time salary of step 3 in the user's pay group. */
  step3SalaryCents: centsSchema.min(1, 'zero'),
  shiftSystem: z.enum(PUBLIC_SHIFT_SYSTEMS),
  hasHolidayTimeOff: z.boolean(),
  pension: z.enum(PUBLIC_PENSIONS),
});
export type PublicSectorAnswers = z.infer<typeof publicSectorAnswersSchema>;

export const presetAnswersSchema = z.discriminatedUnion('presetId', [
  publicSectorAnswersSchema,
  z.object({
    presetId: z.literal('chemical'),
    weeklyTargetHours: fixedHoursSchema,
    shiftSystem: z.enum(CHEMICAL_SHIFT_SYSTEMS),
  }),
  z.object({
    presetId: z.literal('temporaryWork'),
    weeklyTargetHours: fixedHoursSchema,
    hourlyWageCents: hourlyCentsSchema.min(1, 'zero'),
  }),
  z.object({ presetId: z.literal('metal'), weeklyTargetHours: fixedHoursSchema }),
  z.object({ presetId: z.literal('taxFreeMaximum') }),
  z.object({ presetId: z.literal('noAgreement'), isBakery: z.boolean() }),
]);
export type PresetAnswers = z.infer<typeof presetAnswersSchema>;

/** Proposes answers from the profile. Hours above the agreement's full time are lowered to it. */
export function suggestPresetAnswers(
  presetId: PresetId,
  terms: ContractTerms,
  payRate: PayRate | undefined,
): Partial<PresetAnswers> {
  const suggestHours = (fullTimeHours: number) =>
    Math.min(terms.weeklyTargetHours || fullTimeHours, fullTimeHours);
  const findAmountCents = (type: PayRate['type']) =>
    payRate?.type === type ? payRate.amountCents : undefined;
  switch (presetId) {
    case 'publicSector':
      return {
        presetId,
        agreement: 'tvoed',
        sector: 'hospital',
        payGroup: 'upTo8',
        weeklyTargetHours: terms.weeklyTargetHours === 39 ? 39 : suggestHours(38.5),
        salaryCents: findAmountCents('monthly'),
        shiftSystem: 'rotating',
        hasHolidayTimeOff: true,
        pension: 'none',
      };
    case 'chemical':
      return { presetId, weeklyTargetHours: suggestHours(37.5), shiftSystem: 'continuous' };
    case 'temporaryWork':
      return {
        presetId,
        weeklyTargetHours: suggestHours(35),
        hourlyWageCents: findAmountCents('hourly'),
      };
    case 'metal':
      return { presetId, weeklyTargetHours: suggestHours(35) };
    case 'taxFreeMaximum':
      return { presetId };
    case 'noAgreement':
      return { presetId, isBakery: false };
  }
}
