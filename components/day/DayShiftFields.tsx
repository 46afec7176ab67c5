import { useFieldArray } from 'react-hook-form';

import { useProfile } from '@/context/selectors';
import { findById } from '@/domain/model/collections';
import {
  DAY_STATUSES,
  type DayEntry,
  type DayStatus,
  isDayOff,
  isWorkedStatus,
  MAX_SHIFTS_PER_DAY,
} from '@/domain/model/day';
import { createShift, type Shift } from '@/domain/model/shift';
import { useLocale } from '@/locales/LocaleContext';
import { Card } from '@/ui/Card';
import { Disclosure } from '@/ui/Disclosure';
import { Section } from '@/ui/Section';
import { Caption } from '@/ui/Text';

import { ChoiceChips, ChoiceField } from '../form/choiceFields';
import { useFieldValue, useSetFieldValues } from '../form/useField';
import { FirstShiftPrompt } from '../shifts/FirstShiftPrompt';
import { ShiftTimesFields } from '../shifts/ShiftTimesFields';
import { createShiftTypeOptions } from '../shifts/shiftTypeOptions';

const NONE = 'none';

interface ShiftFieldsProps {
  index: number;
  /** `id` changes when the shift is replaced, which resets its fields. */
  field: (Shift & { id: string }) | undefined;
  onChange: (index: number, shift: Shift | undefined) => void;
}

function ShiftFields({ index, field, onChange }: ShiftFieldsProps) {
  const { t } = useLocale();
  const { shiftTypes } = useProfile();
  const options = createShiftTypeOptions(shiftTypes);
  return (
    <>
      <ChoiceChips
        {...options}
        values={[...options.values, NONE]}
        getLabel={(id) => (id === NONE ? t('day.noShift') : options.getLabel(id))}
        selectedValue={field?.shiftTypeId ?? NONE}
        onSelect={(id) => {
          const shiftType = findById(shiftTypes, id);
          onChange(index, shiftType && createShift(shiftType));
        }}
      />
      {field && (
        <Card key={field.id}>
          <ShiftTimesFields prefix={`shifts.${index}.`} />
        </Card>
      )}
    </>
  );
}

/** Edits a day's shifts and its status, and keeps the two consistent. */
export function DayShiftFields() {
  const { t } = useLocale();
  const { shiftTypes } = useProfile();
  const shifts = useFieldArray<DayEntry, 'shifts'>({ name: 'shifts' });
  const status = useFieldValue<DayStatus>('status');
  const setFieldValues = useSetFieldValues();
  const shiftCount = shifts.fields.length;

  function changeShift(index: number, shift: Shift | undefined) {
    if (shift) {
      shifts.update(index, shift);
      if (!status || isDayOff(status)) setFieldValues({ status: 'work' });
    } else {
      shifts.remove(index);
      if (status === 'work' && index === 0 && shiftCount === 1)
        setFieldValues({ status: undefined });
    }
  }

  function applyStatus(selected: DayStatus | typeof NONE) {
    if (selected === NONE) setFieldValues({ status: undefined });
    if (selected === NONE || isDayOff(selected)) shifts.remove();
  }

  return (
    <>
      <Section title={t('day.shift')}>
        {shiftTypes.length === 0 ? (
          <FirstShiftPrompt />
        ) : (
          <ShiftFields index={0} field={shifts.fields[0]} onChange={changeShift} />
        )}
        {shiftCount > 0 && (
          <Disclosure label={t('day.secondShift')} requiresOpen={shiftCount === MAX_SHIFTS_PER_DAY}>
            <ShiftFields index={1} field={shifts.fields[1]} onChange={changeShift} />
          </Disclosure>
        )}
      </Section>
      <ChoiceField
        name="status"
        label={t('day.status')}
        values={[...DAY_STATUSES, NONE]}
        impliedValue={NONE}
        getLabel={(value) => (value === NONE ? t('day.noStatus') : t(`day.statuses.${value}`))}
        onSelect={applyStatus}
      />
      {shiftCount > 0 && !isWorkedStatus(status) && <Caption>{t('day.planKept')}</Caption>}
    </>
  );
}
