/** Rules that pay or deduct once in a month. */
import { z } from 'zod';

import { centsSchema, monthNumbersSchema, percentSchema, ratePercentSchema } from '../fields';
import { weeklyHoursSchema } from '../terms';
import { addIssue } from '../validation';
import { checkPercentOrAmount, ruleBaseSchema } from './ruleBase';

export const BONUS_KINDS = ['holidayBonus', 'christmasBonus', 'oneTimeBonus'] as const;
export const MONTHLY_RULE_KINDS = [
  'monthlyAllowance',
  ...BONUS_KINDS,
  'commission',
  'companyPension',
  'publicSectorPension',
  'assetBuilding',
  'parking',
] as const;

/** The employer's statutory share of a salary conversion (BetrAVG § 1a(1a)). */
export const DEFAULT_EMPLOYER_PERCENT = 15;

const monthlyAllowanceRuleSchema = ruleBaseSchema.safeExtend({
  kind: z.literal('monthlyAllowance'),
  amountCents: centsSchema,
  taxExempt: z.boolean().optional(),
  /** The weekly hours for which `amountCents` is meant. Fewer hours earn their share of it. */
  fullTimeHours: weeklyHoursSchema.min(1, 'weeklyHoursOutOfRange').optional(),
  /** Reduces the amount by calendar day, as a salary is. */
  isProrated: z.boolean().optional(),
});

const commissionRuleSchema = ruleBaseSchema.safeExtend({
  kind: z.literal('commission'),
  percent: percentSchema,
  isOneTime: z.boolean().optional(),
});

const bonusRuleSchema = ruleBaseSchema
  .safeExtend({
    kind: z.enum(BONUS_KINDS),
    amountCents: centsSchema.optional(),
    percent: percentSchema.optional(),
    /** `perDay` pays `amountCents` for each vacation day. */
    unit: z.literal('perDay').optional(),
    referenceMonths: monthNumbersSchema.optional(),
    /** Pays a twelfth for each month of the year in which the employment exists. */
    isProrated: z.boolean().optional(),
  })
  .superRefine(checkPercentOrAmount)
  .superRefine((rule, context) => {
    if (rule.unit === 'perDay' && rule.amountCents === undefined) {
      addIssue(context, 'required', ['amountCents']);
    }
    if (rule.unit !== 'perDay' && !rule.months) addIssue(context, 'emptySelection', ['months']);
  });
export type BonusRule = z.infer<typeof bonusRuleSchema>;

const parkingRuleSchema = ruleBaseSchema.safeExtend({
  kind: z.literal('parking'),
  amountCents: centsSchema,
});

const assetBuildingRuleSchema = ruleBaseSchema
  .safeExtend({
    kind: z.literal('assetBuilding'),
    /** The whole saving, including `employerCents`. */
    amountCents: centsSchema,
    employerCents: centsSchema.optional(),
  })
  .superRefine(({ amountCents, employerCents = 0 }, context) => {
    if (employerCents > amountCents)
      addIssue(context, 'employerShareExceedsSaving', ['employerCents']);
  });

const companyPensionRuleSchema = ruleBaseSchema.safeExtend({
  kind: z.literal('companyPension'),
  amountCents: centsSchema,
  /** Undefined means `DEFAULT_EMPLOYER_PERCENT`. */
  employerPercent: percentSchema.optional(),
});
export type CompanyPensionRule = z.infer<typeof companyPensionRuleSchema>;

const publicSectorPensionRuleSchema = ruleBaseSchema.safeExtend({
  kind: z.literal('publicSectorPension'),
  employeeLevyPercent: ratePercentSchema,
  employerLevyPercent: ratePercentSchema,
  employeeFundedPercent: ratePercentSchema,
  employerFundedPercent: ratePercentSchema,
  flatTaxCapCents: centsSchema,
});
export type PublicSectorPensionRule = z.infer<typeof publicSectorPensionRuleSchema>;

export const monthlyRuleSchema = z.discriminatedUnion('kind', [
  monthlyAllowanceRuleSchema,
  commissionRuleSchema,
  bonusRuleSchema,
  parkingRuleSchema,
  assetBuildingRuleSchema,
  companyPensionRuleSchema,
  publicSectorPensionRuleSchema,
]);
export type MonthlyRule = z.infer<typeof monthlyRuleSchema>;
