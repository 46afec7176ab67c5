import { useState } from 'react';

import { useProfile, useToday } from '@/context/selectors';
import { getInForce } from '@/domain/model/history';
import type { RuleKind } from '@/domain/model/rules/rule';
import { isExemptKind, STACKING_MODES, type TimeWindow } from '@/domain/model/rules/shiftRules';
import { createHourWindow } from '@/domain/presets/preset';
import { useLocale } from '@/locales/LocaleContext';
import { Row } from '@/ui/Stack';
import { SwitchRow } from '@/ui/SwitchRow';
import { Tabs } from '@/ui/Tabs';
import { Caption } from '@/ui/Text';

import { ChoiceField, SwitchField, WeekdaysField } from '../../form/choiceFields';
import { AmountField, DurationField, PercentField, TimeField } from '../../form/typedFields';
import { useFieldValue, useSetFieldValues } from '../../form/useField';
import { RuleDatesField } from './RuleDatesField';
import { ShiftTypesField } from './sharedFields';

type Condition = 'window' | 'weekdays' | 'holiday';

const RATE_UNITS = ['percent', 'perHour'] as const;
/** The conditions that define a kind. The others go under "More options". */
const MAIN_CONDITIONS: Partial<Record<RuleKind, Condition[]>> = {
  night: ['window'],
  holiday: ['holiday'],
  shiftAllowance: ['window', 'weekdays'],
};

function RateFields() {
  const { t } = useLocale();
  const setFieldValues = useSetFieldValues();
  const hasPercent = useFieldValue('percent') !== undefined;
  const [unit, setUnit] = useState<(typeof RATE_UNITS)[number]>(hasPercent ? 'percent' : 'perHour');
  return (
    <>
      <Tabs
        values={RATE_UNITS}
        selectedValue={unit}
        getLabel={(value) => t(`rules.units.${value}`)}
        onSelect={(selectedUnit) => {
          if (selectedUnit !== unit) setFieldValues({ percent: undefined, amountCents: undefined });
          setUnit(selectedUnit);
        }}
      />
      {unit === 'percent' ? (
        <PercentField name="percent" label={t('rules.fields.percent')} />
      ) : (
        <AmountField name="amountCents" label={t('rules.fields.amountPerHour')} />
      )}
    </>
  );
}

function WindowFields({ isOptional }: { isOptional: boolean }) {
  const { t } = useLocale();
  const window = useFieldValue<TimeWindow>('window');
  const setFieldValues = useSetFieldValues();
  return (
    <>
      {isOptional && (
        <SwitchRow
          label={t('rules.fields.hasWindow')}
          isOn={!!window}
          onChange={(isOn) =>
            setFieldValues({ window: isOn ? createHourWindow(14, 22) : undefined })
          }
        />
      )}
      {window && (
        <Row align="flex-start">
          <TimeField grows name="window.from" label={t('common.from')} />
          <TimeField grows name="window.to" label={t('common.until')} />
        </Row>
      )}
    </>
  );
}

function ConditionFields({ kind, areMain }: { kind: RuleKind; areMain: boolean }) {
  const { t } = useLocale();
  const isShown = (condition: Condition) =>
    (MAIN_CONDITIONS[kind] ?? []).includes(condition) === areMain;
  return (
    <>
      {isShown('window') && <WindowFields isOptional={kind !== 'night'} />}
      {isShown('weekdays') && (
        <WeekdaysField
          name="weekdays"
          label={t('rules.fields.weekdays')}
          hint={t('rules.fields.weekdaysHint')}
        />
      )}
      {isShown('holiday') && <SwitchField name="onHoliday" label={t('rules.fields.onHoliday')} />}
    </>
  );
}

export function ShiftRuleFields({ kind }: { kind: RuleKind }) {
  const { t } = useLocale();
  return (
    <>
      <RateFields />
      <ConditionFields kind={kind} areMain />
      {isExemptKind(kind) ? (
        <SwitchField name="taxExempt" label={t('rules.fields.taxExempt')} helpTopic="taxFree" />
      ) : (
        <ShiftTypesField />
      )}
    </>
  );
}

export function ShiftRuleOptions({ kind }: { kind: RuleKind }) {
  const { t } = useLocale();
  return (
    <>
      {kind !== 'hourlyBonus' && (
        <ChoiceField
          name="stacking"
          label={t('rules.fields.stacking')}
          values={STACKING_MODES}
          impliedValue="highest"
          getLabel={(mode) => t(`rules.stacking.${mode}`)}
        />
      )}
      {isExemptKind(kind) && <ShiftTypesField />}
      <ConditionFields kind={kind} areMain={false} />
      <RuleDatesField />
      <TimeField name="dayStartTime" label={t('rules.fields.dayStartTime')} placeholder="00:00" />
      <DurationField
        name="minimumMinutes"
        label={t('rules.fields.minimumMatching')}
        placeholder="0:00"
      />
      <SwitchField name="includesBreaks" label={t('rules.fields.includesBreaks')} />
      <SwitchField name="extendsUntil4Am" label={t('rules.fields.extendsUntil4Am')} />
      <SwitchField
        name="requiresStartBeforeMidnight"
        label={t('rules.fields.requiresStartBeforeMidnight')}
      />
    </>
  );
}

export function OvertimeRuleFields() {
  const { t } = useLocale();
  const { overtimePeriod } = getInForce(useProfile().contractTerms, useToday());
  return (
    <>
      <PercentField name="percent" label={t('rules.fields.percent')} />
      <DurationField
        name="thresholdMinutes"
        label={t('rules.fields.threshold')}
        hint={t('rules.fields.thresholdHint')}
        placeholder="0:00"
      />
      <Caption>
        {t('rules.fields.overtimePeriodHint', {
          period: t(`settings.overtimePeriods.${overtimePeriod}`),
        })}
      </Caption>
    </>
  );
}
