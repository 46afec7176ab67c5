import { useFieldArray } from 'react-hook-form';

import { MAX_BREAK_COUNT } from '@/domain/model/shift';
import { useLocale } from '@/locales/LocaleContext';
import { Button } from '@/ui/Button';
import { IconButton } from '@/ui/IconButton';
import { Row, Stack } from '@/ui/Stack';
import { SPACE } from '@/ui/theme/theme';

import { SwitchField } from '../form/choiceFields';
import { TimeField } from '../form/typedFields';
import { useFieldValue } from '../form/useField';

/** Edits the start, the end and the breaks below `prefix`. */
export function ShiftTimesFields({ prefix = '' }: { prefix?: string }) {
  const { t } = useLocale();
  const breaks = useFieldArray({ name: `${prefix}breaks` });
  const start = useFieldValue<number>(`${prefix}start`);
  const end = useFieldValue<number>(`${prefix}end`);
  const is24Hours = useFieldValue<boolean>(`${prefix}is24Hours`);
  return (
    <>
      <Row align="flex-start">
        <TimeField grows name={`${prefix}start`} label={t('shifts.start')} />
        <TimeField grows name={`${prefix}end`} label={t('shifts.end')} />
      </Row>
      {(is24Hours || (start !== undefined && start === end)) && (
        <SwitchField name={`${prefix}is24Hours`} label={t('shifts.is24Hours')} />
      )}
      {breaks.fields.map(({ id }, index) => {
        const name =
          breaks.fields.length > 1 ? `${t('shifts.break')} ${index + 1}` : t('shifts.break');
        return (
          <Stack key={id} gap={0}>
            <Row align="flex-start">
              <TimeField
                grows
                name={`${prefix}breaks.${index}.start`}
                label={t('shifts.breakStart', { name })}
              />
              <TimeField
                grows
                name={`${prefix}breaks.${index}.end`}
                label={t('shifts.breakEnd', { name })}
              />
            </Row>
            <Row gap={SPACE.tiny} style={{ marginRight: -SPACE.gap }}>
              <Stack grows>
                <SwitchField
                  name={`${prefix}breaks.${index}.isPaid`}
                  label={t('shifts.breakIsPaid', { name })}
                />
              </Stack>
              <IconButton
                icon="delete"
                label={t('common.remove', { name })}
                onPress={() => breaks.remove(index)}
              />
            </Row>
          </Stack>
        );
      })}
      {breaks.fields.length < MAX_BREAK_COUNT && (
        <Button
          variant="text"
          icon="add"
          label={t('shifts.addBreak')}
          onPress={() => breaks.append({ start: null, end: null, isPaid: null })}
        />
      )}
    </>
  );
}
