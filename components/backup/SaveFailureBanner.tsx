import { useDataStore } from '@/context/AppContext';
import { useLocale } from '@/locales/LocaleContext';
import { Notice } from '@/ui/Notice';
import { Stack } from '@/ui/Stack';
import { SPACE } from '@/ui/theme/theme';

/** Stays on every screen for as long as an edit exists only in memory. */
export function SaveFailureBanner() {
  const { t } = useLocale();
  const hasFailedWrite = useDataStore((state) => state.hasFailedWrite);
  const flushWrites = useDataStore((state) => state.flushWrites);
  if (!hasFailedWrite) return null;
  return (
    <Stack style={{ paddingHorizontal: SPACE.gap, paddingBottom: SPACE.gap }}>
      <Notice
        kind="warning"
        message={t('storage.writeFailed')}
        actions={[{ label: t('common.retry'), onPress: flushWrites }]}
      />
    </Stack>
  );
}
