import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { FormProvider } from 'react-hook-form';

import { useDataStore, useServices } from '@/context/AppContext';
import { useCurrentMonth } from '@/context/selectors';
import type { Profile } from '@/domain/model/profile';
import { DEFAULT_CONTRACT_TERMS, DEFAULT_TAX_TERMS } from '@/domain/model/terms';
import type { PresetId } from '@/domain/presets/presetAnswers';
import { selectTaxTable } from '@/domain/tax/taxTables';
import { useLocale } from '@/locales/LocaleContext';
import { Button } from '@/ui/Button';
import { useBackButton } from '@/ui/Sheet/useBackButton';
import { Stack } from '@/ui/Stack';
import { Text } from '@/ui/Text';
import { SPACE } from '@/ui/theme/theme';

import { useDiscardGuard } from '../form/useDiscardGuard';
import { useSchemaForm } from '../form/useSchemaForm';
import { Page } from '../page/Page';
import { PresetForm } from '../presets/PresetForm';
import { PresetList } from '../presets/PresetList';
import { SETUP_STEPS } from './setupSteps';
import { createProfileFromSetup, setupSchema } from './setupValues';

/** Creates a profile in short steps. Nothing is stored before the last one. */
export function ProfileSetup() {
  const { t } = useLocale();
  const { createId, clock } = useServices();
  const addProfile = useDataStore((state) => state.addProfile);
  const [stepIndex, setStepIndex] = useState(0);
  const [draft, setDraft] = useState<{ profile: Profile; presetId: PresetId }>();
  const form = useSchemaForm(setupSchema, {
    ...DEFAULT_CONTRACT_TERMS,
    ...DEFAULT_TAX_TERMS,
    name: '',
    state: undefined,
    type: 'hourly',
    healthExtraPercent: selectTaxTable(useCurrentMonth()).insurance.averageHealthExtraPercent,
  });
  const step = SETUP_STEPS[stepIndex];
  const stepKey = step?.key ?? 'preset';
  const openPreviousStep = stepIndex > 0 && !draft ? () => setStepIndex(stepIndex - 1) : undefined;
  useDiscardGuard(form.formState.isDirty);
  useBackButton(useIsFocused() ? openPreviousStep : undefined);

  async function openNextStep() {
    if (!(await form.trigger(step?.fieldNames, { shouldFocus: true }))) return;
    const { childAllowanceCount, isParent } = form.getValues();
    if (stepKey === 'tax' && childAllowanceCount > 0 && !isParent) {
      form.setValue('isParent', true);
      form.setValue('childrenUnder25Count', Math.ceil(childAllowanceCount));
    }
    setStepIndex(stepIndex + 1);
  }

  function finishSteps(presetId?: PresetId) {
    return form.handleSubmit((values) => {
      const profile = createProfileFromSetup(
        values,
        createId(),
        new Date(clock.getMilliseconds()).toISOString(),
      );
      if (presetId) setDraft({ profile, presetId });
      else addProfile(profile);
    })();
  }

  if (draft)
    return (
      <PresetForm
        {...draft}
        onApply={(profile) => addProfile(profile)}
        onBack={() => setDraft(undefined)}
      />
    );
  return (
    <FormProvider {...form}>
      <Page
        key={stepKey}
        title={t('profiles.add')}
        onBack={openPreviousStep}
        footer={
          step ? (
            <Button label={t('common.next')} onPress={openNextStep} />
          ) : (
            <Button
              variant="outlined"
              label={t('setup.skipPreset')}
              onPress={() => finishSteps()}
            />
          )
        }
      >
        <Stack gap={0} style={{ marginBottom: SPACE.gap }}>
          <Text
            variant="section"
            tone="accent"
          >{`${stepIndex + 1}/${SETUP_STEPS.length + 1}`}</Text>
          <Text role="heading" variant="headline">
            {t(`setup.titles.${stepKey}`)}
          </Text>
          <Text tone="accent">{t(`setup.intros.${stepKey}`)}</Text>
        </Stack>
        {step ? (
          <step.Fields />
        ) : (
          <PresetList onSelect={(presetId) => void finishSteps(presetId)} />
        )}
      </Page>
    </FormProvider>
  );
}
