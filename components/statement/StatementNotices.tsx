import { usePayroll } from '@/context/selectors';
import { groupBy } from '@/domain/model/collections';
import { getMonthNumber, getYear, type IsoMonth } from '@/domain/model/dates';
import {
  listIncompleteSourceMonths,
  listStatementNotices,
  type StatementNotice,
} from '@/domain/statement/notices';
import { formatDate } from '@/locales/formatting';
import type { Locale } from '@/locales/locale';
import { useLocale } from '@/locales/LocaleContext';
import { Notice, type NoticeKind } from '@/ui/Notice';

import { IncompleteMonthNotice } from '../calendar/IncompleteMonthNotice';

export function describeNotice(
  { t, formatCents, formatShortMonthName }: Locale,
  notice: StatementNotice,
): { kind: NoticeKind; message: string } {
  switch (notice.type) {
    case 'daysBeforePayRate':
      return {
        kind: 'warning',
        message: t('statement.notices.daysBeforePayRate', {
          date: formatDate(notice.firstPaidDate),
        }),
      };
    case 'missingTaxTable':
    case 'fixedTaxYear':
    case 'provisionalTaxTable':
      return {
        kind: notice.type === 'provisionalTaxTable' ? 'info' : 'warning',
        message: t(`statement.notices.${notice.type}`, {
          year: notice.year,
          tableYear: notice.tableYear,
        }),
      };
    case 'estimatedMonths': {
      const months = [...groupBy(notice.months, getYear)]
        .map(
          ([year, group]) =>
            `${group.map(getMonthNumber).map(formatShortMonthName).join(', ')} ${year}`,
        )
        .join('; ');
      return { kind: 'info', message: t('statement.notices.estimatedMonths', { months }) };
    }
    case 'privatePremium':
      return {
        kind: 'info',
        message: t('statement.notices.privatePremium', {
          amount: formatCents(notice.premiumCents),
        }),
      };
    case 'minijobLimit': {
      const amounts = {
        amount: formatCents(Math.abs(notice.remainingCents)),
        limit: formatCents(notice.limitCents),
      };
      return notice.remainingCents < 0
        ? { kind: 'warning', message: t('statement.notices.minijobExceeded', amounts) }
        : { kind: 'info', message: t('statement.notices.minijobRemaining', amounts) };
    }
  }
}

export function StatementNotices({ month }: { month: IsoMonth }) {
  const locale = useLocale();
  const payroll = usePayroll();
  return (
    <>
      {listIncompleteSourceMonths(payroll, month).map((sourceMonth) => (
        <IncompleteMonthNotice
          key={sourceMonth}
          month={sourceMonth}
          isAllowanceSource={sourceMonth !== month}
        />
      ))}
      {listStatementNotices(payroll, month).map((notice) => (
        <Notice key={notice.type} {...describeNotice(locale, notice)} />
      ))}
    </>
  );
}
