import { useIsLocked, usePayroll, useToday } from '@/context/selectors';
import { sumOvertimeMovements } from '@/domain/comparison/overtimeAccount';
import { formatSignedDuration } from '@/locales/formatting';
import { useLocale } from '@/locales/LocaleContext';
import { Card, Divider } from '@/ui/Card';
import { getSignTone } from '@/ui/Text';
import { ValueRow } from '@/ui/ValueRow';

export function OvertimeMovements({ year }: { year: number }) {
  const { t, formatCents } = useLocale();
  const movements = sumOvertimeMovements(usePayroll(), year, useToday());
  const showsAmount = !useIsLocked() && movements.paidOutCents > 0;
  return (
    <Card gap={0}>
      <ValueRow
        label={t('accounts.fromPreviousYear')}
        value={formatSignedDuration(movements.openingMinutes)}
      />
      <ValueRow
        label={t('accounts.earned')}
        value={formatSignedDuration(movements.earnedMinutes)}
      />
      <ValueRow label={t('accounts.taken')} value={formatSignedDuration(-movements.takenMinutes)} />
      <ValueRow
        label={t('accounts.corrections')}
        value={formatSignedDuration(movements.correctionMinutes)}
      />
      <ValueRow
        label={t('accounts.paidOut')}
        detail={
          showsAmount
            ? t('accounts.grossAmount', { amount: formatCents(movements.paidOutCents) })
            : undefined
        }
        value={formatSignedDuration(-movements.paidOutMinutes)}
      />
      <Divider />
      <ValueRow
        isTotal
        label={t('accounts.open')}
        value={formatSignedDuration(movements.openMinutes)}
        tone={getSignTone(movements.openMinutes)}
      />
    </Card>
  );
}
