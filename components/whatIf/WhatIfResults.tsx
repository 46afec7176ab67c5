import { useMemo } from 'react';

import { usePayroll } from '@/context/selectors';
import type { PayTotals } from '@/domain/comparison/payDifference';
import { calculateWhatIf, type WhatIfOutcome, type WhatIfResult } from '@/domain/comparison/whatIf';
import { type WhatIfChange, whatIfChangeSchema } from '@/domain/comparison/whatIfChange';
import { getMonth } from '@/domain/model/dates';
import { ValidationError } from '@/domain/model/validation';
import { listIncompleteSourceMonths } from '@/domain/statement/notices';
import type { Payroll } from '@/domain/statement/payroll';
import { describeValidationError } from '@/locales/descriptions/errors';
import { formatSignedDuration } from '@/locales/formatting';
import { useLocale } from '@/locales/LocaleContext';
import { Card, Divider } from '@/ui/Card';
import { InsightCard } from '@/ui/InsightCard';
import { Notice } from '@/ui/Notice';
import { Section } from '@/ui/Section';
import { Row } from '@/ui/Stack';
import { Caption, getSignTone } from '@/ui/Text';
import { ValueRow } from '@/ui/ValueRow';

import { IncompleteMonthNotice } from '../calendar/IncompleteMonthNotice';
import { useValidValues } from '../form/useSchemaForm';
import { WhatIfWarnings } from './WhatIfWarnings';

function OutcomeSection({ title, outcome }: { title: string; outcome: WhatIfOutcome }) {
  const { t, formatCents, formatSignedCents, formatMonth } = useLocale();
  const { months, before, after, difference, bankedMinutes, netPerExtraHourCents } = outcome;
  const [firstMonth] = months;
  const renderTotal = (label: string, field: keyof PayTotals) => (
    <ValueRow
      label={label}
      detail={t('whatIf.beforeAfter', {
        before: formatCents(before[field]),
        after: formatCents(after[field]),
      })}
      value={formatSignedCents(difference[field])}
      tone={getSignTone(difference[field])}
    />
  );
  return (
    <Section title={title}>
      <Row>
        <InsightCard
          value={formatSignedCents(difference.payoutCents)}
          tone={getSignTone(difference.payoutCents)}
          label={t('whatIf.payoutChange', { count: Math.max(months.length, 1) })}
        />
        {netPerExtraHourCents === undefined ? (
          firstMonth &&
          months.length > 1 && (
            <InsightCard
              value={formatSignedCents(firstMonth.difference.payoutCents)}
              label={t('whatIf.firstMonth')}
            />
          )
        ) : (
          <InsightCard value={formatCents(netPerExtraHourCents)} label={t('whatIf.netPerHour')} />
        )}
      </Row>
      <Card gap={0}>
        {renderTotal(t('statement.gross'), 'totalGrossCents')}
        {renderTotal(t('statement.net'), 'netCents')}
        {bankedMinutes !== 0 && (
          <ValueRow
            label={t('whatIf.bankedInMonth')}
            value={formatSignedDuration(bankedMinutes)}
            tone={getSignTone(bankedMinutes)}
          />
        )}
        {firstMonth && <Divider />}
        {firstMonth && <Caption>{t('whatIf.payoutByMonth')}</Caption>}
        {months.map((item) => (
          <ValueRow
            key={item.month}
            label={formatMonth(item.month)}
            value={formatSignedCents(item.difference.payoutCents)}
          />
        ))}
      </Card>
      {outcome.extraMinutes !== 0 && months.length > 1 && (
        <Caption>{t('whatIf.laterMonths')}</Caption>
      )}
    </Section>
  );
}

function tryWhatIf(payroll: Payroll, change: WhatIfChange): WhatIfResult | ValidationError {
  try {
    return calculateWhatIf(payroll, change);
  } catch (error) {
    if (error instanceof ValidationError) return error;
    throw error;
  }
}

export function WhatIfResults() {
  const locale = useLocale();
  const { t } = locale;
  const payroll = usePayroll();
  const change = useValidValues(whatIfChangeSchema);
  const result = useMemo(() => change && tryWhatIf(payroll, change), [payroll, change]);
  if (!change || !result) return <Notice message={t('whatIf.intro')} />;
  if (result instanceof ValidationError)
    return <Notice kind="warning" message={describeValidationError(locale, result)} />;
  const { outcome, paidOutOutcome } = result;
  const month = getMonth(change.date);
  return (
    <>
      {listIncompleteSourceMonths(payroll, month).includes(month) && (
        <IncompleteMonthNotice month={month} />
      )}
      <WhatIfWarnings change={change} changed={result.changed} />
      {paidOutOutcome && <OutcomeSection title={t('whatIf.ifPaidOut')} outcome={paidOutOutcome} />}
      <OutcomeSection
        title={t(paidOutOutcome ? 'whatIf.ifTimeOff' : 'whatIf.result')}
        outcome={outcome}
      />
    </>
  );
}
