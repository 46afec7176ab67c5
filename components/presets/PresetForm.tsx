import { useIsFocused } from '@react-navigation/native';
import { FormProvider } from 'react-hook-form';
import { z } from 'zod';

import { useServices } from '@/context/AppContext';
import { useToday } from '@/context/selectors';
import { getFirstUsedMonth } from '@/domain/edits/ruleEdits';
import { getFirstDate, getMonth } from '@/domain/model/dates';
import { dateSchema } from '@/domain/model/fields';
import { findInForce, getInForce } from '@/domain/model/history';
import type { Profile } from '@/domain/model/profile';
import { buildPreset } from '@/domain/presets/buildPreset';
import { applyPreset, type PresetRuleName } from '@/domain/presets/preset';
import {
  presetAnswersSchema,
  type PresetId,
  suggestPresetAnswers,
} from '@/domain/presets/presetAnswers';
import { useLocale } from '@/locales/LocaleContext';
import { useBackButton } from '@/ui/Sheet/useBackButton';

import { DateField } from '../form/DateField';
import { SubmitButton } from '../form/SubmitButton';
import { useConfirmDiscard, useDiscardGuard } from '../form/useDiscardGuard';
import { useSchemaForm } from '../form/useSchemaForm';
import { Page } from '../page/Page';
import { PresetFields } from './PresetFields';
import { PresetPreview } from './PresetPreview';

const formSchema = presetAnswersSchema.and(z.object({ startDate: dateSchema.optional() }));

interface Props {
  presetId: PresetId;
  /** A stored profile, or the draft of the first run. */
  profile: Profile;
  /** `closeScreen` leaves the screen without the question on unsaved edits. */
  onApply: (profile: Profile, closeScreen: () => void) => void;
  onBack: () => void;
}

export function PresetForm({ presetId, profile, onApply, onBack }: Props) {
  const { t } = useLocale();
  const { createId } = useServices();
  const today = useToday();
  const currentMonth = getMonth(today);
  const hasPastMonths = getFirstUsedMonth(profile) < currentMonth;
  const getRuleName = (nameKey: PresetRuleName) => t(`presets.ruleNames.${nameKey}`);
  const form = useSchemaForm(formSchema, {
    ...suggestPresetAnswers(
      presetId,
      getInForce(profile.contractTerms, today),
      findInForce(profile.payRates, today) ?? profile.payRates[0],
    ),
    startDate: hasPastMonths ? getFirstDate(currentMonth) : undefined,
  });

  const { isDirty } = form.formState;
  const closeScreen = useDiscardGuard(isDirty);
  const confirmDiscard = useConfirmDiscard();
  useBackButton(useIsFocused() ? () => void leaveForm() : undefined);

  async function leaveForm() {
    if (!isDirty || (await confirmDiscard())) onBack();
  }

  function applyAnswers(answers: z.infer<typeof formSchema>) {
    onApply(
      applyPreset(profile, buildPreset(answers), {
        startDate: answers.startDate,
        today,
        createId,
        getRuleName,
      }),
      closeScreen,
    );
  }

  return (
    <FormProvider {...form}>
      <Page
        title={t(`presets.names.${presetId}`)}
        helpTopic="presets"
        onBack={() => void leaveForm()}
        footer={<SubmitButton form={form} label={t('presets.apply')} onSubmit={applyAnswers} />}
      >
        <PresetFields presetId={presetId} />
        {hasPastMonths && (
          <DateField
            name="startDate"
            label={t('common.validFrom')}
            hint={t('presets.startDateHint')}
            placeholder={t('common.fromBeginning')}
          />
        )}
        <PresetPreview profile={profile} getRuleName={getRuleName} />
      </Page>
    </FormProvider>
  );
}
