/** The fields whose value is tapped. */
import { type ReactNode, useState } from 'react';

import { WEEKDAYS } from '@/domain/model/dates';
import { useLocale } from '@/locales/LocaleContext';
import { Chip, ChipRow } from '@/ui/Chip';
import { FieldFrame } from '@/ui/FieldFrame';
import { ListRow } from '@/ui/ListRow';
import { Sheet } from '@/ui/Sheet';
import { Stack } from '@/ui/Stack';
import { SwitchRow } from '@/ui/SwitchRow';

import { type FieldProps, useField } from './useField';

type Option = string | number;

interface Options<Value> {
  values: readonly Value[];
  getLabel: (value: Value) => string;
  renderLeading?: (value: Value) => ReactNode;
}

interface ChoiceChipsProps<Value> extends Options<Value> {
  selectedValue: Value | undefined;
  onSelect: (value: Value) => void;
}

export function ChoiceChips<Value extends Option>({
  values,
  getLabel,
  renderLeading,
  selectedValue,
  onSelect,
}: ChoiceChipsProps<Value>) {
  return (
    <ChipRow>
      {values.map((value) => (
        <Chip
          key={value}
          role="radio"
          label={getLabel(value)}
          leading={renderLeading?.(value)}
          isSelected={value === selectedValue}
          onPress={() => onSelect(value)}
        />
      ))}
    </ChipRow>
  );
}

interface ChoiceFieldProps<Value> extends FieldProps, Options<Value> {
  /** Shown as selected while the field has no value. */
  impliedValue?: NoInfer<Value>;
  onSelect?: (value: Value) => void;
}

export function ChoiceField<Value extends Option>({
  values,
  getLabel,
  renderLeading,
  impliedValue,
  onSelect,
  ...fieldProps
}: ChoiceFieldProps<Value>) {
  const { value = impliedValue, setValue, frameProps } = useField<Value>(fieldProps);
  return (
    <FieldFrame {...frameProps}>
      <ChoiceChips
        {...{ values, getLabel, renderLeading }}
        selectedValue={value}
        onSelect={(selectedValue) => {
          setValue(selectedValue);
          onSelect?.(selectedValue);
        }}
      />
    </FieldFrame>
  );
}

interface MultiChoiceFieldProps<Value> extends FieldProps, Options<Value> {
  /** Stores a complete selection as undefined. */
  isAllByDefault?: boolean;
}

export function MultiChoiceField<Value extends Option>({
  values,
  getLabel,
  renderLeading,
  isAllByDefault,
  ...fieldProps
}: MultiChoiceFieldProps<Value>) {
  const {
    value: selection = isAllByDefault ? values : [],
    setValue,
    frameProps,
  } = useField<readonly Value[]>(fieldProps);

  function toggleValue(toggledValue: Value) {
    const next = values.filter((value) => selection.includes(value) !== (value === toggledValue));
    setValue(isAllByDefault && next.length === values.length ? undefined : next);
  }

  return (
    <FieldFrame {...frameProps}>
      <ChipRow>
        {values.map((value) => (
          <Chip
            key={value}
            role="checkbox"
            label={getLabel(value)}
            leading={renderLeading?.(value)}
            isSelected={selection.includes(value)}
            onPress={() => toggleValue(value)}
          />
        ))}
      </ChipRow>
    </FieldFrame>
  );
}

/** A single choice among many values, made in a sheet. */
export function SelectField<Value extends Option>({
  values,
  getLabel,
  ...fieldProps
}: FieldProps & Omit<Options<Value>, 'renderLeading'>) {
  const { t } = useLocale();
  const { value: selectedValue, setValue, frameProps } = useField<Value>(fieldProps);
  const [isOpen, setIsOpen] = useState(false);

  function selectValue(value: Value) {
    setValue(value);
    setIsOpen(false);
  }

  return (
    <FieldFrame {...frameProps}>
      <ListRow
        title={
          selectedValue === undefined
            ? t('common.choose', { label: fieldProps.label })
            : getLabel(selectedValue)
        }
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={fieldProps.label} onClose={() => setIsOpen(false)}>
          <Stack gap={0}>
            {values.map((value) => (
              <ListRow
                key={value}
                isPlain
                title={getLabel(value)}
                isSelected={value === selectedValue}
                onPress={() => selectValue(value)}
              />
            ))}
          </Stack>
        </Sheet>
      )}
    </FieldFrame>
  );
}

export function SwitchField({
  onToggle,
  ...fieldProps
}: FieldProps & { onToggle?: (isOn: boolean) => void }) {
  const { value = false, setValue, frameProps } = useField<boolean>(fieldProps);
  return (
    <FieldFrame error={frameProps.error} accessory={frameProps.accessory}>
      <SwitchRow
        label={fieldProps.label}
        hint={fieldProps.hint}
        isOn={value}
        onChange={(isOn) => {
          setValue(isOn);
          onToggle?.(isOn);
        }}
      />
    </FieldFrame>
  );
}

export function WeekdaysField(props: FieldProps) {
  const { formatShortWeekday } = useLocale();
  return <MultiChoiceField {...props} values={WEEKDAYS} getLabel={formatShortWeekday} />;
}
