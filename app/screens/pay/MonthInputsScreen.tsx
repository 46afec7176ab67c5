import { useFieldArray } from 'react-hook-form';

import { ChoiceField } from '@/components/form/choiceFields';
import { FormPage } from '@/components/form/FormPage';
import { ItemCard } from '@/components/form/ItemCard';
import { AmountField, NameField } from '@/components/form/typedFields';
import { useSchemaForm } from '@/components/form/useSchemaForm';
import { useProfileEdits } from '@/components/page/useProfileEdits';
import { useCanShowPay } from '@/components/trial/PayGate';
import type { ScreenProps } from '@/context/navigation';
import { usePayroll } from '@/context/selectors';
import { ADJUSTMENT_TREATMENTS, monthEntrySchema } from '@/domain/model/records';
import { forecastAnnualPayCents } from '@/domain/statement/yearForecast';
import { useLocale } from '@/locales/LocaleContext';
import { Button } from '@/ui/Button';
import { Section } from '@/ui/Section';
import { Caption } from '@/ui/Text';

function AdjustmentFields() {
  const { t } = useLocale();
  const adjustments = useFieldArray({ name: 'adjustments' });
  return (
    <Section title={t('monthInputs.adjustments')}>
      <Caption>{t('monthInputs.adjustmentsHint')}</Caption>
      {adjustments.fields.map(({ id }, index) => (
        <ItemCard
          key={id}
          title={t('monthInputs.adjustment', { number: index + 1 })}
          onRemove={() => adjustments.remove(index)}
        >
          <NameField name={`adjustments.${index}.name`} label={t('rules.fields.name')} />
          <AmountField
            isSigned
            name={`adjustments.${index}.amountCents`}
            label={t('common.amount')}
            hint={t('monthInputs.signHint')}
          />
          <ChoiceField
            name={`adjustments.${index}.treatment`}
            label={t('monthInputs.treatment')}
            values={ADJUSTMENT_TREATMENTS}
            getLabel={(value) => t(`monthInputs.treatments.${value}`)}
          />
        </ItemCard>
      ))}
      <Button
        variant="outlined"
        icon="add"
        label={t('monthInputs.addAdjustment')}
        onPress={() => adjustments.append({ name: '', amountCents: null, treatment: 'taxable' })}
      />
    </Section>
  );
}

export function MonthInputsScreen({ route }: ScreenProps<'MonthInputs'>) {
  const { month } = route.params;
  const { t, formatMonth, formatAmount } = useLocale();
  const payroll = usePayroll();
  const canShowPay = useCanShowPay();
  const { editProfile } = useProfileEdits();
  const form = useSchemaForm(monthEntrySchema, {
    adjustments: [],
    ...payroll.profile.months[month],
  });
  return (
    <FormPage
      form={form}
      title={formatMonth(month)}
      helpTopic="monthInputs"
      onSave={(entry) => editProfile(({ months }) => ({ months: { ...months, [month]: entry } }))}
    >
      <AmountField name="revenueCents" label={t('monthInputs.revenue')} />
      <AmountField
        name="expectedAnnualPayCents"
        label={t('explanation.inputs.expectedAnnualPay')}
        hint={t('monthInputs.annualPayHint')}
        placeholder={canShowPay ? formatAmount(forecastAnnualPayCents(payroll, month)) : undefined}
      />
      <AdjustmentFields />
    </FormPage>
  );
}
