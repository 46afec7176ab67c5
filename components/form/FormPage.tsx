import type { ReactNode } from 'react';
import { type FieldValues, FormProvider } from 'react-hook-form';

import type { HelpTopic } from '@/locales/help';
import { useLocale } from '@/locales/LocaleContext';
import { Button } from '@/ui/Button';

import { Page } from '../page/Page';
import { SubmitButton, type SubmitProps } from './SubmitButton';
import { useDiscardGuard } from './useDiscardGuard';

/** `cancelled` keeps the form open. */
export type FormOutcome = void | 'cancelled';

interface Props<Values extends FieldValues> extends SubmitProps<Values> {
  title: string;
  helpTopic?: HelpTopic;
  saveLabel?: string;
  onSave: (values: Values) => FormOutcome | Promise<FormOutcome>;
  onDelete?: () => FormOutcome | Promise<FormOutcome>;
  children: ReactNode;
}

/** A modal form. It closes after saving or deleting, and asks before edits are dropped. */
export function FormPage<Values extends FieldValues>({
  form,
  findErrorField,
  title,
  helpTopic,
  saveLabel,
  onSave,
  onDelete,
  children,
}: Props<Values>) {
  const { t } = useLocale();
  const closeForm = useDiscardGuard(form.formState.isDirty);

  async function closeAfter(outcome: FormOutcome | Promise<FormOutcome>) {
    if ((await outcome) !== 'cancelled') closeForm();
  }

  return (
    <FormProvider {...form}>
      <Page
        isModal
        title={title}
        helpTopic={helpTopic}
        footer={
          <SubmitButton
            form={form}
            findErrorField={findErrorField}
            label={saveLabel ?? t('common.save')}
            onSubmit={(values) => closeAfter(onSave(values))}
          />
        }
      >
        {children}
        {onDelete && (
          <Button
            isDestructive
            variant="text"
            icon="delete"
            label={t('common.delete')}
            onPress={() => closeAfter(onDelete())}
          />
        )}
      </Page>
    </FormProvider>
  );
}
