import { useController, useFormContext, useFormState, useWatch } from 'react-hook-form';

import { toErrorCode } from '@/domain/model/validation';
import type { HelpTopic } from '@/locales/help';
import { useLocale } from '@/locales/LocaleContext';

import { HelpButton } from '../help/HelpButton';

export interface FieldProps {
  /** The value's path in the surrounding form. */
  name: string;
  label: string;
  hint?: string;
  helpTopic?: HelpTopic;
  grows?: boolean;
}

/** Connects a control to the surrounding form. `Value` is the type that the form's schema has at `name`. */
export function useField<Value>({ name, helpTopic, ...frameProps }: FieldProps) {
  const { t } = useLocale();
  const { trigger } = useFormContext();
  const { field, fieldState, formState } = useController({ name });
  const { isSubmitted } = formState;
  return {
    value: (field.value ?? undefined) as Value | undefined,
    setValue: (value: Value | undefined) => {
      // The form would replace undefined with the field's initial value.
      field.onChange(value ?? null);
      // One field can be the cause of another's error.
      if (isSubmitted) void trigger();
      else if (fieldState.error) void trigger(name);
    },
    setInput: field.ref,
    frameProps: {
      ...frameProps,
      error: fieldState.error && t(`errors.${toErrorCode(fieldState.error.message)}`),
      accessory: helpTopic && <HelpButton topic={helpTopic} subject={frameProps.label} />,
    },
  };
}

/** Watches one value of the surrounding form. */
export function useFieldValue<Value>(name: string): Value | undefined {
  return (useWatch({ name }) ?? undefined) as Value | undefined;
}

/** Returns a function that changes several values of the surrounding form, keyed by path. */
export function useSetFieldValues(): (values: Record<string, unknown>) => void {
  const { setValue, formState } = useFormContext();
  const shouldValidate = formState.isSubmitted;
  return (values) => {
    for (const [name, value] of Object.entries(values))
      setValue(name, value ?? null, { shouldDirty: true, shouldValidate });
  };
}

/** Fields that no longer apply stay visible while one has an error, which would otherwise block saving unseen. */
export function useIsFieldShown(names: readonly string[], isApplicable: boolean): boolean {
  const { errors } = useFormState();
  return isApplicable || names.some((name) => name in errors);
}
