import { useAppEnvironment } from '@/context/AppContext';
import { getActivePayroll, useToday } from '@/context/selectors';
import { serializeBackup } from '@/formats/backup';
import { serializeIcs } from '@/formats/ics';
import { buildDaysExport } from '@/formats/reports/buildReport';
import { serializeCsv } from '@/formats/reports/csv';
import { useLocale } from '@/locales/LocaleContext';
import { serializeRawRows } from '@/store/storedData';
import { useAskQuestion } from '@/ui/Dialog';

import { useSharing } from '../reports/useSharing';

export function useDataExports() {
  const locale = useLocale();
  const { dataStore, services } = useAppEnvironment();
  const today = useToday();
  const askQuestion = useAskQuestion();
  const { shareText } = useSharing();
  const getFileName = (kind: 'backup' | 'days' | 'shifts' | 'raw') =>
    `Schichtwert-${locale.t(`backup.fileNames.${kind}`)}-${today}`;
  const getPayroll = () => getActivePayroll(dataStore.getState());

  /** The share sheet resolves alike whether the user stored the file or cancelled. */
  const confirmBackupStored = () =>
    askQuestion({
      title: locale.t('backup.storedTitle'),
      message: locale.t('backup.storedMessage'),
      answers: [{ label: locale.t('backup.stored'), value: true }],
      cancelLabel: locale.t('backup.notStored'),
    });

  async function exportBackup() {
    const { appState, profiles, recordBackup } = dataStore.getState();
    const backup = {
      exportDate: today,
      settings: appState.settings,
      profiles: Object.values(profiles),
    };
    const isShared = await shareText(getFileName('backup'), 'json', () => serializeBackup(backup));
    if (isShared && (await confirmBackupStored())) recordBackup(today);
  }

  return {
    exportBackup,
    exportDays: () =>
      shareText(getFileName('days'), 'csv', () =>
        serializeCsv(locale, buildDaysExport(locale, getPayroll())),
      ),
    exportShifts: () =>
      shareText(getFileName('shifts'), 'ics', () => serializeIcs(getPayroll().profile, today)),
    exportRawRows: () =>
      shareText(getFileName('raw'), 'json', () => serializeRawRows(services.storage)),
  };
}
