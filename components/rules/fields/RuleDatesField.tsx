import { useFormContext } from 'react-hook-form';

import { MOVABLE_FEASTS } from '@/domain/model/rules/shiftRules';
import { describeRuleDate } from '@/locales/descriptions/rules';
import { useLocale } from '@/locales/LocaleContext';
import { IconButton } from '@/ui/IconButton';

import { MultiChoiceField } from '../../form/choiceFields';
import { MonthDayField } from '../../form/typedFields';
import { useFieldValue, useSetFieldValues } from '../../form/useField';

const COMMON_DATES = [...MOVABLE_FEASTS, '01-01', '05-01', '12-24', '12-25', '12-26', '12-31'];

/** Offers the days that agreements usually name, and takes any other as typed text. */
export function RuleDatesField() {
  const locale = useLocale();
  const { t } = locale;
  const dates = useFieldValue<string[]>('dates') ?? [];
  const otherDate = useFieldValue<string>('otherDate');
  const setFieldValues = useSetFieldValues();
  const { trigger } = useFormContext();

  async function addOtherDate() {
    if (otherDate && (await trigger('otherDate')))
      setFieldValues({ dates: [...new Set([...dates, otherDate])], otherDate: undefined });
  }

  return (
    <>
      <MultiChoiceField
        name="dates"
        label={t('rules.fields.dates')}
        values={[...new Set([...COMMON_DATES, ...dates])]}
        getLabel={(date) => describeRuleDate(locale, date)}
      />
      <MonthDayField
        name="otherDate"
        label={t('rules.fields.otherDate')}
        placeholder={t('common.monthDayPlaceholder')}
        trailing={
          <IconButton
            icon="add"
            label={t('rules.fields.addDate')}
            onPress={() => void addOtherDate()}
          />
        }
      />
    </>
  );
}
