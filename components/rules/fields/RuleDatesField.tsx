import { useState } from 'react';

import { MOVABLE_FEASTS } from '@/domain/model/rules/shiftRules';
import { describeRuleDate } from '@/locales/descriptions/rules';
import { useLocale } from '@/locales/LocaleContext';
import { parseMonthDay } from '@/locales/parsing';
import { IconButton } from '@/ui/IconButton';
import { TextField } from '@/ui/TextField';

import { MultiChoiceField } from '../../form/choiceFields';
import { useFieldValue, useSetFieldValues } from '../../form/useField';

const COMMON_DATES = [...MOVABLE_FEASTS, '01-01', '05-01', '12-24', '12-25', '12-26', '12-31'];

/** Offers the days that agreements usually name, and takes any other as typed text. */
export function RuleDatesField() {
  const locale = useLocale();
  const { t } = locale;
  const dates = useFieldValue<string[]>('dates') ?? [];
  const setFieldValues = useSetFieldValues();
  const [text, setText] = useState('');
  const [isInvalid, setIsInvalid] = useState(false);

  function addTypedDate() {
    if (text.trim() === '') return;
    try {
      setFieldValues({ dates: [...new Set([...dates, parseMonthDay(text)])] });
      setText('');
    } catch {
      setIsInvalid(true);
    }
  }

  return (
    <>
      <MultiChoiceField
        name="dates"
        label={t('rules.fields.dates')}
        values={[...new Set([...COMMON_DATES, ...dates])]}
        getLabel={(date) => describeRuleDate(locale, date)}
      />
      <TextField
        label={t('rules.fields.otherDate')}
        placeholder={t('common.monthDayPlaceholder')}
        keyboardType="decimal-pad"
        value={text}
        error={isInvalid ? t('errors.notMonthDay') : undefined}
        onChangeText={(typedText) => {
          setText(typedText);
          setIsInvalid(false);
        }}
        onBlur={addTypedDate}
        trailing={
          <IconButton icon="add" label={t('rules.fields.addDate')} onPress={addTypedDate} />
        }
      />
    </>
  );
}
