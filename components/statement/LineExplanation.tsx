import type { Line } from '@/domain/earnings/line';
import { listLineInputs } from '@/locales/descriptions/lineInputs';
import { describeFormula, getLineTitle } from '@/locales/descriptions/lines';
import { formatDuration } from '@/locales/formatting';
import { useLocale } from '@/locales/LocaleContext';
import { Card } from '@/ui/Card';
import { Section } from '@/ui/Section';
import { Sheet } from '@/ui/Sheet';
import { Caption, Text } from '@/ui/Text';
import { ValueRow } from '@/ui/ValueRow';

export function LineExplanation({ line, onClose }: { line: Line; onClose: () => void }) {
  const locale = useLocale();
  const { t } = locale;
  const { formula, days, legalBasis } = line;
  const formulaText = describeFormula(locale, formula);
  const inputs = listLineInputs(locale, line);
  const formatQuantity = formula.type === 'time' ? formatDuration : locale.formatNumber;
  return (
    <Sheet title={getLineTitle(locale, line)} onClose={onClose}>
      <Card surface="card" gap={0}>
        <Text variant="headline">{locale.formatCents(line.amountCents)}</Text>
        {!!formulaText && <Caption>{formulaText}</Caption>}
      </Card>
      <Text>
        {t(
          formula.type === 'oneTimeTax'
            ? 'explanation.oneTimeTax'
            : `explanation.kinds.${line.kind}`,
        )}
      </Text>
      {!!line.earnedMonth && (
        <Text>
          {t(line.isOneTime ? 'explanation.marchClause' : 'explanation.delayed', {
            month: locale.formatMonth(line.earnedMonth),
          })}
        </Text>
      )}
      {!!legalBasis && <Caption>{t('explanation.legalBasis', { legalBasis })}</Caption>}
      {inputs.length > 0 && (
        <Section title={t('explanation.calculation')}>
          <Card gap={0}>
            {inputs.map((input) => (
              <ValueRow key={input.label} {...input} />
            ))}
          </Card>
        </Section>
      )}
      {days.length > 0 && (
        <Section title={t('explanation.days')}>
          <Card gap={0}>
            {days.map(({ date, quantity }) => (
              <ValueRow
                key={date}
                label={locale.formatLongDay(date)}
                value={formatQuantity(quantity)}
              />
            ))}
          </Card>
        </Section>
      )}
    </Sheet>
  );
}
