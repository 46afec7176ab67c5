/**
 * Forms hold domain values and validate with the domain's own schemas. Two kinds of value exist only
 * inside a form: null for an emptied field, and `UnparsedText` for text that is no value yet.
 */
import { toNestErrors } from '@hookform/resolvers';
import { useDeferredValue, useMemo, useState } from 'react';
import {
  type DefaultValues,
  type FieldError,
  type FieldValues,
  useForm,
  type UseFormReturn,
  useWatch,
} from 'react-hook-form';
import type { z } from 'zod';

import type { ErrorCode } from '@/domain/model/validation';

export interface UnparsedText {
  text: string;
  errorCode: ErrorCode;
}

export function isUnparsedText(value: unknown): value is UnparsedText {
  return typeof value === 'object' && value !== null && 'errorCode' in value;
}

function getFallbackErrorCode({ input }: { input?: unknown }): ErrorCode {
  if (isUnparsedText(input)) return input.errorCode;
  return input === undefined ? 'required' : 'invalid';
}

/** Drops the emptied fields. The text also tells reliably whether any value has changed. */
function serializeFormValues(formValues: unknown): string {
  return JSON.stringify(formValues, (_key, value: unknown) => value ?? undefined);
}

function parseFormValues<Values>(schema: z.ZodType<Values>, serializedValues: string) {
  return schema.safeParse(JSON.parse(serializedValues), { error: getFallbackErrorCode });
}

/** A form without a save button validates `onChange`. */
export function useSchemaForm<Values extends FieldValues>(
  schema: z.ZodType<Values>,
  defaultValues: DefaultValues<NoInfer<Values>>,
  mode: 'onSubmit' | 'onChange' = 'onSubmit',
): UseFormReturn<Values> {
  return useForm<Values>({
    defaultValues,
    mode,
    resolver: (formValues, _context, options) => {
      const result = parseFormValues(schema, serializeFormValues(formValues));
      if (result.success) return { values: result.data, errors: {} };
      const errors: Record<string, FieldError> = {};
      for (const { path, code, message } of result.error.issues)
        errors[path.join('.') || 'form'] ??= { type: code, message };
      return { values: {}, errors: toNestErrors(errors, options) };
    },
  });
}

/** Returns the form's current values while they are valid, for live previews. */
export function useValidValues<Values>(schema: z.ZodType<Values>): Values | undefined {
  // A preview is recalculated after the keystroke has been drawn.
  const serializedValues = useDeferredValue(serializeFormValues(useWatch()));
  return useMemo(() => parseFormValues(schema, serializedValues).data, [schema, serializedValues]);
}

/** Like `useValidValues`, but keeps the last valid values while a field is half typed. */
export function useLastValidValues<Values>(schema: z.ZodType<Values>): Values | undefined {
  const values = useValidValues(schema);
  const [lastValues, setLastValues] = useState(values);
  if (values && values !== lastValues) setLastValues(values);
  return values ?? lastValues;
}
