import { useState } from 'react';
import { useFormContext } from 'react-hook-form';

import type { BonusRule } from '@/domain/model/rules/monthlyRules';
import type { RuleKind } from '@/domain/model/rules/rule';
import { useLocale } from '@/locales/LocaleContext';
import { FieldFrame } from '@/ui/FieldFrame';

import { ChoiceChips, SwitchField } from '../../form/choiceFields';
import { AmountField, PercentField } from '../../form/typedFields';
import { useSetFieldValues } from '../../form/useField';
import { MonthsField } from './sharedFields';

const BONUS_BASES = ['amount', 'percentOfPay', 'percentOfAverage', 'perVacationDay'] as const;
type BonusBasis = (typeof BONUS_BASES)[number];

function getBonusBasis({ unit, percent, referenceMonths }: BonusRule): BonusBasis {
  if (unit === 'perDay') return 'perVacationDay';
  if (percent === undefined) return 'amount';
  return referenceMonths ? 'percentOfAverage' : 'percentOfPay';
}

function isPercentBasis(basis: BonusBasis): boolean {
  return basis === 'percentOfPay' || basis === 'percentOfAverage';
}

export function BonusRuleFields({ kind }: { kind: RuleKind }) {
  const { t } = useLocale();
  const { getValues } = useFormContext<BonusRule>();
  const setFieldValues = useSetFieldValues();
  const [basis, setBasis] = useState(() => getBonusBasis(getValues()));
  const isPerDay = basis === 'perVacationDay';

  function changeBasis(selected: BonusBasis) {
    if (selected === basis) return;
    setBasis(selected);
    setFieldValues({
      [isPercentBasis(selected) ? 'amountCents' : 'percent']: undefined,
      referenceMonths: selected === 'percentOfAverage' ? [7, 8, 9] : undefined,
      unit: selected === 'perVacationDay' ? 'perDay' : undefined,
      ...(selected === 'perVacationDay' && { months: undefined, isProrated: undefined }),
    });
  }

  return (
    <>
      <FieldFrame label={t('rules.fields.bonusBasis')}>
        <ChoiceChips
          values={BONUS_BASES.filter(
            (value) => value !== 'perVacationDay' || kind === 'holidayBonus',
          )}
          getLabel={(value) => t(`rules.bonusBases.${value}`)}
          selectedValue={basis}
          onSelect={changeBasis}
        />
      </FieldFrame>
      {isPercentBasis(basis) ? (
        <PercentField name="percent" label={t('rules.fields.share')} />
      ) : (
        <AmountField name="amountCents" label={t('rules.fields.grossAmount')} />
      )}
      {basis === 'percentOfAverage' && (
        <MonthsField name="referenceMonths" label={t('rules.fields.referenceMonths')} />
      )}
      <MonthsField
        isAllByDefault={isPerDay}
        name="months"
        label={t(isPerDay ? 'rules.fields.months' : 'rules.fields.paymentMonths')}
      />
      {!isPerDay && (
        <SwitchField
          name="isProrated"
          label={t('rules.fields.isProratedByMonth')}
          hint={t('rules.fields.isProratedByMonthHint')}
        />
      )}
    </>
  );
}
