import { type ReactNode, useMemo } from 'react';

import { useIsLocked, usePayroll } from '@/context/selectors';
import { listWorkingTimeHints } from '@/domain/accounts/workingTimeHints';
import { calculateDayEarnings, type DayEarnings } from '@/domain/earnings/dayEarnings';
import { sumAmounts } from '@/domain/earnings/line';
import { findPayTerms, isPaidByWorkedHours } from '@/domain/earnings/rates';
import { setDayEntry } from '@/domain/edits/dayEdits';
import type { IsoDate } from '@/domain/model/dates';
import { dayEntrySchema, isRostered } from '@/domain/model/day';
import { createPayroll } from '@/domain/statement/payroll';
import { describeHint } from '@/locales/descriptions/days';
import { formatDuration } from '@/locales/formatting';
import { useLocale } from '@/locales/LocaleContext';
import { Card } from '@/ui/Card';
import { InsightCard } from '@/ui/InsightCard';
import { Notice } from '@/ui/Notice';
import { Section } from '@/ui/Section';
import { Row } from '@/ui/Stack';

import { useLastValidValues } from '../form/useSchemaForm';
import { LineRow } from '../statement/LineRow';
import { ShiftTimeline } from './ShiftTimeline';

function EarningsSection({ earnings }: { earnings: DayEarnings }) {
  const { t } = useLocale();
  if (earnings.shifts.length === 0 && earnings.lines.length === 0) return null;
  return (
    <Section title={t('day.earnings')}>
      {earnings.shifts.map((shift, index) => (
        <Card key={index}>
          <ShiftTimeline shift={shift} />
        </Card>
      ))}
      {earnings.lines.length > 0 && (
        <Card gap={0}>
          {earnings.lines.map((line, index) => (
            <LineRow key={index} line={line} />
          ))}
        </Card>
      )}
    </Section>
  );
}

/** Surrounds the shift fields with what the day comes to, calculated from the form as it is edited. */
export function DayResults({ date, children }: { date: IsoDate; children: ReactNode }) {
  const locale = useLocale();
  const { t } = locale;
  const stored = usePayroll();
  const isLocked = useIsLocked();
  const entry = useLastValidValues(dayEntrySchema);
  const draft = useMemo(
    () => (entry ? createPayroll(setDayEntry(stored.profile, date, entry), stored) : stored),
    [stored, date, entry],
  );
  const { workedMinutes, isEmployed, isTargetDay, status } = draft.getDayTime(date);
  const isUncountedAbsence = !!status && isEmployed && !isTargetDay && !isRostered(entry);
  const payTerms = isLocked ? undefined : findPayTerms(draft.profile, date);
  const earnings = payTerms && calculateDayEarnings(draft, date);
  return (
    <>
      <Row>
        <InsightCard
          value={locale.formatDecimalHours(workedMinutes)}
          label={t('day.worked', { duration: formatDuration(workedMinutes) })}
        />
        {earnings && (
          <InsightCard
            value={locale.formatCents(sumAmounts(earnings.lines))}
            label={t(isPaidByWorkedHours(payTerms) ? 'day.grossEarned' : 'day.onTopOfSalary')}
          />
        )}
      </Row>
      {!isEmployed && <Notice message={t('day.outsideEmployment')} />}
      {children}
      {isUncountedAbsence && <Notice message={t('day.uncountedAbsence')} />}
      {listWorkingTimeHints(draft.profile, date).map((hint) => (
        <Notice key={hint.type} kind="warning" message={describeHint(locale, hint)} />
      ))}
      {earnings && <EarningsSection earnings={earnings} />}
    </>
  );
}
