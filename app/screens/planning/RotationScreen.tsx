import { SwitchField } from '@/components/form/choiceFields';
import { DateRangeFields } from '@/components/form/DateField';
import { FormPage } from '@/components/form/FormPage';
import { useSchemaForm } from '@/components/form/useSchemaForm';
import { useProfileEdits } from '@/components/page/useProfileEdits';
import { PatternField } from '@/components/rotation/PatternField';
import { PatternPreview } from '@/components/rotation/PatternPreview';
import { FirstShiftPrompt } from '@/components/shifts/FirstShiftPrompt';
import type { ScreenProps } from '@/context/navigation';
import { useProfile } from '@/context/selectors';
import { applyRotation, continueRotation } from '@/domain/edits/rotationEdits';
import {
  addMonths,
  getFirstDate,
  getLastDate,
  getMonth,
  type IsoDate,
  type IsoMonth,
} from '@/domain/model/dates';
import { type Rotation, rotationSchema } from '@/domain/model/records';
import { formatDate } from '@/locales/formatting';
import { useLocale } from '@/locales/LocaleContext';
import { ListRow } from '@/ui/ListRow';
import { Caption } from '@/ui/Text';

/** A rotation is proposed for twelve months. */
function proposeEndDate(firstMonth: IsoMonth): IsoDate {
  return getLastDate(addMonths(firstMonth, 11));
}

export function RotationScreen({ route }: ScreenProps<'Rotation'>) {
  const { month } = route.params;
  const { t } = useLocale();
  const { shiftTypes, rotation: lastRotation } = useProfile();
  const { editProfile } = useProfileEdits();
  const form = useSchemaForm(rotationSchema, {
    pattern: [],
    startDate: getFirstDate(month),
    endDate: proposeEndDate(month),
    worksOnHolidays: true,
  });

  function loadContinuation(rotation: Rotation) {
    form.reset(
      continueRotation(rotation, proposeEndDate(addMonths(getMonth(rotation.endDate), 1))),
      { keepDefaultValues: true },
    );
  }

  return (
    <FormPage
      form={form}
      title={t('rotation.title')}
      helpTopic="rotation"
      saveLabel={t('rotation.apply')}
      onSave={(rotation) =>
        editProfile((_, payroll) => applyRotation(payroll, rotation), t('rotation.applied'))
      }
    >
      {lastRotation && (
        <ListRow
          icon="fast_forward"
          title={t('rotation.continue')}
          subtitle={t('rotation.endsOn', { date: formatDate(lastRotation.endDate) })}
          onPress={() => loadContinuation(lastRotation)}
        />
      )}
      {shiftTypes.length === 0 && <FirstShiftPrompt />}
      <PatternField />
      <PatternPreview />
      <DateRangeFields startLabel={t('rotation.firstDay')} />
      <SwitchField name="worksOnHolidays" label={t('rotation.worksOnHolidays')} />
      <Caption>{t('rotation.keeps')}</Caption>
    </FormPage>
  );
}
