import { useAppNavigation } from '@/context/navigation';
import { useCurrentMonth, usePayroll } from '@/context/selectors';
import { listRuleLines } from '@/domain/comparison/rulePreview';
import { sumAmounts } from '@/domain/earnings/line';
import { getFirstDate } from '@/domain/model/dates';
import { hasKind, type Rule, RULE_KINDS_BY_SCOPE, type RuleScope } from '@/domain/model/rules/rule';
import { hasRuleEnded } from '@/domain/model/rules/ruleBase';
import { describeRule } from '@/locales/descriptions/rules';
import { useLocale } from '@/locales/LocaleContext';
import { Disclosure } from '@/ui/Disclosure';
import { EmptyState } from '@/ui/EmptyState';
import { ListRow } from '@/ui/ListRow';
import { Caption } from '@/ui/Text';

import { useCanShowPay } from '../trial/PayGate';
import { RULE_FORMS } from './ruleForms';

export function RuleList({ scope }: { scope: RuleScope }) {
  const locale = useLocale();
  const { t } = locale;
  const navigation = useAppNavigation();
  const payroll = usePayroll();
  const month = useCurrentMonth();
  const canShowPay = useCanShowPay();
  const rules = payroll.profile.rules.filter((rule) => hasKind(rule, RULE_KINDS_BY_SCOPE[scope]));
  const endedRules = rules.filter((rule) => hasRuleEnded(rule, getFirstDate(month)));
  if (rules.length === 0)
    return (
      <EmptyState
        icon="percent"
        title={t('rules.emptyTitle')}
        message={t(`rules.emptyMessages.${scope}`)}
      />
    );

  const renderRule = (rule: Rule) => (
    <ListRow
      key={rule.id}
      icon={RULE_FORMS[rule.kind].icon}
      title={rule.name}
      subtitle={describeRule(locale, rule, payroll.profile.shiftTypes)}
      value={
        canShowPay
          ? locale.formatCents(sumAmounts(listRuleLines(payroll, rule.id, month)))
          : undefined
      }
      onPress={() => navigation.navigate('RuleEditor', { kind: rule.kind, ruleId: rule.id })}
    />
  );
  return (
    <>
      {canShowPay && (
        <Caption align="right">
          {t('rules.amountsFor', { month: locale.formatMonth(month) })}
        </Caption>
      )}
      {rules.filter((rule) => !endedRules.includes(rule)).map(renderRule)}
      {endedRules.length > 0 && (
        <Disclosure label={t('rules.ended')}>{endedRules.map(renderRule)}</Disclosure>
      )}
    </>
  );
}
