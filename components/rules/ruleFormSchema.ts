import { z } from 'zod';

import { monthDaySchema } from '@/domain/model/fields';
import { ruleSchema } from '@/domain/model/rules/rule';

/** A day that is typed into `otherDate` but not yet added counts as one of the rule's `dates`. */
export const ruleFormSchema = z
  .looseObject({ otherDate: monthDaySchema.optional(), dates: z.array(z.string()).optional() })
  .transform(({ otherDate, ...rule }): unknown =>
    otherDate ? { ...rule, dates: [...new Set([...(rule.dates ?? []), otherDate])] } : rule,
  )
  .pipe(ruleSchema);
