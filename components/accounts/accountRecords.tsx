/** The user's own entries in the time account, for a year or a month. */
import { useAppNavigation } from '@/context/navigation';
import { useProfile } from '@/context/selectors';
import { sortByDate } from '@/domain/model/collections';
import type { TimeCorrection, TimePayout } from '@/domain/model/records';
import { formatDate, formatSignedDuration } from '@/locales/formatting';
import { useLocale } from '@/locales/LocaleContext';
import { ListRow } from '@/ui/ListRow';
import { Section } from '@/ui/Section';

interface PeriodProps {
  /** `YYYY` or `YYYY-MM`. */
  period: string;
}

interface RecordSectionProps extends PeriodProps {
  title: string;
  records: readonly (TimePayout & Partial<TimeCorrection>)[];
  onOpen: (id: string) => void;
}

function RecordSection({ period, title, records, onOpen }: RecordSectionProps) {
  const periodRecords = sortByDate(records.filter(({ date }) => date.startsWith(period)));
  if (periodRecords.length === 0) return null;
  return (
    <Section title={title}>
      {periodRecords.map(({ id, date, minutes, note }) => (
        <ListRow
          key={id}
          title={formatDate(date)}
          subtitle={note}
          value={formatSignedDuration(minutes)}
          onPress={() => onOpen(id)}
        />
      ))}
    </Section>
  );
}

export function CorrectionSection({ period }: PeriodProps) {
  const { t } = useLocale();
  const navigation = useAppNavigation();
  const { timeCorrections } = useProfile();
  return (
    <RecordSection
      period={period}
      title={t('accounts.corrections')}
      records={timeCorrections}
      onOpen={(correctionId) => navigation.navigate('CorrectionEditor', { correctionId })}
    />
  );
}

export function PayoutSection({ period }: PeriodProps) {
  const { t } = useLocale();
  const navigation = useAppNavigation();
  const records = useProfile().timePayouts.map((payout) => ({
    ...payout,
    minutes: -payout.minutes,
  }));
  return (
    <RecordSection
      period={period}
      title={t('accounts.payouts')}
      records={records}
      onOpen={(payoutId) => navigation.navigate('PayoutEditor', { payoutId })}
    />
  );
}
