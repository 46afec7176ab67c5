import { useState } from 'react';

import { useToday } from '@/context/selectors';
import { getMonth, type IsoDate, type IsoMonth } from '@/domain/model/dates';
import { dateSchema } from '@/domain/model/fields';
import { formatDate } from '@/locales/formatting';
import { useLocale } from '@/locales/LocaleContext';
import { parseDate } from '@/locales/parsing';
import { DatePicker } from '@/ui/DatePicker';
import { IconButton } from '@/ui/IconButton';
import { Sheet } from '@/ui/Sheet';
import { Row, Stack } from '@/ui/Stack';

import { MonthStepper } from '../period/steppers';
import { ParsedField, type TypedFieldProps } from './ParsedField';
import { useField, useFieldValue, useSetFieldValues } from './useField';

/** A date field without the picker, for dates far in the past. */
export function TypedDateField(props: TypedFieldProps) {
  const { t } = useLocale();
  return (
    <ParsedField
      keyboardType="decimal-pad"
      placeholder={t('common.datePlaceholder')}
      parse={parseDate}
      format={formatDate}
      {...props}
    />
  );
}

export function DateField({
  onPick,
  ...props
}: TypedFieldProps & { onPick?: (date: IsoDate) => void }) {
  const { t } = useLocale();
  const today = useToday();
  const { value, setValue } = useField<IsoDate>({ name: props.name, label: props.label });
  const [pickerMonth, setPickerMonth] = useState<IsoMonth>();
  const selectedDate = dateSchema.safeParse(value).data;
  const closePicker = () => setPickerMonth(undefined);
  return (
    <>
      <TypedDateField
        {...props}
        trailing={
          <IconButton
            icon="calendar_today"
            label={t('common.pickDate', { label: props.label })}
            onPress={() => setPickerMonth(getMonth(selectedDate ?? today))}
          />
        }
      />
      {pickerMonth && (
        <Sheet title={props.label} onClose={closePicker}>
          <MonthStepper month={pickerMonth} onChange={setPickerMonth} />
          <DatePicker
            month={pickerMonth}
            selectedDate={selectedDate}
            onSelect={(date) => {
              setValue(date);
              onPick?.(date);
              closePicker();
            }}
          />
        </Sheet>
      )}
    </>
  );
}

/** The fields `startDate` and `endDate`. They share a row where both dates fit. */
export function DateRangeFields({ startLabel }: { startLabel?: string }) {
  const { t } = useLocale();
  const endDate = dateSchema.safeParse(useFieldValue('endDate')).data;
  const setFieldValues = useSetFieldValues();
  const style = { flexGrow: 1, flexBasis: 155 };

  /** The end's picker then opens in the month of the start. */
  function keepEndAfter(startDate: IsoDate) {
    if (!endDate || endDate < startDate) setFieldValues({ endDate: startDate });
  }

  return (
    <Row wraps align="flex-start">
      <Stack style={style}>
        <DateField name="startDate" label={startLabel ?? t('common.from')} onPick={keepEndAfter} />
      </Stack>
      <Stack style={style}>
        <DateField name="endDate" label={t('common.until')} />
      </Stack>
    </Row>
  );
}
