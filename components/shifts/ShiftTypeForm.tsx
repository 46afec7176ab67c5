import { useWatch } from 'react-hook-form';
import { z } from 'zod';

import { useServices } from '@/context/AppContext';
import { useProfile, useToday } from '@/context/selectors';
import { saveRule } from '@/domain/edits/ruleEdits';
import { listDatesWithShiftType, relinkRules, saveShiftType } from '@/domain/edits/shiftTypeEdits';
import { findById } from '@/domain/model/collections';
import { dateSchema, idSchema } from '@/domain/model/fields';
import { supportsShiftTypes } from '@/domain/model/rules/rule';
import { appliesToShiftType, hasRuleEnded } from '@/domain/model/rules/ruleBase';
import { hasSameTimes, type ShiftType, shiftTypeSchema } from '@/domain/model/shift';
import { useLocale } from '@/locales/LocaleContext';
import { Section } from '@/ui/Section';
import { Row, Stack } from '@/ui/Stack';
import { suggestColorPair } from '@/ui/theme/swatches';

import { MultiChoiceField } from '../form/choiceFields';
import { ColorFields } from '../form/ColorFields';
import { DateField } from '../form/DateField';
import { FormPage } from '../form/FormPage';
import { NameField } from '../form/typedFields';
import { useIsFieldShown } from '../form/useField';
import { useSchemaForm } from '../form/useSchemaForm';
import { useProfileEdits } from '../page/useProfileEdits';
import { useRuleHistoryQuestion } from '../rules/useRuleHistoryQuestion';
import { ShiftTimesFields } from './ShiftTimesFields';
import { useShiftTypeDeletion } from './useShiftTypeDeletion';

const formSchema = shiftTypeSchema.safeExtend({
  ruleIds: z.array(idSchema),
  timesStartDate: dateSchema,
});

/** Appears once the times have changed. */
function TimesStartField({ stored }: { stored: ShiftType }) {
  const { t } = useLocale();
  const [start, end, breaks] = useWatch<ShiftType, ['start', 'end', 'breaks']>({
    name: ['start', 'end', 'breaks'],
  });
  if (!useIsFieldShown(['timesStartDate'], !hasSameTimes(stored, { start, end, breaks })))
    return null;
  return (
    <DateField
      name="timesStartDate"
      label={t('shifts.timesStartDate')}
      hint={t('shifts.timesStartHint')}
    />
  );
}

export function ShiftTypeForm({ shiftTypeId }: { shiftTypeId?: string }) {
  const { t } = useLocale();
  const { createId } = useServices();
  const profile = useProfile();
  const today = useToday();
  const { editProfile } = useProfileEdits();
  const askRuleHistory = useRuleHistoryQuestion();
  const confirmDeletion = useShiftTypeDeletion();
  const stored = findById(profile.shiftTypes, shiftTypeId);
  const rules = profile.rules
    .filter(supportsShiftTypes)
    .filter((rule) => !hasRuleEnded(rule, today));
  const form = useSchemaForm(formSchema, {
    ...(stored ?? {
      id: createId(),
      name: '',
      code: '',
      breaks: [],
      ...suggestColorPair(profile.shiftTypes),
    }),
    ruleIds: rules
      .filter((rule) => appliesToShiftType(rule, shiftTypeId ?? ''))
      .map(({ id }) => id),
    timesStartDate: today,
  });

  async function saveForm({ ruleIds, timesStartDate, ...shiftType }: z.infer<typeof formSchema>) {
    const saved = saveShiftType(profile, shiftType, timesStartDate);
    const changedRules = relinkRules({ ...saved, rules }, shiftType.id, ruleIds);
    const history = stored ? await askRuleHistory(changedRules) : {};
    if (!history) return 'cancelled';
    editProfile(
      () =>
        changedRules.reduce(
          (current, rule) => saveRule(current, rule, history.startDate, createId),
          saved,
        ),
      saved.days === profile.days ? undefined : t('shifts.daysUpdated'),
    );
  }

  return (
    <FormPage
      form={form}
      title={t(stored ? 'shifts.edit' : 'shifts.add')}
      helpTopic="shifts"
      onSave={saveForm}
      onDelete={stored && (() => confirmDeletion(stored))}
      findErrorField={({ path }) => (path[0] === 'rules' ? 'ruleIds' : undefined)}
    >
      <Row align="flex-start">
        <Stack style={{ flex: 2 }}>
          <NameField name="name" label={t('common.name')} />
        </Stack>
        <NameField grows name="code" label={t('shifts.code')} autoCapitalize="characters" />
      </Row>
      <ColorFields />
      <Section title={t('shifts.times')}>
        <ShiftTimesFields />
        {stored && listDatesWithShiftType(profile, stored.id).length > 0 && (
          <TimesStartField stored={stored} />
        )}
      </Section>
      {rules.length > 0 && (
        <Section title={t('rules.title')}>
          <MultiChoiceField
            name="ruleIds"
            label={t('shifts.rules')}
            values={rules.map(({ id }) => id)}
            getLabel={(id) => findById(rules, id)?.name ?? ''}
          />
        </Section>
      )}
    </FormPage>
  );
}
