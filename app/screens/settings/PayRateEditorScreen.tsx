import { MoreOptions } from '@/components/form/MoreOptions';
import { AmountField, HoursField } from '@/components/form/typedFields';
import { useSchemaForm } from '@/components/form/useSchemaForm';
import { HistoryForm, useHistoryEntry } from '@/components/settings/HistoryForm';
import { WageFields } from '@/components/settings/WageFields';
import type { ScreenProps } from '@/context/navigation';
import { useProfile } from '@/context/selectors';
import { saveHistoryEntry } from '@/domain/model/history';
import { payRateSchema } from '@/domain/model/terms';
import { useLocale } from '@/locales/LocaleContext';

export function PayRateEditorScreen({ route }: ScreenProps<'PayRateEditor'>) {
  const { index } = route.params;
  const { t } = useLocale();
  const initialValues = useHistoryEntry(useProfile().payRates, index);
  const form = useSchemaForm(payRateSchema, initialValues ?? { type: 'hourly' });
  // A base that is in use rises with most pay rounds, so it is then shown beside the wage.
  const usesAllowanceBase = initialValues?.allowanceBaseCents !== undefined;
  const allowanceBaseField = (
    <AmountField
      name="allowanceBaseCents"
      label={t('settings.allowanceBase')}
      placeholder={t('settings.ownHourlyRate')}
      helpTopic="wage"
    />
  );
  return (
    <HistoryForm
      historyName="payRates"
      index={index}
      form={form}
      title={t('settings.wage')}
      saveEntry={({ payRates }, payRate) => ({
        payRates: saveHistoryEntry(payRates, payRate, index),
      })}
    >
      <WageFields />
      {usesAllowanceBase && allowanceBaseField}
      <MoreOptions outsideFields={['validFrom', 'amountCents']}>
        <HoursField
          name="monthlyHours"
          label={t('settings.monthlyHours')}
          placeholder={t('settings.defaultMonthlyHours')}
          helpTopic="wage"
        />
        {!usesAllowanceBase && allowanceBaseField}
      </MoreOptions>
    </HistoryForm>
  );
}
