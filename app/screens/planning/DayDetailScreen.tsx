import { DayItems } from '@/components/day/DayItems';
import { DayResults } from '@/components/day/DayResults';
import { DayShiftFields } from '@/components/day/DayShiftFields';
import { useAbsenceQuestions } from '@/components/day/useAbsenceQuestions';
import { FormPage } from '@/components/form/FormPage';
import { useSchemaForm } from '@/components/form/useSchemaForm';
import { useProfileEdits } from '@/components/page/useProfileEdits';
import { useCanShowPay } from '@/components/trial/PayGate';
import type { ScreenProps } from '@/context/navigation';
import { usePayroll } from '@/context/selectors';
import { setDayEntry } from '@/domain/edits/dayEdits';
import { type DayEntry, dayEntrySchema } from '@/domain/model/day';
import type { ValidationError } from '@/domain/model/validation';
import { getHolidayName } from '@/locales/descriptions/days';
import { useLocale } from '@/locales/LocaleContext';
import { ListRow } from '@/ui/ListRow';
import { Section } from '@/ui/Section';
import { Caption } from '@/ui/Text';

export function DayDetailScreen({ route, navigation }: ScreenProps<'DayDetail'>) {
  const { date } = route.params;
  const locale = useLocale();
  const { t } = locale;
  const { profile, findHoliday } = usePayroll();
  const canShowPay = useCanShowPay();
  const { editProfile } = useProfileEdits();
  const askAbsenceQuestions = useAbsenceQuestions();
  const stored = profile.days[date];
  const holiday = findHoliday(date);
  const form = useSchemaForm(dayEntrySchema, {
    shifts: [],
    appointments: [],
    expenses: [],
    ...stored,
  });

  async function saveDay(entry: DayEntry) {
    const edited = await askAbsenceQuestions(
      setDayEntry(profile, date, entry),
      entry.status === stored?.status ? [] : [date],
    );
    if (!edited) return 'cancelled';
    editProfile(() => edited);
  }

  /** An overlap is reported on the later of the two days. */
  function findErrorField(error: ValidationError) {
    if (error.code !== 'shiftOverlap') return undefined;
    const lastIndex = (form.getValues('shifts') ?? []).length - 1;
    return error.date === date ? 'shifts.0.start' : (`shifts.${lastIndex}.end` as const);
  }

  return (
    <FormPage
      form={form}
      title={locale.formatLongDay(date)}
      helpTopic="day"
      onSave={saveDay}
      findErrorField={findErrorField}
    >
      {holiday && (
        <Caption>{t('calendar.holidayLabel', { name: getHolidayName(locale, holiday) })}</Caption>
      )}
      <DayResults date={date}>
        <DayShiftFields />
      </DayResults>
      <DayItems />
      <Section title={t('day.more')}>
        <ListRow
          icon="date_range"
          title={t('absence.markRange')}
          onPress={() => navigation.replace('Absence', { date })}
        />
        {canShowPay && (
          <ListRow
            icon="compare_arrows"
            title={t('whatIf.title')}
            onPress={() => navigation.navigate('WhatIf', { date })}
          />
        )}
      </Section>
    </FormPage>
  );
}
