import { VBL_RATES } from '@/domain/presets/publicSectorPreset';
import { useLocale } from '@/locales/LocaleContext';
import { Chip, ChipRow } from '@/ui/Chip';

import { SwitchField } from '../../form/choiceFields';
import { AmountField, HoursField, PercentField } from '../../form/typedFields';
import { useSetFieldValues } from '../../form/useField';
import { RefundField } from './sharedFields';

const VBL_REGIONS = ['vblWest', 'vblEast'] as const;
const PENSION_PERCENT_FIELDS = [
  'employeeLevyPercent',
  'employerLevyPercent',
  'employeeFundedPercent',
  'employerFundedPercent',
] as const;

export function MonthlyAmountField() {
  const { t } = useLocale();
  return <AmountField name="amountCents" label={t('rules.fields.amountPerMonth')} />;
}

export function MonthlyAllowanceFields() {
  const { t } = useLocale();
  return (
    <>
      <MonthlyAmountField />
      <SwitchField
        name="isProrated"
        label={t('rules.fields.isProratedByDay')}
        hint={t('rules.fields.isProratedByDayHint')}
      />
      <RefundField />
    </>
  );
}

export function MonthlyAllowanceOptions() {
  const { t } = useLocale();
  return (
    <HoursField
      name="fullTimeHours"
      label={t('rules.fields.fullTimeHours')}
      hint={t('rules.fields.fullTimeHoursHint')}
    />
  );
}

export function CommissionFields() {
  const { t } = useLocale();
  return (
    <>
      <PercentField
        name="percent"
        label={t('rules.fields.commissionPercent')}
        hint={t('rules.fields.commissionHint')}
      />
      <SwitchField name="isOneTime" label={t('rules.fields.isOneTime')} />
    </>
  );
}

export function AssetBuildingFields() {
  const { t } = useLocale();
  return (
    <>
      <AmountField name="amountCents" label={t('rules.fields.saving')} />
      <AmountField name="employerCents" label={t('rules.fields.employerShare')} />
    </>
  );
}

export function CompanyPensionFields() {
  const { t } = useLocale();
  return (
    <>
      <AmountField name="amountCents" label={t('rules.fields.convertedAmount')} />
      <PercentField name="employerPercent" label={t('rules.fields.employerPercent')} />
    </>
  );
}

export function PublicSectorPensionFields() {
  const { t } = useLocale();
  const setFieldValues = useSetFieldValues();
  return (
    <>
      <ChipRow>
        {VBL_REGIONS.map((region) => (
          <Chip
            key={region}
            icon="download"
            label={t(`presets.pensions.${region}`)}
            onPress={() => setFieldValues(VBL_RATES[region])}
          />
        ))}
      </ChipRow>
      {PENSION_PERCENT_FIELDS.map((name) => (
        <PercentField key={name} name={name} label={t(`rules.fields.${name}`)} />
      ))}
      <AmountField name="flatTaxCapCents" label={t('rules.fields.flatTaxCap')} />
    </>
  );
}
