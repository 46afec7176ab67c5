import { DateField } from '@/components/form/DateField';
import { RecordForm } from '@/components/form/RecordForm';
import { DurationField, NameField } from '@/components/form/typedFields';
import { useServices } from '@/context/AppContext';
import type { ScreenProps } from '@/context/navigation';
import { useProfile, useToday } from '@/context/selectors';
import { findById } from '@/domain/model/collections';
import { findFirstStatusDate } from '@/domain/model/profile';
import { timeCorrectionSchema } from '@/domain/model/records';
import { useLocale } from '@/locales/LocaleContext';

export function CorrectionEditorScreen({ route }: ScreenProps<'CorrectionEditor'>) {
  const { correctionId, isOpeningBalance } = route.params;
  const { t } = useLocale();
  const { createId } = useServices();
  const profile = useProfile();
  const today = useToday();
  const firstDate = findFirstStatusDate(profile) ?? today;
  const newValues = isOpeningBalance
    ? { date: firstDate < today ? firstDate : today, note: t('accounts.openingBalance') }
    : { date: today, note: '' };
  return (
    <RecordForm
      title={t(isOpeningBalance ? 'accounts.openingBalance' : 'accounts.correction')}
      helpTopic="timeAccount"
      schema={timeCorrectionSchema}
      records={profile.timeCorrections}
      initialValues={
        findById(profile.timeCorrections, correctionId) ?? { ...newValues, id: createId() }
      }
      toProfileFields={(timeCorrections) => ({ timeCorrections, isOpeningBalanceConfirmed: true })}
    >
      <DurationField
        name="minutes"
        label={t('calendar.hours')}
        hint={t('accounts.correctionHint')}
      />
      <DateField name="date" label={t('common.date')} />
      <NameField name="note" label={t('accounts.note')} />
    </RecordForm>
  );
}
