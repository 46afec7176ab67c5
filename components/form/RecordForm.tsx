import type { ComponentProps } from 'react';
import type { DefaultValues } from 'react-hook-form';
import type { z } from 'zod';

import { findById, removeById, upsertById } from '@/domain/model/collections';
import type { Profile } from '@/domain/model/profile';
import { useLocale } from '@/locales/LocaleContext';

import { useProfileEdits } from '../page/useProfileEdits';
import { FormPage } from './FormPage';
import { useSchemaForm } from './useSchemaForm';

interface Props<Item extends { id: string }> extends Pick<
  ComponentProps<typeof FormPage<Item>>,
  'title' | 'helpTopic' | 'findErrorField' | 'children'
> {
  schema: z.ZodType<Item>;
  records: readonly Item[];
  /** A stored record, or the values of a new one. */
  initialValues: DefaultValues<NoInfer<Item>> & { id: string };
  /** Returns the profile fields that hold the edited list. */
  toProfileFields: (records: Item[]) => Partial<Profile>;
  /** Throws a `ValidationError` for a record that the schema alone cannot refuse. */
  validateRecord?: (record: Item) => void;
}

/** A form that adds, edits or deletes one record of a list in the profile. */
export function RecordForm<Item extends { id: string }>({
  schema,
  records,
  initialValues,
  toProfileFields,
  validateRecord,
  ...pageProps
}: Props<Item>) {
  const { t } = useLocale();
  const { editProfile, tryEditProfile } = useProfileEdits();
  const form = useSchemaForm(schema, initialValues);
  const stored = findById(records, initialValues.id);

  function saveRecord(record: Item) {
    validateRecord?.(record);
    editProfile(() => toProfileFields(upsertById(records, record)));
  }

  function deleteRecord() {
    return tryEditProfile(
      () => toProfileFields(removeById(records, initialValues.id)),
      t('common.entryDeleted'),
    );
  }

  return (
    <FormPage {...pageProps} form={form} onSave={saveRecord} onDelete={stored && deleteRecord} />
  );
}
