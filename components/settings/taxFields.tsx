/** The fields of the tax and insurance data. The first run and the tax editor share them. */
import {
  EMPLOYMENT_KINDS,
  EMPLOYMENT_TYPE_SETTINGS,
  type EmploymentKind,
  getEmploymentDefaults,
  TAX_CLASSES,
} from '@/domain/model/terms';
import { useLocale } from '@/locales/LocaleContext';

import { ChoiceField, SwitchField } from '../form/choiceFields';
import { AmountField, NumberField, PercentField } from '../form/typedFields';
import { useFieldValue, useIsFieldShown, useSetFieldValues } from '../form/useField';

export function EmploymentKindField({ onSelect }: { onSelect?: (kind: EmploymentKind) => void }) {
  const { t } = useLocale();
  const setFieldValues = useSetFieldValues();
  return (
    <ChoiceField
      name="employmentKind"
      label={t('settings.employmentKind')}
      helpTopic="employment"
      values={EMPLOYMENT_KINDS}
      getLabel={(kind) => t(`settings.employmentKinds.${kind}`)}
      onSelect={(kind) => {
        setFieldValues(getEmploymentDefaults(kind));
        onSelect?.(kind);
      }}
    />
  );
}

export function TaxFields() {
  const { t } = useLocale();
  const showsFactor = useIsFieldShown(['factor'], useFieldValue('taxClass') === 4);
  return (
    <>
      <ChoiceField
        name="taxClass"
        label={t('settings.taxClass')}
        helpTopic="taxData"
        values={TAX_CLASSES}
        getLabel={String}
      />
      {showsFactor && (
        <NumberField
          name="factor"
          label={t('settings.factor')}
          hint={t('settings.factorHint')}
          decimalCount={3}
          helpTopic="taxData"
        />
      )}
      <NumberField
        name="childAllowanceCount"
        label={t('settings.childAllowanceCount')}
        decimalCount={1}
        helpTopic="taxData"
      />
      <SwitchField name="hasChurchTax" label={t('settings.hasChurchTax')} helpTopic="taxData" />
    </>
  );
}

export function InsuranceSwitch({
  name,
}: {
  name: 'hasHealthInsurance' | 'hasPensionInsurance' | 'hasUnemploymentInsurance';
}) {
  const { t } = useLocale();
  return <SwitchField name={name} label={t(`settings.${name}`)} helpTopic="insurance" />;
}

/** Statutory insurance needs the extra rate and the children; private insurance needs the premium. */
export function HealthFields() {
  const { t } = useLocale();
  const setFieldValues = useSetFieldValues();
  const isStatutory = !!useFieldValue('hasHealthInsurance');
  const isMinijob = useFieldValue('employmentType') === 'minijob';
  const showsChildren = useIsFieldShown(
    ['childrenUnder25Count'],
    !!useFieldValue('isParent') && isStatutory,
  );
  const showsStatutory = useIsFieldShown(['healthExtraPercent'], isStatutory);
  const showsPrivate = useIsFieldShown(
    ['privatePremiumCents', 'privateSubsidyCents'],
    !isStatutory && !isMinijob,
  );
  return (
    <>
      {showsStatutory && (
        <>
          <PercentField
            name="healthExtraPercent"
            label={t('settings.healthExtraPercent')}
            helpTopic="insurance"
          />
          <SwitchField
            name="isParent"
            label={t('settings.isParent')}
            helpTopic="careRate"
            onToggle={(isParent) => setFieldValues({ childrenUnder25Count: isParent ? 1 : 0 })}
          />
        </>
      )}
      {showsChildren && (
        <NumberField
          name="childrenUnder25Count"
          label={t('settings.childrenUnder25Count')}
          decimalCount={0}
          helpTopic="careRate"
        />
      )}
      {showsPrivate && (
        <>
          <AmountField
            name="privatePremiumCents"
            label={t('settings.privatePremium')}
            helpTopic="privateInsurance"
          />
          <AmountField
            name="privateSubsidyCents"
            label={t('settings.privateSubsidy')}
            helpTopic="privateInsurance"
          />
        </>
      )}
    </>
  );
}

export function RareTaxFields() {
  const { t } = useLocale();
  return (
    <>
      <AmountField
        name="taxAllowanceCents"
        label={t('settings.taxAllowance')}
        helpTopic="taxData"
      />
      <ChoiceField
        name="employmentType"
        label={t('settings.employmentType')}
        helpTopic="employment"
        values={EMPLOYMENT_TYPE_SETTINGS}
        getLabel={(type) => t(`settings.employmentTypes.${type}`)}
      />
    </>
  );
}
