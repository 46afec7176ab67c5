import type { Profile } from '@/domain/model/profile';
import { buildPreset } from '@/domain/presets/buildPreset';
import {
  createPresetRules,
  listReplacedRules,
  type Preset,
  type PresetRuleName,
} from '@/domain/presets/preset';
import { presetAnswersSchema } from '@/domain/presets/presetAnswers';
import { describeRule } from '@/locales/descriptions/rules';
import type { Locale } from '@/locales/locale';
import { useLocale } from '@/locales/LocaleContext';
import { ListRow } from '@/ui/ListRow';
import { Notice } from '@/ui/Notice';
import { Section } from '@/ui/Section';
import { Caption } from '@/ui/Text';

import { useValidValues } from '../form/useSchemaForm';
import { RULE_FORMS } from '../rules/ruleForms';

function describeSettings(
  { t, formatNumber, formatCents }: Locale,
  { terms = {}, payRate }: Preset,
): string {
  return [
    terms.weeklyTargetHours &&
      t('settings.hoursPerWeek', { hours: formatNumber(terms.weeklyTargetHours) }),
    terms.hourlyPayBasis &&
      payRate?.monthlyHours &&
      t('presets.settings.fixedHours', { hours: formatNumber(payRate.monthlyHours) }),
    payRate?.allowanceBaseCents &&
      t('presets.settings.allowanceBase', { amount: formatCents(payRate.allowanceBaseCents) }),
    terms.allowanceDelayMonths && t('presets.settings.delay'),
    terms.overtimePeriod === 'payout' && t('presets.settings.overtimeOnPayout'),
    terms.sickAllowanceMethod === 'average' && t('presets.settings.averageWhenSick'),
    terms.vacationCreditMethod === 'planned' && t('presets.settings.plannedVacation'),
  ]
    .filter(Boolean)
    .join('\n');
}

interface Props {
  profile: Profile;
  getRuleName: (nameKey: PresetRuleName) => string;
}

/** Shows what the preset will create and replace, from the answers so far. */
export function PresetPreview({ profile, getRuleName }: Props) {
  const locale = useLocale();
  const { t } = locale;
  const answers = useValidValues(presetAnswersSchema);
  const preset = answers && buildPreset(answers);
  const rules = preset
    ? createPresetRules(preset, { startDate: undefined, createId: () => 'preview', getRuleName })
    : [];
  const settings = preset && describeSettings(locale, preset);
  const replacedNames = new Set(listReplacedRules(profile, getRuleName).map(({ name }) => name));
  return (
    <Section title={t('presets.creates')}>
      {!preset && <Caption>{t('rules.previewPending')}</Caption>}
      {rules.map((rule) => (
        <ListRow
          key={rule.name}
          icon={RULE_FORMS[rule.kind].icon}
          title={rule.name}
          subtitle={describeRule(locale, rule, [])}
        />
      ))}
      {!!settings && <ListRow icon="tune" title={t('settings.contract')} subtitle={settings} />}
      {replacedNames.size > 0 && (
        <Notice
          kind="warning"
          message={`${t('presets.replaces', { names: [...replacedNames].join(', ') })} ${t('presets.resetsSettings')}`}
        />
      )}
      <Notice message={t('presets.contractDecides')} />
    </Section>
  );
}
