/** The dated parts of a profile: contract terms, tax and insurance data, and pay rates. */
import { z } from 'zod';

import {
  centsSchema,
  createHalfStepSchema,
  dateSchema,
  hasAtMostDecimals,
  hourlyCentsSchema,
  MAX_HOURLY_CENTS,
  minutesSchema,
  ratePercentSchema,
  vacationDayCountSchema,
  weekdaysSchema,
} from './fields';
import { addIssue } from './validation';

// prettier-ignore
export const STATES = [
  'BW', 'BY', 'BE', 'BB', 'HB', 'HH', 'HE', 'MV', 'NI', 'NW', 'RP', 'SL', 'SN', 'ST', 'SH', 'TH',
] as const;
export const TAX_CLASSES = [1, 2, 3, 4, 5, 6] as const;
export const EMPLOYMENT_KINDS = [
  'employee',
  'civilServant',
  'minijob',
  'trainee',
  'workingStudent',
] as const;
export const EMPLOYMENT_TYPE_SETTINGS = ['automatic', 'regular', 'midijob', 'minijob'] as const;
export const HOURLY_PAY_BASES = ['worked', 'fixed'] as const;
export const VACATION_CREDIT_METHODS = ['dailyTarget', 'planned'] as const;
export const OVERTIME_PERIODS = ['month', 'week', 'day', 'payout'] as const;
export const ABSENCE_ALLOWANCE_METHODS = ['average', 'planned', 'none'] as const;
export const ALLOWANCE_DELAYS = [0, 1, 2] as const;
export const PAY_TYPES = ['hourly', 'monthly'] as const;

export type State = (typeof STATES)[number];
export type TaxClass = (typeof TAX_CLASSES)[number];
export type EmploymentKind = (typeof EMPLOYMENT_KINDS)[number];
export type EmploymentType = Exclude<(typeof EMPLOYMENT_TYPE_SETTINGS)[number], 'automatic'>;

/** 0 means no fixed hours. */
export const weeklyHoursSchema = z
  .number()
  .refine((hours) => hours === 0 || (hours >= 1 && hours <= 84), 'weeklyHoursOutOfRange');

export const contractTermsSchema = z.strictObject({
  validFrom: dateSchema.optional(),
  /** The state of the workplace. */
  state: z.enum(STATES),
  weeklyTargetHours: weeklyHoursSchema,
  workdays: weekdaysSchema.min(1, 'emptySelection'),
  vacationDaysPerYear: vacationDayCountSchema,
  hourlyPayBasis: z.enum(HOURLY_PAY_BASES),
  /** Undefined until the user has chosen; `dailyTarget` applies until then. */
  vacationCreditMethod: z.enum(VACATION_CREDIT_METHODS).optional(),
  timeAccountCapMinutes: minutesSchema.optional(),
  overtimePeriod: z.enum(OVERTIME_PERIODS),
  roundsHourlyAllowance: z.boolean(),
  allowanceDelayMonths: z.literal(ALLOWANCE_DELAYS),
  vacationAllowanceMethod: z.enum(ABSENCE_ALLOWANCE_METHODS),
  sickAllowanceMethod: z.enum(ABSENCE_ALLOWANCE_METHODS),
});
export type ContractTerms = z.infer<typeof contractTermsSchema>;

export const taxTermsSchema = z.strictObject({
  validFrom: dateSchema.optional(),
  employmentKind: z.enum(EMPLOYMENT_KINDS),
  employmentType: z.enum(EMPLOYMENT_TYPE_SETTINGS),
  taxClass: z.literal(TAX_CLASSES),
  /** Applies in class 4 only (EStG § 39f). */
  factor: z
    .number()
    .refine(
      (factor) => factor > 0 && factor <= 1 && hasAtMostDecimals(factor, 3),
      'factorOutOfRange',
    ),
  hasChurchTax: z.boolean(),
  childAllowanceCount: createHalfStepSchema(20),
  /** Per month. */
  taxAllowanceCents: centsSchema,
  isParent: z.boolean(),
  childrenUnder25Count: z.int().min(0, 'negative').max(20, 'countTooLarge'),
  healthExtraPercent: ratePercentSchema,
  hasHealthInsurance: z.boolean(),
  hasPensionInsurance: z.boolean(),
  hasUnemploymentInsurance: z.boolean(),
  privatePremiumCents: centsSchema,
  privateSubsidyCents: centsSchema,
});
export type TaxTerms = z.infer<typeof taxTermsSchema>;

export const payRateSchema = z
  .strictObject({
    validFrom: dateSchema.optional(),
    type: z.enum(PAY_TYPES),
    amountCents: centsSchema,
    monthlyHours: z
      .number()
      .min(1, 'monthlyHoursOutOfRange')
      .max(400, 'monthlyHoursOutOfRange')
      .optional(),
    allowanceBaseCents: hourlyCentsSchema.optional(),
  })
  .superRefine((payRate, context) => {
    if (payRate.type === 'hourly' && payRate.amountCents > MAX_HOURLY_CENTS) {
      addIssue(context, 'hourlyRateTooLarge', ['amountCents']);
    }
  });
export type PayRate = z.infer<typeof payRateSchema>;

/** The ways of calculating that a collective agreement can change. */
export const DEFAULT_PAY_METHODS = {
  hourlyPayBasis: 'worked',
  overtimePeriod: 'month',
  roundsHourlyAllowance: false,
  allowanceDelayMonths: 0,
  vacationAllowanceMethod: 'average',
  sickAllowanceMethod: 'planned',
} satisfies Partial<ContractTerms>;

export const DEFAULT_CONTRACT_TERMS: ContractTerms = {
  state: 'NW',
  weeklyTargetHours: 40,
  workdays: [1, 2, 3, 4, 5],
  vacationDaysPerYear: 30,
  ...DEFAULT_PAY_METHODS,
};

/** Returns the settings that a kind of employment implies. The user can change each afterwards. */
export function getEmploymentDefaults(employmentKind: EmploymentKind) {
  const isFullyInsured = employmentKind === 'employee' || employmentKind === 'trainee';
  return {
    employmentKind,
    employmentType: employmentKind === 'minijob' ? 'minijob' : 'automatic',
    hasHealthInsurance: isFullyInsured,
    hasPensionInsurance: employmentKind !== 'civilServant',
    hasUnemploymentInsurance: isFullyInsured,
  } satisfies Partial<TaxTerms>;
}

export const DEFAULT_TAX_TERMS: TaxTerms = {
  ...getEmploymentDefaults('employee'),
  taxClass: 1,
  factor: 1,
  hasChurchTax: false,
  childAllowanceCount: 0,
  taxAllowanceCents: 0,
  isParent: false,
  childrenUnder25Count: 0,
  healthExtraPercent: 2.9,
  privatePremiumCents: 0,
  privateSubsidyCents: 0,
};
