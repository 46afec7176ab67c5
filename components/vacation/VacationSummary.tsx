import { useToday } from '@/context/selectors';
import type { VacationYear } from '@/domain/accounts/vacation';
import { getYear } from '@/domain/model/dates';
import { formatDate } from '@/locales/formatting';
import { useLocale } from '@/locales/LocaleContext';
import { Card } from '@/ui/Card';
import { Notice } from '@/ui/Notice';
import { SplitBar } from '@/ui/SplitBar';
import { Stack } from '@/ui/Stack';
import { Text } from '@/ui/Text';
import { ValueRow } from '@/ui/ValueRow';

import { useProfileEdits } from '../page/useProfileEdits';

/** Carried-over days lapse only after the employer's notice, so the app drops them only when told to. */
function ExpiryNotice({ vacation }: { vacation: VacationYear }) {
  const { t, formatNumber } = useLocale();
  const isOverdue = useToday() > vacation.expiryDate;
  const { tryEditProfile } = useProfileEdits();
  const year = getYear(vacation.expiryDate);
  const texts = {
    count: vacation.expiringDayCount,
    value: formatNumber(vacation.expiringDayCount),
    date: formatDate(vacation.expiryDate),
  };

  function confirmExpiry() {
    tryEditProfile(
      ({ vacationYears }) => ({
        vacationYears: {
          ...vacationYears,
          [year]: { ...vacationYears[year], isCarryOverExpired: true },
        },
      }),
      t('vacation.dropped'),
    );
  }

  return isOverdue ? (
    <Notice
      message={t('vacation.overdue', texts)}
      actions={[{ label: t('vacation.confirmExpiry'), onPress: confirmExpiry }]}
    />
  ) : (
    <Notice kind="warning" message={t('vacation.expiring', texts)} />
  );
}

export function VacationSummary({ vacation }: { vacation: VacationYear }) {
  const { t, formatNumber } = useLocale();
  const { remainingDayCount, expiringDayCount, isCarryOverExpired } = vacation;
  return (
    <>
      <Card surface="card">
        <Stack accessible gap={0}>
          <Text variant="section" tone="accent">
            {t('vacation.remaining')}
          </Text>
          <Text variant="headline" tone={remainingDayCount < 0 ? 'negative' : 'text'}>
            {t('common.dayCount', {
              count: remainingDayCount,
              value: formatNumber(remainingDayCount),
            })}
          </Text>
        </Stack>
        <SplitBar
          formatValue={formatNumber}
          parts={[
            { label: t('vacation.taken'), value: vacation.takenDayCount, color: 'text' },
            { label: t('vacation.planned'), value: vacation.plannedDayCount, color: 'outline' },
            { label: t('vacation.unplanned'), value: remainingDayCount, color: 'accent' },
          ]}
        />
      </Card>
      <Card gap={0}>
        <ValueRow
          label={t('vacation.entitlement')}
          value={formatNumber(vacation.entitlementDayCount)}
        />
        <ValueRow
          label={t('vacation.carriedOver')}
          value={formatNumber(vacation.carriedOverDayCount)}
        />
        {isCarryOverExpired && (
          <ValueRow label={t('vacation.expired')} value={formatNumber(-expiringDayCount)} />
        )}
      </Card>
      {expiringDayCount > 0 && !isCarryOverExpired && <ExpiryNotice vacation={vacation} />}
    </>
  );
}
