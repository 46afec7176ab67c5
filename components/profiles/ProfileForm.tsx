import type { z } from 'zod';

import { useDataStore } from '@/context/AppContext';
import { createMonth, getYear } from '@/domain/model/dates';
import { yearSchema } from '@/domain/model/fields';
import { type Profile, profileSchema } from '@/domain/model/profile';
import { selectTaxTable } from '@/domain/tax/taxTables';
import { useLocale } from '@/locales/LocaleContext';
import { Notice } from '@/ui/Notice';

import { DateField, TypedDateField } from '../form/DateField';
import { FormPage } from '../form/FormPage';
import { NameField, NumberField } from '../form/typedFields';
import { useFieldValue } from '../form/useField';
import { useSchemaForm } from '../form/useSchemaForm';
import { useProfileDeletion } from './useProfileDeletion';

const formSchema = profileSchema.pick({
  name: true,
  birthDate: true,
  employmentStartDate: true,
  employmentEndDate: true,
  taxYear: true,
});

/** Names every field, so that one that was emptied overwrites its stored value. */
function pickFormFields({
  name,
  birthDate,
  employmentStartDate,
  employmentEndDate,
  taxYear,
}: z.infer<typeof formSchema>) {
  return { name, birthDate, employmentStartDate, employmentEndDate, taxYear };
}

function TaxYearField() {
  const { t } = useLocale();
  const year = yearSchema.safeParse(useFieldValue('taxYear')).data;
  const tableYear = year && getYear(selectTaxTable(createMonth(year, 1)).validFrom);
  return (
    <>
      <NumberField
        name="taxYear"
        label={t('settings.taxYear')}
        placeholder={t('settings.automaticTaxYear')}
        decimalCount={0}
        helpTopic="taxYear"
      />
      {year !== tableYear && (
        <Notice
          kind="warning"
          message={t('statement.notices.missingTaxTable', { year, tableYear })}
        />
      )}
    </>
  );
}

export function ProfileForm({ profile }: { profile: Profile }) {
  const { t } = useLocale();
  const saveProfile = useDataStore((state) => state.saveProfile);
  const confirmDeletion = useProfileDeletion();
  const form = useSchemaForm(formSchema, pickFormFields(profile));
  return (
    <FormPage
      form={form}
      title={t('profiles.edit')}
      helpTopic="profiles"
      onSave={(values) => saveProfile({ ...profile, ...pickFormFields(values) })}
      onDelete={() => confirmDeletion(profile)}
      findErrorField={({ path }) =>
        path[0] === 'employmentEndDate' ? 'employmentEndDate' : undefined
      }
    >
      <NameField name="name" label={t('common.name')} />
      <TypedDateField
        name="birthDate"
        label={t('profiles.birthDate')}
        hint={t('profiles.birthDateHint')}
        helpTopic="careRate"
      />
      <DateField
        name="employmentStartDate"
        label={t('profiles.employmentStartDate')}
        helpTopic="partialMonth"
      />
      <DateField
        name="employmentEndDate"
        label={t('profiles.employmentEndDate')}
        placeholder={t('common.openEnded')}
        helpTopic="partialMonth"
      />
      <TaxYearField />
    </FormPage>
  );
}
