import {
  CHEMICAL_SHIFT_SYSTEMS,
  PAY_GROUPS,
  type PresetId,
  PUBLIC_AGREEMENTS,
  PUBLIC_PENSIONS,
  PUBLIC_SECTORS,
  PUBLIC_SHIFT_SYSTEMS,
  type PublicSectorAnswers,
} from '@/domain/presets/presetAnswers';
import { getUsualFullTimeHours } from '@/domain/presets/publicSectorPreset';
import { useLocale } from '@/locales/LocaleContext';
import { Row } from '@/ui/Stack';

import { ChoiceField, SwitchField } from '../form/choiceFields';
import { AmountField, HoursField } from '../form/typedFields';
import { useFieldValue } from '../form/useField';

function PublicSectorFields() {
  const { t, formatNumber } = useLocale();
  const sector = useFieldValue<PublicSectorAnswers['sector']>('sector') ?? 'other';
  return (
    <>
      <ChoiceField
        name="agreement"
        label={t('presets.agreement')}
        values={PUBLIC_AGREEMENTS}
        getLabel={(value) => t(`presets.agreements.${value}`)}
      />
      <ChoiceField
        name="sector"
        label={t('presets.sector')}
        values={PUBLIC_SECTORS}
        getLabel={(value) => t(`presets.sectors.${value}`)}
      />
      <ChoiceField
        name="payGroup"
        label={t('presets.payGroup')}
        values={PAY_GROUPS}
        getLabel={(value) => t(`presets.payGroups.${value}`)}
      />
      <Row align="flex-start">
        <HoursField grows name="weeklyTargetHours" label={t('settings.weeklyHours')} />
        <HoursField
          grows
          name="fullTimeHours"
          label={t('presets.fullTimeHours')}
          placeholder={formatNumber(getUsualFullTimeHours(sector))}
        />
      </Row>
      <AmountField name="salaryCents" label={t('presets.salary')} hint={t('presets.salaryHint')} />
      <AmountField
        name="step3SalaryCents"
        label={t('presets.step3Salary')}
        hint={t('presets.step3SalaryHint')}
      />
      <ChoiceField
        name="shiftSystem"
        label={t('presets.shiftSystem')}
        values={PUBLIC_SHIFT_SYSTEMS}
        getLabel={(value) => t(`presets.shiftSystems.${value}`)}
      />
      <ChoiceField
        name="pension"
        label={t('presets.pension')}
        values={PUBLIC_PENSIONS}
        getLabel={(value) => t(`presets.pensions.${value}`)}
      />
      <SwitchField name="hasHolidayTimeOff" label={t('presets.hasHolidayTimeOff')} />
    </>
  );
}

export function PresetFields({ presetId }: { presetId: PresetId }) {
  const { t } = useLocale();
  if (presetId === 'publicSector') return <PublicSectorFields />;
  if (presetId === 'noAgreement')
    return <SwitchField name="isBakery" label={t('presets.isBakery')} />;
  if (presetId === 'taxFreeMaximum') return null;
  return (
    <>
      <HoursField name="weeklyTargetHours" label={t('settings.weeklyHours')} />
      {presetId === 'temporaryWork' && (
        <AmountField name="hourlyWageCents" label={t('settings.wageAmounts.hourly')} />
      )}
      {presetId === 'chemical' && (
        <ChoiceField
          name="shiftSystem"
          label={t('presets.shiftSystem')}
          values={CHEMICAL_SHIFT_SYSTEMS}
          getLabel={(value) => t(`presets.shiftSystems.${value}`)}
        />
      )}
    </>
  );
}
