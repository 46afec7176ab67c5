import { Page } from '@/components/page/Page';
import { useTrialStore } from '@/context/AppContext';
import { useLocale } from '@/locales/LocaleContext';
import { BillingError } from '@/services/billing';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { ListRow } from '@/ui/ListRow';
import { Section } from '@/ui/Section';
import { showErrorToast } from '@/ui/Toast';

const FEATURES = [
  { key: 'pay', icon: 'receipt_long' },
  { key: 'templates', icon: 'bookmarks' },
  { key: 'layouts', icon: 'palette' },
] as const;

export function UnlockScreen() {
  const { t } = useLocale();
  const { status, requestUnlock } = useTrialStore((state) => state);
  const isUnlocked = status?.type === 'unlocked';

  async function sendRequest(request: 'purchase' | 'restore') {
    try {
      if ((await requestUnlock(request)) === 'cancelled')
        showErrorToast(t(`trial.cancelled.${request}`));
    } catch (error) {
      showErrorToast(
        t(`trial.failures.${error instanceof BillingError ? error.reason : 'notStored'}`),
      );
    }
  }

  const footer = (
    <>
      <Button label={t('trial.purchase')} onPress={() => sendRequest('purchase')} />
      <Button variant="text" label={t('trial.restore')} onPress={() => sendRequest('restore')} />
    </>
  );
  return (
    <Page title={t('trial.title')} helpTopic="trial" footer={!isUnlocked && footer}>
      {isUnlocked ? (
        <EmptyState icon="verified" title={t('trial.unlocked')} message={t('trial.thanks')} />
      ) : (
        <EmptyState
          icon="hourglass_top"
          title={
            status?.type === 'running'
              ? t('trial.remaining', { count: status.remainingDayCount })
              : t('trial.expired')
          }
          message={t('trial.staysFree')}
        />
      )}
      <Section title={t('trial.includes')}>
        {FEATURES.map(({ key, icon }) => (
          <ListRow key={key} icon={icon} title={t(`trial.features.${key}`)} />
        ))}
      </Section>
    </Page>
  );
}
