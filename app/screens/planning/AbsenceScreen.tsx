import { z } from 'zod';

import { useAbsenceQuestions } from '@/components/day/useAbsenceQuestions';
import { ChoiceField } from '@/components/form/choiceFields';
import { DateRangeFields } from '@/components/form/DateField';
import { FormPage } from '@/components/form/FormPage';
import { useSchemaForm, useValidValues } from '@/components/form/useSchemaForm';
import { useProfileEdits } from '@/components/page/useProfileEdits';
import type { ScreenProps } from '@/context/navigation';
import { usePayroll } from '@/context/selectors';
import { listAbsenceDates, setDayStatus } from '@/domain/edits/dayEdits';
import { ABSENCE_STATUSES } from '@/domain/model/day';
import { dateRangeSchema } from '@/domain/model/fields';
import { ValidationError } from '@/domain/model/validation';
import { useLocale } from '@/locales/LocaleContext';
import { Notice } from '@/ui/Notice';

const formSchema = dateRangeSchema.safeExtend({ status: z.enum(ABSENCE_STATUSES) });

function MarkedDaysNotice() {
  const { t } = useLocale();
  const payroll = usePayroll();
  const range = useValidValues(formSchema);
  return (
    range && (
      <Notice
        message={t('absence.markedDays', { count: listAbsenceDates(payroll, range).length })}
      />
    )
  );
}

export function AbsenceScreen({ route }: ScreenProps<'Absence'>) {
  const { date } = route.params;
  const { t } = useLocale();
  const payroll = usePayroll();
  const { editProfile } = useProfileEdits();
  const askAbsenceQuestions = useAbsenceQuestions();
  const form = useSchemaForm(formSchema, { status: 'vacation', startDate: date, endDate: date });

  async function saveAbsence({ status, ...range }: z.infer<typeof formSchema>) {
    const dates = listAbsenceDates(payroll, range);
    if (dates.length === 0) throw new ValidationError('noAbsenceDay');
    const edited = await askAbsenceQuestions(setDayStatus(payroll.profile, dates, status), dates);
    if (!edited) return 'cancelled';
    editProfile(() => edited, t('absence.saved', { status: t(`day.statuses.${status}`) }));
  }

  return (
    <FormPage form={form} title={t('absence.title')} helpTopic="absence" onSave={saveAbsence}>
      <ChoiceField
        name="status"
        label={t('day.status')}
        values={ABSENCE_STATUSES}
        getLabel={(status) => t(`day.statuses.${status}`)}
      />
      <DateRangeFields />
      <MarkedDaysNotice />
    </FormPage>
  );
}
