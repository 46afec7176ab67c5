import type { ReactNode } from 'react';

import { useAppNavigation } from '@/context/navigation';
import { useIsLocked, usePayrollSelection } from '@/context/selectors';
import { useLocale } from '@/locales/LocaleContext';
import { EmptyState } from '@/ui/EmptyState';

/** Pay is computed only while the app is not locked and a wage is known. */
export function useCanShowPay(): boolean {
  const hasPayRate = usePayrollSelection(({ profile }) => profile.payRates.length > 0);
  return !useIsLocked() && hasPayRate;
}

/** Shows its children, or the reason why no pay can be shown. */
export function PayGate({ children }: { children?: ReactNode }) {
  const { t } = useLocale();
  const navigation = useAppNavigation();
  const isLocked = useIsLocked();
  if (useCanShowPay()) return children;
  return isLocked ? (
    <EmptyState
      icon="lock"
      title={t('trial.expired')}
      message={t('trial.payLocked')}
      action={{ label: t('trial.unlock'), onPress: () => navigation.navigate('Unlock') }}
    />
  ) : (
    <EmptyState
      icon="euro"
      title={t('statement.noWageTitle')}
      message={t('statement.noWageMessage')}
      action={{
        label: t('settings.enterWage'),
        onPress: () => navigation.navigate('PayRateEditor', {}),
      }}
    />
  );
}
