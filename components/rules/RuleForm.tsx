import { useServices } from '@/context/AppContext';
import { useProfile } from '@/context/selectors';
import { deleteRule, saveRule } from '@/domain/edits/ruleEdits';
import { findById } from '@/domain/model/collections';
import { BONUS_KINDS } from '@/domain/model/rules/monthlyRules';
import { isShiftRule, type Rule, type RuleKind, ruleSchema } from '@/domain/model/rules/rule';
import { missesOwnShiftTypes } from '@/domain/model/rules/shiftRules';
import { addIssue } from '@/domain/model/validation';
import { useLocale } from '@/locales/LocaleContext';

import { FormPage } from '../form/FormPage';
import { MoreOptions } from '../form/MoreOptions';
import { NameField } from '../form/typedFields';
import { useSchemaForm } from '../form/useSchemaForm';
import { useProfileEdits } from '../page/useProfileEdits';
import { ValidityFields } from './fields/sharedFields';
import { RULE_FORMS } from './ruleForms';
import { ruleFormSchema } from './ruleFormSchema';
import { RulePreviewCard } from './RulePreviewCard';
import { useRuleHistoryQuestion } from './useRuleHistoryQuestion';

const MAIN_FIELDS = ['name', 'percent', 'amountCents', 'employerCents', 'referenceMonths'];

function isOnlyRenamed(stored: Rule, edited: Rule): boolean {
  return (
    JSON.stringify(ruleSchema.parse({ ...stored, name: edited.name })) === JSON.stringify(edited)
  );
}

export function RuleForm({ kind, ruleId }: { kind: RuleKind; ruleId?: string }) {
  const { t } = useLocale();
  const { createId } = useServices();
  const { rules, shiftTypes } = useProfile();
  const { editProfile, tryEditProfile } = useProfileEdits();
  const askRuleHistory = useRuleHistoryQuestion();
  const { Fields, Options, helpTopic, defaults } = RULE_FORMS[kind];
  const stored = findById(rules, ruleId);
  const title = t(`statement.kinds.${kind}`);
  const schema = ruleFormSchema.superRefine((rule, context) => {
    if (isShiftRule(rule) && missesOwnShiftTypes(rule, shiftTypes))
      addIssue(context, 'windowMissesShifts', ['shiftTypeIds']);
  });
  const form = useSchemaForm(schema, stored ?? { ...defaults, kind, id: createId(), name: title });

  async function saveForm(rule: Rule) {
    const history = stored && isOnlyRenamed(stored, rule) ? {} : await askRuleHistory([rule]);
    if (!history) return 'cancelled';
    editProfile((profile) => saveRule(profile, rule, history.startDate, createId));
  }

  async function confirmDeletion(rule: Rule) {
    const history = await askRuleHistory([rule]);
    if (!history) return 'cancelled';
    return tryEditProfile(
      (profile) => deleteRule(profile, rule.id, history.startDate),
      t('common.deleted', { name: rule.name }),
    );
  }

  return (
    <FormPage
      form={form}
      title={title}
      helpTopic={helpTopic}
      onSave={saveForm}
      onDelete={stored && (() => confirmDeletion(stored))}
    >
      <NameField name="name" label={t('rules.fields.name')} />
      <Fields kind={kind} />
      <MoreOptions outsideFields={MAIN_FIELDS}>
        {Options && <Options kind={kind} />}
        <ValidityFields showsMonths={!BONUS_KINDS.some((bonusKind) => bonusKind === kind)} />
      </MoreOptions>
      <RulePreviewCard />
    </FormPage>
  );
}
