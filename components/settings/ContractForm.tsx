import { useProfile } from '@/context/selectors';
import { saveContractTerms, suggestPayRate } from '@/domain/edits/termEdits';
import { centsSchema } from '@/domain/model/fields';
import { contractTermsSchema } from '@/domain/model/terms';
import { useLocale } from '@/locales/LocaleContext';

import { MoreOptions } from '../form/MoreOptions';
import { AmountField } from '../form/typedFields';
import { useIsFieldShown } from '../form/useField';
import { useLastValidValues, useSchemaForm } from '../form/useSchemaForm';
import { PayMethodFields, StateField, WorkingTimeFields } from './contractFields';
import { HistoryForm, useHistoryEntry } from './HistoryForm';

const formSchema = contractTermsSchema.extend({ salaryCents: centsSchema.optional() });
const MAIN_FIELDS = [
  'validFrom',
  'weeklyTargetHours',
  'workdays',
  'vacationDaysPerYear',
  'salaryCents',
];

/** Appears when other weekly hours call for another salary. Left empty, the salary changes in proportion. */
function NewSalaryField() {
  const { t, formatAmount } = useLocale();
  const profile = useProfile();
  const terms = useLastValidValues(formSchema);
  const suggested = terms && suggestPayRate(profile, terms);
  if (!useIsFieldShown(['salaryCents'], suggested?.type === 'monthly')) return null;
  return (
    <AmountField
      name="salaryCents"
      label={t('settings.newSalary')}
      hint={t('settings.newSalaryHint')}
      placeholder={suggested && formatAmount(suggested.amountCents)}
      helpTopic="wage"
    />
  );
}

export function ContractForm({ index }: { index?: number }) {
  const { t } = useLocale();
  const form = useSchemaForm(formSchema, useHistoryEntry(useProfile().contractTerms, index) ?? {});
  return (
    <HistoryForm
      historyName="contractTerms"
      index={index}
      form={form}
      title={t('settings.contract')}
      saveEntry={(profile, { salaryCents, ...terms }) =>
        saveContractTerms(profile, terms, index, salaryCents)
      }
    >
      <WorkingTimeFields />
      <NewSalaryField />
      <StateField />
      <MoreOptions outsideFields={MAIN_FIELDS}>
        <PayMethodFields />
      </MoreOptions>
    </HistoryForm>
  );
}
