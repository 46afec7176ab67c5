import { useDataExports } from '@/components/backup/useDataExports';
import { useRestore } from '@/components/backup/useRestore';
import { Page } from '@/components/page/Page';
import { useDataStore } from '@/context/AppContext';
import { formatDate } from '@/locales/formatting';
import { useLocale } from '@/locales/LocaleContext';
import { Button } from '@/ui/Button';
import { ListRow } from '@/ui/ListRow';
import { Notice } from '@/ui/Notice';
import { Section } from '@/ui/Section';

export function BackupScreen() {
  const { t } = useLocale();
  const { appState, profiles, payroll } = useDataStore((state) => state);
  const { exportBackup, exportDays, exportShifts } = useDataExports();
  const { restoreFromFile, revertRestore } = useRestore();
  const { lastBackupDate, replacedData } = appState;
  const hasProfiles = Object.keys(profiles).length > 0;
  return (
    <Page title={t('backup.title')} helpTopic="backup">
      <Notice
        title={
          lastBackupDate
            ? t('backup.last', { date: formatDate(lastBackupDate) })
            : t('backup.never')
        }
        message={t('backup.onlyCopy')}
      />
      {hasProfiles && <Button icon="save" label={t('backup.export')} onPress={exportBackup} />}
      <Button
        variant={hasProfiles ? 'outlined' : 'filled'}
        icon="folder_open"
        label={t('backup.pickFile')}
        onPress={restoreFromFile}
      />
      {replacedData && (
        <Button variant="text" icon="undo" label={t('backup.revert')} onPress={revertRestore} />
      )}
      {payroll && (
        <Section title={t('backup.forOtherApps')}>
          <ListRow
            icon="table_chart"
            title={t('backup.csv')}
            subtitle={t('backup.csvHint')}
            onPress={() => void exportDays()}
          />
          <ListRow
            icon="calendar_month"
            title={t('backup.ics')}
            subtitle={t('backup.icsHint')}
            onPress={() => void exportShifts()}
          />
        </Section>
      )}
    </Page>
  );
}
