import { listWorkingTimeHints } from '@/domain/accounts/workingTimeHints';
import type { WhatIfChange } from '@/domain/comparison/whatIfChange';
import { addDays, getMonth } from '@/domain/model/dates';
import { findMinijobNotice } from '@/domain/statement/notices';
import type { Payroll } from '@/domain/statement/payroll';
import { describeHint } from '@/locales/descriptions/days';
import { useLocale } from '@/locales/LocaleContext';
import { Notice } from '@/ui/Notice';

import { describeNotice } from '../statement/StatementNotices';

/** The limits that the change would exceed: those of a Minijob and of working-time law. */
export function WhatIfWarnings({ change, changed }: { change: WhatIfChange; changed: Payroll }) {
  const locale = useLocale();
  const minijobNotice = findMinijobNotice(changed, getMonth(change.date));
  const affectedDates = 'shiftTypeId' in change ? [change.date, addDays(change.date, 1)] : [];
  const hintMessages = affectedDates.flatMap((date) =>
    listWorkingTimeHints(changed.profile, date).map(
      (hint) => `${locale.formatShortDay(date)} ${describeHint(locale, hint)}`,
    ),
  );
  return (
    <>
      {minijobNotice && <Notice {...describeNotice(locale, minijobNotice)} />}
      {hintMessages.map((message) => (
        <Notice key={message} kind="warning" message={message} />
      ))}
    </>
  );
}
