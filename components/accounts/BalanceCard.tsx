import { formatSignedDuration } from '@/locales/formatting';
import { InsightCard } from '@/ui/InsightCard';
import { getSignTone } from '@/ui/Text';

export function BalanceCard({ label, minutes }: { label: string; minutes: number }) {
  return (
    <InsightCard label={label} value={formatSignedDuration(minutes)} tone={getSignTone(minutes)} />
  );
}
