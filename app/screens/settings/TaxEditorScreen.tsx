import { MoreOptions } from '@/components/form/MoreOptions';
import { useSchemaForm } from '@/components/form/useSchemaForm';
import { HistoryForm, useHistoryEntry } from '@/components/settings/HistoryForm';
import {
  EmploymentKindField,
  HealthFields,
  InsuranceSwitch,
  RareTaxFields,
  TaxFields,
} from '@/components/settings/taxFields';
import type { ScreenProps } from '@/context/navigation';
import { useProfile } from '@/context/selectors';
import { saveHistoryEntry } from '@/domain/model/history';
import { taxTermsSchema } from '@/domain/model/terms';
import { useLocale } from '@/locales/LocaleContext';
import { Section } from '@/ui/Section';

const MAIN_FIELDS = taxTermsSchema.keyof().exclude(['taxAllowanceCents', 'employmentType']).options;

export function TaxEditorScreen({ route }: ScreenProps<'TaxEditor'>) {
  const { index } = route.params;
  const { t } = useLocale();
  const form = useSchemaForm(taxTermsSchema, useHistoryEntry(useProfile().taxTerms, index) ?? {});
  return (
    <HistoryForm
      historyName="taxTerms"
      index={index}
      form={form}
      title={t('settings.tax')}
      saveEntry={({ taxTerms }, terms) => ({ taxTerms: saveHistoryEntry(taxTerms, terms, index) })}
    >
      <EmploymentKindField />
      <Section title={t('setup.titles.tax')}>
        <TaxFields />
      </Section>
      <Section title={t('setup.titles.insurance')}>
        <InsuranceSwitch name="hasPensionInsurance" />
        <InsuranceSwitch name="hasUnemploymentInsurance" />
        <InsuranceSwitch name="hasHealthInsurance" />
        <HealthFields />
      </Section>
      <MoreOptions outsideFields={MAIN_FIELDS}>
        <RareTaxFields />
      </MoreOptions>
    </HistoryForm>
  );
}
