import { useDataStore, useTrialStore } from '@/context/AppContext';
import { useAppNavigation } from '@/context/navigation';
import { usePayrollSelection, useToday } from '@/context/selectors';
import { addDays } from '@/domain/model/dates';
import { useLocale } from '@/locales/LocaleContext';
import { Icon } from '@/ui/Icon';
import { Caption, type Tone } from '@/ui/Text';
import { Touchable } from '@/ui/Touchable';

const BACKUP_REMINDER_DAY_COUNT = 30;

interface BannerProps {
  icon: string;
  text: string;
  tone?: Tone;
  route: 'Unlock' | 'Backup' | 'Profiles';
}

function Banner({ icon, text, tone = 'accent', route }: BannerProps) {
  const navigation = useAppNavigation();
  return (
    <Touchable
      aria-label={text}
      hitSlop={7}
      onPress={() => navigation.navigate(route)}
      style={{
        flexDirection: 'row',
        alignItems: 'center',
        gap: 6,
        minHeight: 30,
        paddingHorizontal: 14,
      }}
    >
      <Icon name={icon} size={16} tone={tone} />
      <Caption grows tone={tone}>
        {text}
      </Caption>
      <Icon name="chevron_right" size={16} tone={tone} />
    </Touchable>
  );
}

/** The trial, unreadable data, and the reminder that the phone holds the only copy. */
export function CalendarBanners() {
  const { t } = useLocale();
  const today = useToday();
  const trial = useTrialStore((state) => state.status);
  const hasUnreadableRows = useDataStore((state) => state.unreadableRows.length > 0);
  const lastBackupDate = useDataStore((state) => state.appState.lastBackupDate);
  const creationDate = usePayrollSelection(({ profile }) => profile.createdAt.slice(0, 10));
  const isBackupDue = addDays(lastBackupDate ?? creationDate, BACKUP_REMINDER_DAY_COUNT) < today;
  return (
    <>
      {hasUnreadableRows && (
        <Banner
          icon="warning"
          tone="negative"
          text={t('storage.unreadableBanner')}
          route="Profiles"
        />
      )}
      {trial?.type === 'running' && (
        <Banner
          icon="hourglass_top"
          text={t('trial.remaining', { count: trial.remainingDayCount })}
          route="Unlock"
        />
      )}
      {trial?.type === 'expired' && <Banner icon="lock" text={t('trial.expired')} route="Unlock" />}
      {isBackupDue && <Banner icon="save" text={t('backup.reminder')} route="Backup" />}
    </>
  );
}
