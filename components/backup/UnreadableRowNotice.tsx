import { useDataStore } from '@/context/AppContext';
import { useLocale } from '@/locales/LocaleContext';
import type { UnreadableRow } from '@/store/storedData';
import type { ButtonAction } from '@/ui/Button';
import { Notice } from '@/ui/Notice';

import { useProfileDeletion } from '../profiles/useProfileDeletion';
import { useDataExports } from './useDataExports';
import { useRestore } from './useRestore';

export function UnreadableRowNotice({ row }: { row: UnreadableRow }) {
  const { t } = useLocale();
  const { exportRawRows } = useDataExports();
  const { restoreFromFile } = useRestore();
  const confirmDeletion = useProfileDeletion();
  const reference = useDataStore(({ appState }) =>
    appState.profiles.find(({ storageKey }) => storageKey === row.storageKey),
  );
  const actions: ButtonAction[] = [
    { label: t('storage.shareRaw'), onPress: exportRawRows },
    { label: t('backup.restore'), onPress: restoreFromFile },
  ];
  if (reference)
    actions.push({ label: t('common.delete'), onPress: () => confirmDeletion(reference) });
  return (
    <Notice
      kind="warning"
      title={
        reference
          ? t('storage.unreadableProfile', { name: reference.name })
          : t('storage.unreadableSettings')
      }
      message={t(`storage.faults.${row.fault}`)}
      actions={actions}
    />
  );
}
