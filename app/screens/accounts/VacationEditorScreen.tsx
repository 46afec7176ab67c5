import { SwitchField } from '@/components/form/choiceFields';
import { FormPage } from '@/components/form/FormPage';
import { MonthDayField, NumberField } from '@/components/form/typedFields';
import { useSchemaForm } from '@/components/form/useSchemaForm';
import { useProfileEdits } from '@/components/page/useProfileEdits';
import type { ScreenProps } from '@/context/navigation';
import { useProfile } from '@/context/selectors';
import { monthDaySchema } from '@/domain/model/fields';
import { vacationYearSchema } from '@/domain/model/records';
import { useLocale } from '@/locales/LocaleContext';

const formSchema = vacationYearSchema.extend({ vacationExpiryDay: monthDaySchema });

export function VacationEditorScreen({ route }: ScreenProps<'VacationEditor'>) {
  const { year } = route.params;
  const { t } = useLocale();
  const profile = useProfile();
  const { editProfile } = useProfileEdits();
  const form = useSchemaForm(formSchema, {
    ...profile.vacationYears[year],
    vacationExpiryDay: profile.vacationExpiryDay,
  });
  return (
    <FormPage
      form={form}
      title={`${t('vacation.title')} ${year}`}
      helpTopic="vacation"
      onSave={({ vacationExpiryDay, ...overrides }) =>
        editProfile(({ vacationYears }) => ({
          vacationExpiryDay,
          vacationYears: { ...vacationYears, [year]: overrides },
        }))
      }
    >
      <NumberField
        name="entitlementDayCount"
        label={t('vacation.entitlement')}
        hint={t('vacation.entitlementHint')}
        placeholder={t('common.automatic')}
        decimalCount={1}
      />
      <NumberField
        name="carriedOverDayCount"
        label={t('vacation.carriedOver')}
        placeholder={t('common.automatic')}
        decimalCount={1}
      />
      <MonthDayField
        name="vacationExpiryDay"
        label={t('vacation.expiryDay')}
        placeholder={t('common.monthDayPlaceholder')}
      />
      <SwitchField name="isCarryOverExpired" label={t('vacation.isExpired')} />
    </FormPage>
  );
}
