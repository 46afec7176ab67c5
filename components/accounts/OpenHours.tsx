import { useMemo } from 'react';

import { useIsLocked, usePayroll, useToday } from '@/context/selectors';
import { calculateOpenHours } from '@/domain/comparison/overtimeAccount';
import { formatDuration } from '@/locales/formatting';
import { useLocale } from '@/locales/LocaleContext';
import { InsightCard } from '@/ui/InsightCard';
import { Notice } from '@/ui/Notice';
import { Row } from '@/ui/Stack';

import { BalanceCard } from './BalanceCard';

export function OpenHours() {
  const { t, formatCents } = useLocale();
  const payroll = usePayroll();
  const today = useToday();
  const isLocked = useIsLocked();
  const { minutes, minutesToCap, value } = useMemo(
    () => calculateOpenHours(payroll, today),
    [payroll, today],
  );
  return (
    <>
      <Row>
        <BalanceCard label={t('accounts.openToday')} minutes={minutes} />
        {minutesToCap !== undefined && (
          <InsightCard label={t('accounts.leftToCap')} value={formatDuration(minutesToCap)} />
        )}
      </Row>
      {value === 'alreadyPaid' && <Notice message={t('accounts.alreadyPaid')} />}
      {typeof value === 'object' && !isLocked && (
        <Row>
          <InsightCard
            label={t('accounts.grossValue')}
            value={formatCents(value.totalGrossCents)}
          />
          <InsightCard label={t('accounts.netValue')} value={formatCents(value.netCents)} />
        </Row>
      )}
    </>
  );
}
