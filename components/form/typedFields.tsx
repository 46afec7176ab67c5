/** The fields whose value is typed. */
import { Platform } from 'react-native';

import { formatMinutes, formatMonthDay, formatTime } from '@/locales/formatting';
import { useLocale } from '@/locales/LocaleContext';
import {
  parseAmountCents,
  parseDecimal,
  parseDurationMinutes,
  parseHours,
  parseMonthDay,
  parseTimeOfDay,
} from '@/locales/parsing';
import { TextField, type TextFieldProps } from '@/ui/TextField';

import { ParsedField, type TypedFieldProps } from './ParsedField';
import { type FieldProps, useField } from './useField';

/** The decimal pad has neither a minus sign nor a colon. On Android only the full keyboard has a colon. */
const SIGNED_KEYBOARD = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';
const DURATION_KEYBOARD = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'default';

export function NameField({
  placeholder,
  autoCapitalize,
  ...fieldProps
}: FieldProps & Pick<TextFieldProps, 'placeholder' | 'autoCapitalize'>) {
  const { value = '', setValue, setInput, frameProps } = useField<string>(fieldProps);
  return (
    <TextField
      {...frameProps}
      ref={setInput}
      placeholder={placeholder}
      autoCapitalize={autoCapitalize}
      value={value}
      onChangeText={setValue}
    />
  );
}

export function AmountField({ isSigned, ...props }: TypedFieldProps & { isSigned?: boolean }) {
  const { language, formatAmount } = useLocale();
  return (
    <ParsedField
      unit="€"
      keyboardType={isSigned ? SIGNED_KEYBOARD : 'decimal-pad'}
      parse={(text) => parseAmountCents(text, language)}
      format={formatAmount}
      {...props}
    />
  );
}

export function NumberField({
  decimalCount,
  ...props
}: TypedFieldProps & { decimalCount: number }) {
  const { language, formatNumber } = useLocale();
  return (
    <ParsedField
      keyboardType={decimalCount > 0 ? 'decimal-pad' : 'number-pad'}
      parse={(text) => parseDecimal(text, decimalCount, language)}
      format={formatNumber}
      {...props}
    />
  );
}

export function PercentField(props: TypedFieldProps) {
  return <NumberField unit="%" decimalCount={2} {...props} />;
}

/** Holds decimal hours. */
export function HoursField(props: TypedFieldProps) {
  const { language, formatNumber } = useLocale();
  return (
    <ParsedField
      unit="h"
      keyboardType="decimal-pad"
      parse={(text) => parseHours(text, language)}
      format={formatNumber}
      {...props}
    />
  );
}

/** Holds whole minutes. */
export function DurationField(props: TypedFieldProps) {
  const { language } = useLocale();
  return (
    <ParsedField
      unit="h"
      keyboardType={DURATION_KEYBOARD}
      parse={(text) => parseDurationMinutes(text, language)}
      format={formatMinutes}
      {...props}
    />
  );
}

export function TimeField(props: TypedFieldProps) {
  return (
    <ParsedField keyboardType="decimal-pad" parse={parseTimeOfDay} format={formatTime} {...props} />
  );
}

export function MonthDayField(props: TypedFieldProps) {
  return (
    <ParsedField
      keyboardType="decimal-pad"
      parse={parseMonthDay}
      format={formatMonthDay}
      {...props}
    />
  );
}
