import { z } from 'zod';

import { createProfile, type Profile, profileSchema } from '@/domain/model/profile';
import { contractTermsSchema, payRateSchema, taxTermsSchema } from '@/domain/model/terms';
import { addIssue, toErrorCode } from '@/domain/model/validation';

/** The first run's answers. The wage can be left for later. */
export const setupSchema = profileSchema
  .pick({ name: true, birthDate: true, employmentStartDate: true })
  .extend({
    ...contractTermsSchema.shape,
    ...taxTermsSchema.shape,
    type: payRateSchema.shape.type,
    amountCents: payRateSchema.shape.amountCents.optional(),
  })
  .superRefine(({ type, amountCents, weeklyTargetHours }, context) => {
    if (amountCents === undefined) return;
    const [issue] = payRateSchema.safeParse({ type, amountCents }).error?.issues ?? [];
    if (issue) addIssue(context, toErrorCode(issue.message), issue.path);
    if (type === 'monthly' && weeklyTargetHours === 0)
      addIssue(context, 'salaryNeedsWeeklyHours', ['type']);
  });
export type SetupValues = z.infer<typeof setupSchema>;

export function createProfileFromSetup(
  values: SetupValues,
  id: string,
  createdAt: string,
): Profile {
  const { name, birthDate, employmentStartDate, type, amountCents } = values;
  return createProfile({
    id,
    name,
    createdAt,
    birthDate,
    employmentStartDate,
    contractTerms: [z.object(contractTermsSchema.shape).parse(values)],
    taxTerms: [z.object(taxTermsSchema.shape).parse(values)],
    payRates: amountCents === undefined ? [] : [{ type, amountCents }],
  });
}
