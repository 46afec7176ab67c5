import { useCurrentMonth, usePayroll } from '@/context/selectors';
import { affectsPastMonths } from '@/domain/edits/ruleEdits';
import { getFirstDate, type IsoDate } from '@/domain/model/dates';
import type { Rule } from '@/domain/model/rules/rule';
import { hasRuleEnded } from '@/domain/model/rules/ruleBase';
import { formatDate } from '@/locales/formatting';
import { useLocale } from '@/locales/LocaleContext';
import { useAskQuestion } from '@/ui/Dialog';

interface RuleHistoryAnswer {
  /** Undefined changes past months too. */
  startDate?: IsoDate;
}

/**
 * Returns a function that asks whether a change of `rules` reaches past months, if it would
 * change one. It resolves undefined when the user cancels.
 */
export function useRuleHistoryQuestion(): (
  rules: readonly Rule[],
) => Promise<RuleHistoryAnswer | undefined> {
  const { t } = useLocale();
  const payroll = usePayroll();
  const currentMonth = useCurrentMonth();
  const askQuestion = useAskQuestion();

  return async (rules) => {
    if (!affectsPastMonths(payroll, rules, currentMonth)) return {};

    // A later start that the user entered is where the old version ends.
    const startDate = rules.reduce(
      (latest, { validFrom = '' }) => (validFrom > latest ? validFrom : latest),
      getFirstDate(currentMonth),
    );
    const fromNow = {
      label: t('rules.changeFrom', { date: formatDate(startDate) }),
      value: { startDate },
    };
    const always = { label: t('rules.changeAlways'), value: {} };
    return askQuestion<RuleHistoryAnswer>({
      title: t('rules.historyTitle'),
      message: t('rules.historyMessage'),
      answers: rules.some((rule) => hasRuleEnded(rule, startDate)) ? [always] : [fromNow, always],
    });
  };
}
