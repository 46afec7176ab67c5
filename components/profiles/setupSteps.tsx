import type { ComponentType } from 'react';

import { DEFAULT_CONTRACT_TERMS, type EmploymentKind } from '@/domain/model/terms';
import { useLocale } from '@/locales/LocaleContext';
import { Notice } from '@/ui/Notice';

import { DateField, TypedDateField } from '../form/DateField';
import { NameField } from '../form/typedFields';
import { useFieldValue, useIsFieldShown, useSetFieldValues } from '../form/useField';
import { StateField, WorkingTimeFields } from '../settings/contractFields';
import {
  EmploymentKindField,
  HealthFields,
  InsuranceSwitch,
  TaxFields,
} from '../settings/taxFields';
import { WageFields } from '../settings/WageFields';
import type { SetupValues } from './setupValues';

function PersonStep() {
  const { t } = useLocale();
  const setFieldValues = useSetFieldValues();
  const hasWage = useFieldValue('amountCents') !== undefined;

  function suggestContract(kind: EmploymentKind) {
    if (hasWage) return;
    setFieldValues({
      type: kind === 'civilServant' || kind === 'trainee' ? 'monthly' : 'hourly',
      workdays: DEFAULT_CONTRACT_TERMS.workdays,
      weeklyTargetHours: kind === 'minijob' ? 0 : DEFAULT_CONTRACT_TERMS.weeklyTargetHours,
    });
  }
  return (
    <>
      <NameField name="name" label={t('common.name')} />
      <StateField />
      <EmploymentKindField onSelect={suggestContract} />
    </>
  );
}

function TaxStep() {
  const { t } = useLocale();
  const isMinijob = useFieldValue('employmentKind') === 'minijob';
  return (
    <>
      {isMinijob && <Notice message={t('setup.minijobTax')} />}
      <TaxFields />
    </>
  );
}

function InsuranceStep() {
  const { t } = useLocale();
  const isMinijob = useFieldValue('employmentKind') === 'minijob';
  const showsBirthDate = useIsFieldShown(['birthDate'], !!useFieldValue('hasHealthInsurance'));
  return (
    <>
      {isMinijob && <InsuranceSwitch name="hasPensionInsurance" />}
      <HealthFields />
      {showsBirthDate && (
        <TypedDateField
          name="birthDate"
          label={t('profiles.birthDate')}
          hint={t('profiles.birthDateHint')}
          helpTopic="careRate"
        />
      )}
    </>
  );
}

function ContractStep() {
  const { t } = useLocale();
  return (
    <>
      <WageFields hint={t('setup.wageHint')} />
      <WorkingTimeFields />
      <DateField
        name="employmentStartDate"
        label={t('profiles.employmentStartDate')}
        hint={t('setup.startDateHint')}
        helpTopic="partialMonth"
      />
    </>
  );
}

interface SetupStep {
  key: 'person' | 'tax' | 'insurance' | 'contract';
  Fields: ComponentType;
  /** Validated before the next step opens. */
  fieldNames: (keyof SetupValues)[];
}

/** The choice of a preset follows as the last step. */
export const SETUP_STEPS: SetupStep[] = [
  { key: 'person', Fields: PersonStep, fieldNames: ['name', 'state'] },
  { key: 'tax', Fields: TaxStep, fieldNames: ['factor', 'childAllowanceCount'] },
  {
    key: 'insurance',
    Fields: InsuranceStep,
    fieldNames: [
      'healthExtraPercent',
      'childrenUnder25Count',
      'birthDate',
      'privatePremiumCents',
      'privateSubsidyCents',
    ],
  },
  {
    key: 'contract',
    Fields: ContractStep,
    fieldNames: [
      'type',
      'amountCents',
      'weeklyTargetHours',
      'workdays',
      'vacationDaysPerYear',
      'employmentStartDate',
    ],
  },
];
