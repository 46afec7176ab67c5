import { DateField } from '@/components/form/DateField';
import { RecordForm } from '@/components/form/RecordForm';
import { DurationField, NameField } from '@/components/form/typedFields';
import { useField } from '@/components/form/useField';
import { MonthStepper } from '@/components/period/steppers';
import { useServices } from '@/context/AppContext';
import type { ScreenProps } from '@/context/navigation';
import { useProfile, useToday } from '@/context/selectors';
import { findById } from '@/domain/model/collections';
import { getFirstDate, getMonth, type IsoDate } from '@/domain/model/dates';
import { timeCorrectionSchema } from '@/domain/model/records';
import { useLocale } from '@/locales/LocaleContext';
import { FieldFrame } from '@/ui/FieldFrame';

function OpeningMonthField() {
  const { t } = useLocale();
  const today = useToday();
  const {
    value = today,
    setValue,
    frameProps,
  } = useField<IsoDate>({
    name: 'date',
    label: t('accounts.openingMonth'),
    hint: t('accounts.openingMonthHint'),
  });
  return (
    <FieldFrame {...frameProps}>
      <MonthStepper month={getMonth(value)} onChange={(month) => setValue(getFirstDate(month))} />
    </FieldFrame>
  );
}

export function CorrectionEditorScreen({ route }: ScreenProps<'CorrectionEditor'>) {
  const { t } = useLocale();
  const { createId } = useServices();
  const { timeCorrections: records } = useProfile();
  const today = useToday();
  const stored = findById(records, route.params.correctionId);
  const { isOpeningBalance } = stored ?? route.params;
  const newValues = isOpeningBalance
    ? { date: getFirstDate(getMonth(today)), note: t('accounts.openingBalance'), isOpeningBalance }
    : { date: today, note: '' };
  return (
    <RecordForm
      title={t(isOpeningBalance ? 'accounts.openingBalance' : 'accounts.correction')}
      helpTopic="timeAccount"
      schema={timeCorrectionSchema}
      records={records}
      initialValues={stored ?? { ...newValues, id: createId() }}
      toProfileFields={(timeCorrections) => ({ timeCorrections, isOpeningBalanceConfirmed: true })}
    >
      <DurationField
        name="minutes"
        label={t('calendar.hours')}
        hint={t('accounts.correctionHint')}
      />
      {isOpeningBalance ? (
        <OpeningMonthField />
      ) : (
        <DateField name="date" label={t('common.date')} />
      )}
      <NameField name="note" label={t('accounts.note')} />
    </RecordForm>
  );
}
