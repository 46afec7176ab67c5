import { useState } from 'react';

import { ValidationError } from '@/domain/model/validation';
import { TextField, type TextFieldProps } from '@/ui/TextField';

import { type FieldProps, useField } from './useField';
import { isUnparsedText, type UnparsedText } from './useSchemaForm';

export interface TypedFieldProps
  extends FieldProps, Pick<TextFieldProps, 'placeholder' | 'unit' | 'keyboardType' | 'trailing'> {}

interface Props<Value> extends TypedFieldProps {
  parse: (text: string) => Value;
  format: (value: Value) => string;
}

export function parseText<Value>(
  text: string,
  parse: (text: string) => Value,
): Value | UnparsedText | undefined {
  try {
    return text.trim() === '' ? undefined : parse(text);
  } catch (error) {
    if (error instanceof ValidationError) return { text, errorCode: error.code };
    throw error;
  }
}

/** Shows the text as it is typed, and the value it was understood as once the field is left. */
export function ParsedField<Value extends string | number>({
  parse,
  format,
  placeholder,
  unit,
  keyboardType,
  trailing,
  ...fieldProps
}: Props<Value>) {
  const { value, setValue, setInput, frameProps } = useField<Value | UnparsedText>(fieldProps);
  const [typedText, setTypedText] = useState<string>();

  function getText(): string {
    if (isUnparsedText(value)) return value.text;
    // Another control can set the value while this field has the focus.
    if (typedText !== undefined && parseText(typedText, parse) === value) return typedText;
    return value === undefined ? '' : format(value);
  }

  return (
    <TextField
      {...frameProps}
      {...{ placeholder, unit, keyboardType, trailing }}
      ref={setInput}
      autoCorrect={false}
      // Android selects the text again at the next layout, where the next key would replace it.
      selectTextOnFocus={typedText === undefined}
      value={getText()}
      onChangeText={(text) => {
        setTypedText(text);
        setValue(parseText(text, parse));
      }}
      onBlur={() => setTypedText(undefined)}
    />
  );
}
