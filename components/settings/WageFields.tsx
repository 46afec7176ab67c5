import { PAY_TYPES, type PayRate } from '@/domain/model/terms';
import { useLocale } from '@/locales/LocaleContext';

import { ChoiceField } from '../form/choiceFields';
import { AmountField } from '../form/typedFields';
import { useFieldValue } from '../form/useField';

export function WageFields({ hint }: { hint?: string }) {
  const { t } = useLocale();
  const type = useFieldValue<PayRate['type']>('type') ?? 'hourly';
  return (
    <>
      <ChoiceField
        name="type"
        label={t('settings.payType')}
        helpTopic="wage"
        values={PAY_TYPES}
        getLabel={(value) => t(`settings.payTypes.${value}`)}
      />
      <AmountField
        name="amountCents"
        label={t(`settings.wageAmounts.${type}`)}
        hint={hint}
        helpTopic="wage"
      />
    </>
  );
}
