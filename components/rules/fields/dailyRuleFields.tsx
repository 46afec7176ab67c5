import { useState } from 'react';

import { useCurrentMonth } from '@/context/selectors';
import { calculateCommutingCents } from '@/domain/earnings/dailyPay';
import { DAILY_RULE_UNITS, type DailyRule } from '@/domain/model/rules/dailyRules';
import type { RuleKind } from '@/domain/model/rules/rule';
import { selectTaxTable } from '@/domain/tax/taxTables';
import { useLocale } from '@/locales/LocaleContext';
import { parseDecimal } from '@/locales/parsing';
import { TextField } from '@/ui/TextField';

import { ChoiceField } from '../../form/choiceFields';
import { parseText } from '../../form/ParsedField';
import { AmountField, DurationField } from '../../form/typedFields';
import { useFieldValue, useSetFieldValues } from '../../form/useField';
import { isUnparsedText } from '../../form/useSchemaForm';
import { RefundField, ShiftTypesField } from './sharedFields';

/** Fills in the amount. The distance itself is not stored. */
function DistanceField() {
  const { t, language } = useLocale();
  const table = selectTaxTable(useCurrentMonth());
  const setFieldValues = useSetFieldValues();
  const [text, setText] = useState('');
  const parseDistance = (distanceText: string) =>
    parseText(distanceText, (value) => parseDecimal(value, 1, language));
  const distance = parseDistance(text);

  function applyDistance(typedText: string) {
    const kilometers = parseDistance(typedText);
    setText(typedText);
    if (typeof kilometers === 'number')
      setFieldValues({ amountCents: calculateCommutingCents(table, kilometers) });
  }

  return (
    <TextField
      label={t('rules.fields.distance')}
      hint={t('rules.fields.distanceHint')}
      error={isUnparsedText(distance) ? t(`errors.${distance.errorCode}`) : undefined}
      unit="km"
      keyboardType="decimal-pad"
      value={text}
      onChangeText={applyDistance}
    />
  );
}

export function DailyRuleFields({ kind }: { kind: RuleKind }) {
  const { t } = useLocale();
  const unit = useFieldValue<DailyRule['unit']>('unit');
  return (
    <>
      {kind === 'travel' && <DistanceField />}
      {kind === 'attendanceBonus' && (
        <ChoiceField
          name="unit"
          label={t('rules.fields.unit')}
          values={DAILY_RULE_UNITS}
          impliedValue="perDay"
          getLabel={(value) => t(`rules.units.${value}`)}
        />
      )}
      <AmountField
        name="amountCents"
        label={t(unit === 'perMonth' ? 'rules.fields.amountPerMonth' : 'rules.fields.amountPerDay')}
      />
      {kind !== 'attendanceBonus' && <RefundField />}
    </>
  );
}

export function DailyRuleOptions() {
  const { t } = useLocale();
  return (
    <>
      <DurationField
        name="minimumMinutes"
        label={t('rules.fields.minimumWork')}
        placeholder="0:00"
      />
      <ShiftTypesField />
    </>
  );
}
