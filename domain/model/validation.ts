import type { z } from 'zod';

import type { IsoDate } from './dates';

/** Why a value was refused. Schemas use these as their messages; `locales/` has a text for each. */
export const ERROR_CODES = [
  'required',
  'invalid',
  'notNumber',
  'ambiguousNumber',
  'ambiguousDuration',
  'tooManyDecimals',
  'notInteger',
  'notTime',
  'notDuration',
  'notDate',
  'notMonthDay',
  'negative',
  'zero',
  'amountTooLarge',
  'hourlyRateTooLarge',
  'percentTooLarge',
  'ratePercentTooLarge',
  'durationTooLong',
  'countTooLarge',
  'weeklyHoursOutOfRange',
  'monthlyHoursOutOfRange',
  'factorOutOfRange',
  'notHalfStep',
  'textTooLong',
  'codeTooLong',
  'dateOutOfRange',
  'birthDateOutOfRange',
  'endBeforeStart',
  'duplicateDate',
  'duplicateId',
  'emptySelection',
  'equalTimes',
  'not24Hours',
  'breakOutsideShift',
  'breakOverlap',
  'breakFillsShift',
  'shiftOverlap',
  'shiftRequired',
  'shiftNotAllowed',
  'tooManyShifts',
  'unknownShiftType',
  'payTypeChangeInMonth',
  'salaryNeedsWeeklyHours',
  'percentOrAmount',
  'noDaySelected',
  'minimumExceedsWindow',
  'windowEndsBeforeMidnight',
  'windowMissesShifts',
  'monthsOutsideValidity',
  'employerShareExceedsSaving',
  'ruleNeedsShiftType',
  'payoutExceedsBalance',
  'noWorkedDay',
  'noPayRate',
  'noAbsenceDay',
  'patternTooLong',
  'rangeTooLong',
  'profileTooLarge',
] as const;

export type ErrorCode = (typeof ERROR_CODES)[number];
export type FieldPath = readonly PropertyKey[];

export class ValidationError extends Error {
  readonly code: ErrorCode;
  readonly path: FieldPath;

  constructor(code: ErrorCode, path: FieldPath = []) {
    super(`Validation failed with code "${code}" at path "${path.join('.')}"`);
    this.name = 'ValidationError';
    this.code = code;
    this.path = path;
  }

  /** The day that the error is about, when its path leads through a profile's `days`. */
  get date(): IsoDate | undefined {
    const daysIndex = this.path.indexOf('days');
    return daysIndex < 0 ? undefined : this.path[daysIndex + 1]?.toString();
  }
}

/** Maps a schema message to its code. Zod's own messages describe a wrong structure: `invalid`. */
export function toErrorCode(message: string | undefined): ErrorCode {
  return ERROR_CODES.find((code) => code === message) ?? 'invalid';
}

export function addIssue(context: z.RefinementCtx, code: ErrorCode, path: FieldPath): void {
  context.addIssue({ code: 'custom', message: code, path: [...path] });
}

/** Parses `value`, or throws a `ValidationError` for its first issue. */
export function parseOrThrow<Output>(
  schema: z.ZodType<Output>,
  value: unknown,
  parentPath: FieldPath = [],
): Output {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  const message = issue?.code === 'invalid_key' ? issue.issues[0]?.message : issue?.message;
  throw new ValidationError(toErrorCode(message), [...parentPath, ...(issue?.path ?? [])]);
}
