import { useState } from 'react';

import { Page } from '@/components/page/Page';
import { useProfileEdits } from '@/components/page/useProfileEdits';
import { PresetForm } from '@/components/presets/PresetForm';
import { PresetList } from '@/components/presets/PresetList';
import { useProfile } from '@/context/selectors';
import type { Profile } from '@/domain/model/profile';
import type { PresetId } from '@/domain/presets/presetAnswers';
import { useLocale } from '@/locales/LocaleContext';
import { Text } from '@/ui/Text';

export function PresetsScreen() {
  const { t } = useLocale();
  const profile = useProfile();
  const { editProfile } = useProfileEdits();
  const [presetId, setPresetId] = useState<PresetId>();

  function saveProfile(edited: Profile, closeScreen: () => void) {
    editProfile(() => edited, t('presets.applied'));
    closeScreen();
  }

  if (presetId)
    return (
      <PresetForm
        presetId={presetId}
        profile={profile}
        onApply={saveProfile}
        onBack={() => setPresetId(undefined)}
      />
    );
  return (
    <Page title={t('presets.title')} helpTopic="presets">
      <Text>{t('setup.intros.preset')}</Text>
      <PresetList onSelect={setPresetId} />
    </Page>
  );
}
