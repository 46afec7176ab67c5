import { useEffect, useState } from 'react';
import { type FieldValues, type Path, type UseFormReturn, useFormState } from 'react-hook-form';
import { AccessibilityInfo } from 'react-native';

import { ValidationError } from '@/domain/model/validation';
import { describeValidationError } from '@/locales/descriptions/errors';
import { useLocale } from '@/locales/LocaleContext';
import { Button } from '@/ui/Button';
import { Caption } from '@/ui/Text';

export interface SubmitProps<Values extends FieldValues> {
  form: UseFormReturn<Values>;
  /** Returns the field at which to show an error that saving raised. Without one it shows above the button. */
  findErrorField?: (error: ValidationError) => Path<Values> | undefined;
}

interface Props<Values extends FieldValues> extends SubmitProps<Values> {
  label: string;
  /** May throw a `ValidationError`. */
  onSubmit: (values: Values) => void | Promise<void>;
}

export function SubmitButton<Values extends FieldValues>({
  form,
  findErrorField,
  label,
  onSubmit,
}: Props<Values>) {
  const locale = useLocale();
  const { errors } = useFormState({ control: form.control });
  const [formError, setFormError] = useState<ValidationError>();

  async function submitForm() {
    setFormError(undefined);
    try {
      await form.handleSubmit(onSubmit)();
    } catch (error) {
      if (!(error instanceof ValidationError)) throw error;
      const field = findErrorField?.(error);
      if (field) form.setError(field, { message: error.code }, { shouldFocus: true });
      else setFormError(error);
    }
  }

  const hasFieldErrors = Object.keys(errors).length > 0;
  const message = formError
    ? describeValidationError(locale, formError)
    : hasFieldErrors && locale.t('common.checkFields');
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  return (
    <>
      {!!message && (
        <Caption role="alert" tone="negative" align="center">
          {message}
        </Caption>
      )}
      <Button label={label} onPress={submitForm} />
    </>
  );
}
