import type { TimeTotals } from '@/domain/accounts/dayTime';
import { formatDuration, formatSignedDuration } from '@/locales/formatting';
import { useLocale } from '@/locales/LocaleContext';
import { getSignTone } from '@/ui/Text';
import { ValueRow } from '@/ui/ValueRow';

/** worked + credited − target = overtime. */
export function TimeTotalRows({ totals }: { totals: TimeTotals }) {
  const { t, formatDecimalHours } = useLocale();
  const renderRow = (label: string, minutes: number) => (
    <ValueRow
      label={label}
      secondaryValue={formatDecimalHours(minutes)}
      value={formatDuration(minutes)}
    />
  );
  return (
    <>
      {renderRow(t('accounts.worked'), totals.workedMinutes)}
      {totals.creditedMinutes > 0 && renderRow(t('accounts.credited'), totals.creditedMinutes)}
      {renderRow(t('accounts.target'), totals.targetMinutes)}
      <ValueRow
        isTotal
        label={t('accounts.overtime')}
        value={formatSignedDuration(totals.overtimeMinutes)}
        tone={getSignTone(totals.overtimeMinutes)}
      />
    </>
  );
}
