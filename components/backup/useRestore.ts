import { useAppEnvironment } from '@/context/AppContext';
import { findById } from '@/domain/model/collections';
import { DocumentError } from '@/domain/model/document';
import type { Profile } from '@/domain/model/profile';
import { type Backup, MAX_BACKUP_BYTES, parseBackup } from '@/formats/backup';
import { describeBackupError } from '@/locales/descriptions/errors';
import { formatDate } from '@/locales/formatting';
import { useLocale } from '@/locales/LocaleContext';
import { useAskQuestion } from '@/ui/Dialog';
import { showErrorToast, showToast } from '@/ui/Toast';

export function useRestore() {
  const locale = useLocale();
  const { t } = locale;
  const { dataStore, services } = useAppEnvironment();
  const askQuestion = useAskQuestion();

  function describeProfiles(profiles: readonly Profile[]): string {
    return profiles
      .map(({ name, days, rules }) => {
        const dayCount = Object.keys(days).length;
        return `${name}: ${t('common.dayCount', { count: dayCount, value: dayCount })}, ${t('backup.ruleCount', { count: rules.length })}`;
      })
      .join('\n');
  }

  function confirmRestore(backup: Backup) {
    const storedProfiles = Object.values(dataStore.getState().profiles);
    const replaced = describeProfiles(
      storedProfiles.filter(({ id }) => findById(backup.profiles, id)),
    );
    const kept = describeProfiles(
      storedProfiles.filter(({ id }) => !findById(backup.profiles, id)),
    );
    const paragraphs = [
      `${t('backup.holds', { date: formatDate(backup.exportDate) })}\n${describeProfiles(backup.profiles)}`,
      replaced && `${t('backup.replaces')}\n${replaced}`,
      kept && `${t('backup.keeps')}\n${kept}`,
    ];
    return askQuestion({
      title: t('backup.confirmTitle'),
      message: paragraphs.filter(Boolean).join('\n\n'),
      answers: [{ label: t('backup.confirm'), value: true }],
    });
  }

  async function restoreFromFile() {
    try {
      const file = await services.files.pickFile();
      if (!file) return;
      if (file.sizeBytes > MAX_BACKUP_BYTES) throw new DocumentError('tooLarge');
      const backup = parseBackup(await file.readText());
      if (!(await confirmRestore(backup))) return;
      dataStore.getState().restoreBackup(backup);
      if (await dataStore.getState().flushWrites()) showToast({ message: t('backup.restored') });
    } catch (error) {
      const message = `${describeBackupError(locale, error)} ${t('backup.unchanged')}`;
      await askQuestion({
        title: t('backup.refusedTitle'),
        message,
        answers: [],
        cancelLabel: t('common.close'),
      });
    }
  }

  async function revertRestore() {
    const answers = [{ label: t('backup.revertConfirm'), value: true }];
    if (
      !(await askQuestion({
        title: t('backup.revertTitle'),
        message: t('backup.revertMessage'),
        answers,
      }))
    )
      return;
    try {
      await dataStore.getState().revertRestore();
      showToast({ message: t('backup.reverted') });
    } catch {
      showErrorToast(t('storage.writeFailed'));
    }
  }

  return { restoreFromFile, revertRestore };
}
