/** The fields of the contract terms. The first run and the contract editor share them. */
import { useState } from 'react';

import {
  ABSENCE_ALLOWANCE_METHODS,
  ALLOWANCE_DELAYS,
  DEFAULT_CONTRACT_TERMS,
  HOURLY_PAY_BASES,
  OVERTIME_PERIODS,
  STATES,
  VACATION_CREDIT_METHODS,
} from '@/domain/model/terms';
import { useLocale } from '@/locales/LocaleContext';
import { SwitchRow } from '@/ui/SwitchRow';

import { ChoiceField, SelectField, SwitchField, WeekdaysField } from '../form/choiceFields';
import { DurationField, HoursField, NumberField } from '../form/typedFields';
import { useFieldValue, useSetFieldValues } from '../form/useField';

const ABSENCE_METHOD_FIELDS = ['vacationAllowanceMethod', 'sickAllowanceMethod'] as const;

export function StateField() {
  const { t } = useLocale();
  return (
    <SelectField
      name="state"
      label={t('settings.state')}
      hint={t('settings.stateHint')}
      helpTopic="holidays"
      values={STATES}
      getLabel={(state) => t(`states.${state}`)}
    />
  );
}

export function WorkingTimeFields() {
  const { t } = useLocale();
  const setFieldValues = useSetFieldValues();
  const [hasNoFixedHours, setHasNoFixedHours] = useState(useFieldValue('weeklyTargetHours') === 0);

  function changeFixedHours(isWithout: boolean) {
    const { weeklyTargetHours, workdays } = DEFAULT_CONTRACT_TERMS;
    setHasNoFixedHours(isWithout);
    setFieldValues({ weeklyTargetHours: isWithout ? 0 : weeklyTargetHours, workdays });
  }

  return (
    <>
      <SwitchRow
        label={t('settings.noFixedHours')}
        isOn={hasNoFixedHours}
        onChange={changeFixedHours}
      />
      {!hasNoFixedHours && (
        <>
          <HoursField
            name="weeklyTargetHours"
            label={t('settings.weeklyHours')}
            helpTopic="workingTime"
          />
          <WeekdaysField
            name="workdays"
            label={t('settings.workdays')}
            hint={t('settings.workdaysHint')}
            helpTopic="workingTime"
          />
        </>
      )}
      <NumberField
        name="vacationDaysPerYear"
        label={t('settings.vacationDays')}
        decimalCount={1}
        helpTopic="vacation"
      />
    </>
  );
}

export function PayMethodFields() {
  const { t } = useLocale();
  return (
    <>
      <ChoiceField
        name="hourlyPayBasis"
        label={t('settings.hourlyPayBasis')}
        helpTopic="wage"
        values={HOURLY_PAY_BASES}
        getLabel={(value) => t(`settings.hourlyPayBases.${value}`)}
      />
      <DurationField
        name="timeAccountCapMinutes"
        label={t('settings.cap')}
        hint={t('settings.capHint')}
        placeholder={t('settings.noCap')}
        helpTopic="overtimeAccount"
      />
      <ChoiceField
        name="overtimePeriod"
        label={t('settings.overtimePeriod')}
        helpTopic="overtimeRules"
        values={OVERTIME_PERIODS}
        getLabel={(value) => t(`settings.overtimePeriods.${value}`)}
      />
      <ChoiceField
        name="allowanceDelayMonths"
        label={t('settings.allowanceDelay')}
        helpTopic="allowancePayment"
        values={ALLOWANCE_DELAYS}
        getLabel={(value) => t(`settings.allowanceDelays.after${value}`)}
      />
      <SwitchField
        name="roundsHourlyAllowance"
        label={t('settings.roundsHourlyAllowance')}
        helpTopic="allowancePayment"
      />
      <ChoiceField
        name="vacationCreditMethod"
        label={t('settings.vacationCreditMethod')}
        helpTopic="absence"
        values={VACATION_CREDIT_METHODS}
        impliedValue="dailyTarget"
        getLabel={(value) => t(`settings.vacationCreditMethods.${value}`)}
      />
      {ABSENCE_METHOD_FIELDS.map((name) => (
        <ChoiceField
          key={name}
          name={name}
          label={t(`settings.${name}`)}
          helpTopic="absence"
          values={ABSENCE_ALLOWANCE_METHODS}
          getLabel={(value) => t(`settings.absenceMethods.${value}`)}
        />
      ))}
    </>
  );
}
