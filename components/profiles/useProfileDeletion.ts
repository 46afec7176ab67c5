import { useDataStore, useServices } from '@/context/AppContext';
import type { ProfileReference } from '@/domain/model/appState';
import { useLocale } from '@/locales/LocaleContext';
import { useAskQuestion } from '@/ui/Dialog';

import type { FormOutcome } from '../form/FormPage';

export function useProfileDeletion(): (
  profile: Pick<ProfileReference, 'id' | 'name'>,
) => Promise<FormOutcome> {
  const { t } = useLocale();
  const { files } = useServices();
  const askQuestion = useAskQuestion();
  const deleteProfile = useDataStore((state) => state.deleteProfile);

  return async ({ id, name }) => {
    const isConfirmed = await askQuestion({
      title: t('common.deleteTitle', { name }),
      message: t('profiles.deleteMessage'),
      answers: [{ label: t('profiles.deleteForever'), value: true, isDestructive: true }],
    });
    if (!isConfirmed) return 'cancelled';
    deleteProfile(id);
    files.deleteCachedCopies();
  };
}
