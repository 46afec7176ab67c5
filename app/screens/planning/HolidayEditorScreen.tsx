import { DateField } from '@/components/form/DateField';
import { FormPage } from '@/components/form/FormPage';
import { NameField } from '@/components/form/typedFields';
import { useSchemaForm } from '@/components/form/useSchemaForm';
import { useProfileEdits } from '@/components/page/useProfileEdits';
import type { ScreenProps } from '@/context/navigation';
import { addCustomHoliday } from '@/domain/calendar/holidays';
import { createDate } from '@/domain/model/dates';
import { namedDateSchema } from '@/domain/model/records';
import { useLocale } from '@/locales/LocaleContext';

export function HolidayEditorScreen({ route }: ScreenProps<'HolidayEditor'>) {
  const { t } = useLocale();
  const { editProfile } = useProfileEdits();
  // Christmas Eve is the day that employers most often give.
  const form = useSchemaForm(namedDateSchema, {
    name: '',
    date: createDate(route.params.year, 12, 24),
  });
  return (
    <FormPage
      form={form}
      title={t('holidays.custom')}
      helpTopic="holidays"
      onSave={(holiday) => editProfile((profile) => addCustomHoliday(profile, holiday))}
      findErrorField={({ code }) => (code === 'duplicateDate' ? 'date' : undefined)}
    >
      <NameField name="name" label={t('common.name')} />
      <DateField name="date" label={t('common.date')} hint={t('holidays.customHint')} />
    </FormPage>
  );
}
