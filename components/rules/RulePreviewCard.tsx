import { useMemo } from 'react';

import { usePayroll, useToday } from '@/context/selectors';
import { attachShiftTypes } from '@/domain/calendar/monthGrid';
import { previewRule } from '@/domain/comparison/rulePreview';
import { sumAmounts, sumAmountsOfRule } from '@/domain/earnings/line';
import type { Rule } from '@/domain/model/rules/rule';
import { describeShifts } from '@/locales/descriptions/days';
import { describeRule } from '@/locales/descriptions/rules';
import { useLocale } from '@/locales/LocaleContext';
import { Card } from '@/ui/Card';
import { Stack } from '@/ui/Stack';
import { Caption, Text } from '@/ui/Text';
import { ValueRow } from '@/ui/ValueRow';

import { ShiftTimeline } from '../day/ShiftTimeline';
import { useValidValues } from '../form/useSchemaForm';
import { useCanShowPay } from '../trial/PayGate';
import { ruleFormSchema } from './ruleFormSchema';

function PayPreview({ rule }: { rule: Rule }) {
  const { t, formatCents, formatMonth } = useLocale();
  const payroll = usePayroll();
  const today = useToday();
  const { payment, example } = useMemo(
    () => previewRule(payroll, rule, today),
    [payroll, rule, today],
  );
  const exampleShifts = attachShiftTypes(
    payroll.profile,
    example?.shifts.map(({ shift }) => shift) ?? [],
  );
  return (
    <>
      <Stack gap={0}>
        {example && (
          <ValueRow
            label={describeShifts({ shifts: exampleShifts })}
            value={formatCents(sumAmountsOfRule(example.lines, rule.id))}
          />
        )}
        {payment ? (
          <ValueRow
            isTotal
            label={formatMonth(payment.month)}
            value={formatCents(sumAmounts(payment.lines))}
          />
        ) : (
          <Caption>{t('rules.noPayment')}</Caption>
        )}
        {payment?.netCents !== undefined && (
          <ValueRow
            isTotal
            tone="positive"
            label={t('rules.netOfBonus')}
            value={formatCents(payment.netCents)}
          />
        )}
      </Stack>
      {example?.shifts.map((shift, index) => (
        <ShiftTimeline key={index} shift={shift} />
      ))}
    </>
  );
}

/** Shows the rule as the form currently defines it, and what it would pay. */
export function RulePreviewCard() {
  const locale = useLocale();
  const { shiftTypes } = usePayroll().profile;
  const canShowPay = useCanShowPay();
  const rule = useValidValues(ruleFormSchema);
  return (
    <Card surface="card">
      <Text variant="section" tone="accent">
        {locale.t('common.preview')}
      </Text>
      <Text>
        {rule ? describeRule(locale, rule, shiftTypes) : locale.t('rules.previewPending')}
      </Text>
      {rule && canShowPay && <PayPreview rule={rule} />}
    </Card>
  );
}
