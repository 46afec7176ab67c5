import { sumAmounts } from '../earnings/line';
import { changeTaxTerms } from '../edits/termEdits';
import { sumBy, toHundredths } from '../model/arithmetic';
import type { IsoMonth } from '../model/dates';
import type { Slip } from '../model/records';
import { TAX_CLASSES } from '../model/terms';
import type { Payroll } from '../statement/payroll';
import { getTaxpayer } from '../tax/taxpayer';
import type { Hypothesis } from './slipCause';

const MAX_PLAUSIBLE_EXTRA_PERCENT = 6;

/** Some extra rate fits almost any net, so this needs the slip's health contribution as evidence. */
function listExtraRateHypotheses(payroll: Payroll, month: IsoMonth, slip: Slip): Hypothesis[] {
  const healthLines = payroll
    .getStatement(month)
    .contributionLines.filter(({ kind }) => kind === 'health');
  const baseCents = sumBy(healthLines, ({ formula }) =>
    formula.type === 'percent' ? (formula.shares[0]?.baseCents ?? 0) : 0,
  );
  if (slip.healthCents === undefined || baseCents === 0) return [];
  const employeePercentChange = (100 * (slip.healthCents - sumAmounts(healthLines))) / baseCents;
  const percent =
    toHundredths(
      getTaxpayer(payroll.profile, month).healthExtraPercent + 2 * employeePercentChange,
    ) / 100;
  if (percent < 0 || percent > MAX_PLAUSIBLE_EXTRA_PERCENT) return [];
  return [
    {
      cause: { type: 'healthExtraRate', percent },
      createAssumedProfile: () =>
        changeTaxTerms(payroll.profile, undefined, { healthExtraPercent: percent }),
    },
  ];
}

/** Lists the explanations for a difference that arises after total gross. */
export function listDeductionHypotheses(
  payroll: Payroll,
  month: IsoMonth,
  slip: Slip,
): Hypothesis[] {
  const { profile } = payroll;
  const taxpayer = getTaxpayer(profile, month);
  const isCharged = !taxpayer.hasChildlessSurcharge;
  const createToggleHypothesis = (
    type: 'churchTax' | 'pensionInsurance',
    field: 'hasChurchTax' | 'hasPensionInsurance',
  ): Hypothesis => ({
    cause: { type, isCharged: !taxpayer[field] },
    createAssumedProfile: () => changeTaxTerms(profile, undefined, { [field]: !taxpayer[field] }),
  });
  return [
    ...TAX_CLASSES.filter((taxClass) => taxClass !== taxpayer.taxClass).map(
      (taxClass): Hypothesis => ({
        cause: { type: 'taxClass', taxClass },
        createAssumedProfile: () => changeTaxTerms(profile, undefined, { taxClass }),
      }),
    ),
    {
      cause: { type: 'childlessSurcharge', isCharged },
      createAssumedProfile: () =>
        changeTaxTerms({ ...profile, birthDate: undefined }, undefined, {
          isParent: !isCharged,
          childrenUnder25Count: 0,
        }),
    },
    createToggleHypothesis('churchTax', 'hasChurchTax'),
    createToggleHypothesis('pensionInsurance', 'hasPensionInsurance'),
    ...listExtraRateHypotheses(payroll, month, slip),
  ];
}
