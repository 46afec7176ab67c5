import { useProfile } from '@/context/selectors';
import { hasWholeWeeks, listCommonPatterns } from '@/domain/edits/rotationEdits';
import { findById } from '@/domain/model/collections';
import type { Rotation } from '@/domain/model/records';
import { useLocale } from '@/locales/LocaleContext';
import { Chip, ChipRow } from '@/ui/Chip';
import { FieldFrame } from '@/ui/FieldFrame';

import { ShiftBadge } from '../calendar/ShiftBadge';
import { STATUS_ICONS } from '../calendar/statusIcons';
import { SwitchField } from '../form/choiceFields';
import { useField, useSetFieldValues } from '../form/useField';

/** Picks a common pattern, or builds one day by day. */
export function PatternField() {
  const { t } = useLocale();
  const { shiftTypes } = useProfile();
  const {
    value: pattern = [],
    setValue,
    frameProps,
  } = useField<Rotation['pattern']>({ name: 'pattern', label: t('rotation.build') });
  const setFieldValues = useSetFieldValues();
  const formatCodes = (days: Rotation['pattern']) =>
    days.map((id) => findById(shiftTypes, id ?? undefined)?.code ?? '–').join(' ');
  const createAppendProps = (label: string, id: string | null) => ({
    label,
    spokenLabel: t('rotation.append', { label }),
    onPress: () => setValue([...pattern, id]),
  });
  /** Weekly patterns belong to businesses that close on weekends, and so on holidays too. */
  function selectCommonPattern(commonPattern: Rotation['pattern']) {
    const isWeekly = hasWholeWeeks(commonPattern);
    setFieldValues({
      pattern: commonPattern,
      startsOnMonday: isWeekly,
      worksOnHolidays: !isWeekly,
    });
  }

  return (
    <>
      <FieldFrame label={t('rotation.common')}>
        <ChipRow>
          {listCommonPatterns(shiftTypes).map((common) => (
            <Chip
              key={common.id}
              role="radio"
              label={t(`rotation.patterns.${common.id}`, { codes: formatCodes(common.pattern) })}
              isSelected={common.pattern.join() === pattern.join()}
              onPress={() => selectCommonPattern(common.pattern)}
            />
          ))}
        </ChipRow>
      </FieldFrame>
      <FieldFrame {...frameProps}>
        <ChipRow>
          {shiftTypes.map((shiftType) => (
            <Chip
              key={shiftType.id}
              leading={<ShiftBadge shiftType={shiftType} />}
              {...createAppendProps(shiftType.name, shiftType.id)}
            />
          ))}
          <Chip icon={STATUS_ICONS.off} {...createAppendProps(t('day.statuses.off'), null)} />
          <Chip
            icon="backspace"
            label={t('rotation.removeLast')}
            onPress={() => setValue(pattern.slice(0, -1))}
          />
          <Chip icon="restart_alt" label={t('rotation.clear')} onPress={() => setValue([])} />
        </ChipRow>
      </FieldFrame>
      {hasWholeWeeks(pattern) && (
        <SwitchField name="startsOnMonday" label={t('rotation.startsOnMonday')} />
      )}
    </>
  );
}
