import { useProfile } from '@/context/selectors';
import type { WhatIfChange } from '@/domain/comparison/whatIfChange';
import { TAX_CLASSES } from '@/domain/model/terms';
import { useLocale } from '@/locales/LocaleContext';

import { ChoiceField } from '../form/choiceFields';
import { DateField } from '../form/DateField';
import { AmountField, DurationField, HoursField } from '../form/typedFields';
import { useFieldValue } from '../form/useField';
import { createShiftTypeOptions } from '../shifts/shiftTypeOptions';

type ChangeType = WhatIfChange['type'];

const DATE_LABELS = {
  extraShift: 'onDate',
  swappedShift: 'onDate',
  extraHours: 'inMonthOf',
  raise: 'fromDate',
  weeklyHours: 'fromDate',
  taxClass: 'fromDate',
  companyPension: 'fromDate',
} as const satisfies Record<ChangeType, string>;
const CHANGE_TYPES = Object.keys(DATE_LABELS) as ChangeType[];

function ValueField({ type }: { type: ChangeType }) {
  const { t, formatCents } = useLocale();
  const { shiftTypes, payRates } = useProfile();
  switch (type) {
    case 'extraShift':
    case 'swappedShift':
      return (
        <ChoiceField
          name="shiftTypeId"
          label={t('day.shift')}
          {...createShiftTypeOptions(shiftTypes)}
        />
      );
    case 'extraHours':
      return (
        <DurationField
          name="minutes"
          label={t('whatIf.extraHours')}
          hint={t('whatIf.extraHoursHint')}
        />
      );
    case 'raise':
      return (
        <AmountField
          name="wageCents"
          label={t('whatIf.newWage')}
          hint={t('whatIf.currentWage', { amount: formatCents(payRates.at(-1)?.amountCents ?? 0) })}
        />
      );
    case 'weeklyHours':
      return (
        <HoursField
          name="weeklyTargetHours"
          label={t('whatIf.newWeeklyHours')}
          hint={t('whatIf.weeklyHoursHint')}
        />
      );
    case 'taxClass':
      return (
        <ChoiceField
          name="taxClass"
          label={t('whatIf.newTaxClass')}
          values={TAX_CLASSES}
          getLabel={String}
        />
      );
    case 'companyPension':
      return <AmountField name="pensionCents" label={t('rules.fields.convertedAmount')} />;
  }
}

export function WhatIfFields({ onSelectType }: { onSelectType: (type: ChangeType) => void }) {
  const { t } = useLocale();
  const type = useFieldValue<ChangeType>('type') ?? 'extraShift';
  return (
    <>
      <ChoiceField
        name="type"
        label={t('whatIf.question')}
        values={CHANGE_TYPES}
        getLabel={(value) => t(`whatIf.types.${value}`)}
        onSelect={onSelectType}
      />
      <ValueField key={type} type={type} />
      <DateField name="date" label={t(`whatIf.${DATE_LABELS[type]}`)} />
    </>
  );
}
