import type { Statement } from '@/domain/statement/statement';
import { useLocale } from '@/locales/LocaleContext';
import { Card } from '@/ui/Card';
import { SplitBar } from '@/ui/SplitBar';
import { Stack } from '@/ui/Stack';
import { Caption, Text } from '@/ui/Text';

export function PayoutCard({ statement }: { statement: Statement }) {
  const { t, formatCents, formatSignedCents } = useLocale();
  const { payoutCents, netCents, taxCents, contributionCents, totalGrossCents } = statement;
  return (
    <Card surface="card">
      <Stack accessible gap={0}>
        <Text variant="section" tone="accent">
          {t(payoutCents < 0 ? 'statement.owed' : 'calendar.payout')}
        </Text>
        <Text fitsLine variant="headline" tone={payoutCents < 0 ? 'negative' : 'text'}>
          {formatCents(Math.abs(payoutCents))}
        </Text>
        <Caption>{t('statement.fromGross', { amount: formatCents(totalGrossCents) })}</Caption>
        {payoutCents !== netCents && (
          <Caption>
            {t('statement.afterNetSum', { amount: formatSignedCents(payoutCents - netCents) })}
          </Caption>
        )}
      </Stack>
      {totalGrossCents > 0 && (
        <SplitBar
          formatValue={formatCents}
          parts={[
            { label: t('statement.net'), value: netCents, color: 'accent' },
            { label: t('statement.taxes'), value: taxCents, color: 'text' },
            { label: t('statement.contributions'), value: contributionCents, color: 'outline' },
          ]}
        />
      )}
    </Card>
  );
}
