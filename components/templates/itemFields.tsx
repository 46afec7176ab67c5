/** The fields of an appointment and of an expense, below `prefix`. Days and templates share them. */
import { type Appointment, type Expense, HIGHLIGHTS } from '@/domain/model/day';
import { useLocale } from '@/locales/LocaleContext';
import { COLOR_PAIRS } from '@/ui/theme/swatches';

import { ChoiceField, SwitchField } from '../form/choiceFields';
import { ColorFields } from '../form/ColorFields';
import { AmountField, NameField } from '../form/typedFields';

export const NEW_APPOINTMENT: Appointment = { title: '', highlight: 'none', ...COLOR_PAIRS.pink };
export const NEW_EXPENSE: Expense = { category: '', amountCents: 0, isTaxable: false };

export function AppointmentFields({ prefix = '' }: { prefix?: string }) {
  const { t } = useLocale();
  return (
    <>
      <NameField name={`${prefix}title`} label={t('day.appointmentTitle')} />
      <ColorFields prefix={prefix} />
      <ChoiceField
        name={`${prefix}highlight`}
        label={t('day.highlight')}
        values={HIGHLIGHTS}
        getLabel={(highlight) => t(`day.highlights.${highlight}`)}
      />
    </>
  );
}

export function ExpenseFields({ prefix = '' }: { prefix?: string }) {
  const { t } = useLocale();
  return (
    <>
      <NameField
        name={`${prefix}category`}
        label={t('day.category')}
        placeholder={t('day.categoryExample')}
      />
      <AmountField name={`${prefix}amountCents`} label={t('common.amount')} />
      <SwitchField
        name={`${prefix}isTaxable`}
        label={t('day.isTaxable')}
        hint={t('day.isTaxableHint')}
        helpTopic="expenses"
      />
    </>
  );
}
