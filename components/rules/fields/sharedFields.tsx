/** The fields that several rule kinds have. */
import { useProfile } from '@/context/selectors';
import { MONTH_NUMBERS } from '@/domain/model/dates';
import { useLocale } from '@/locales/LocaleContext';

import { MultiChoiceField, SwitchField } from '../../form/choiceFields';
import { DateField } from '../../form/DateField';
import type { FieldProps } from '../../form/useField';
import { createShiftTypeOptions } from '../../shifts/shiftTypeOptions';

export function MonthsField(props: FieldProps & { isAllByDefault?: boolean }) {
  const { formatShortMonthName } = useLocale();
  return <MultiChoiceField {...props} values={MONTH_NUMBERS} getLabel={formatShortMonthName} />;
}

export function ShiftTypesField() {
  const { t } = useLocale();
  const { shiftTypes } = useProfile();
  if (shiftTypes.length === 0) return null;
  return (
    <MultiChoiceField
      isAllByDefault
      name="shiftTypeIds"
      label={t('rules.fields.shiftTypes')}
      {...createShiftTypeOptions(shiftTypes)}
    />
  );
}

export function RefundField() {
  const { t } = useLocale();
  return (
    <SwitchField
      name="taxExempt"
      label={t('rules.fields.refund')}
      hint={t('rules.fields.refundHint')}
    />
  );
}

export function ValidityFields({ showsMonths }: { showsMonths: boolean }) {
  const { t } = useLocale();
  return (
    <>
      {showsMonths && <MonthsField isAllByDefault name="months" label={t('rules.fields.months')} />}
      <DateField
        name="validFrom"
        label={t('common.validFrom')}
        placeholder={t('common.fromBeginning')}
      />
      <DateField
        name="validTo"
        label={t('rules.fields.validTo')}
        placeholder={t('common.openEnded')}
      />
    </>
  );
}
