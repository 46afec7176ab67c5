import { useDataStore } from '@/context/AppContext';
import { useLocale } from '@/locales/LocaleContext';
import { Button, type ButtonAction } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { Header } from '@/ui/Header';
import { Screen } from '@/ui/Screen';

import { useDataExports } from './useDataExports';

interface Props {
  message: string;
  onRetry: ButtonAction['onPress'];
}

/** Shown when loading or rendering has failed. It works without the navigator. */
export function Recovery({ message, onRetry }: Props) {
  const { t } = useLocale();
  const { exportBackup, exportRawRows } = useDataExports();
  const hasProfiles = useDataStore((state) => Object.keys(state.profiles).length > 0);
  const changeSettings = useDataStore((state) => state.changeSettings);

  /** A fault that one profile causes must not keep the others from opening. */
  function openProfilePicker() {
    changeSettings({ activeProfileId: undefined });
    return onRetry();
  }

  return (
    <Screen header={<Header />}>
      <EmptyState
        icon="error"
        title={t('storage.recoveryTitle')}
        message={message}
        action={{ label: t('common.retry'), onPress: onRetry }}
      >
        {hasProfiles && (
          <Button variant="outlined" label={t('backup.export')} onPress={exportBackup} />
        )}
        {hasProfiles && (
          <Button variant="text" label={t('menu.switchProfile')} onPress={openProfilePicker} />
        )}
        <Button variant="text" label={t('storage.shareRaw')} onPress={exportRawRows} />
      </EmptyState>
    </Screen>
  );
}
