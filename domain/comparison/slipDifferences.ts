import {
  CONTRIBUTION_KINDS,
  sumAmountsOfKind,
  sumAmountsOfRule,
  TAX_KINDS,
} from '../earnings/line';
import type { IsoMonth } from '../model/dates';
import type { Slip } from '../model/records';
import type { Payroll } from '../statement/payroll';

export type SlipField = keyof Slip;

export interface SlipDifference {
  field: SlipField;
  /** Set for `allowanceCents`. */
  ruleName?: string;
  /** Minutes for `workedMinutes`, otherwise cents. */
  slipValue: number;
  calculatedValue: number;
  /** Slip minus calculated. */
  difference: number;
}

/** Compares each figure that the user entered, in the order in which payroll derives them. */
export function listSlipDifferences(
  payroll: Payroll,
  month: IsoMonth,
  slip: Slip,
): SlipDifference[] {
  const statement = payroll.getStatement(month);
  const deductionLines = [...statement.taxLines, ...statement.contributionLines];
  const pairField = (field: Exclude<SlipField, 'allowanceCents'>, calculatedValue: number) => ({
    field,
    slipValue: slip[field],
    calculatedValue,
  });
  const figures = [
    pairField('workedMinutes', payroll.getMonthTime(month).totals.workedMinutes),
    ...payroll.profile.rules.map(({ id, name }) => ({
      field: 'allowanceCents' as const,
      ruleName: name,
      slipValue: slip.allowanceCents?.[id],
      calculatedValue: sumAmountsOfRule(statement.payLines, id),
    })),
    pairField('totalGrossCents', statement.totalGrossCents),
    pairField('taxableGrossCents', statement.taxableGrossCents),
    pairField('contributoryGrossCents', statement.contributoryGrossCents),
    ...[...TAX_KINDS, ...CONTRIBUTION_KINDS].map((kind) =>
      pairField(`${kind}Cents`, sumAmountsOfKind(deductionLines, kind)),
    ),
    pairField('netCents', statement.netCents),
    pairField('payoutCents', statement.payoutCents),
  ];
  return figures.flatMap(({ slipValue, ...figure }) =>
    slipValue === undefined
      ? []
      : [{ ...figure, slipValue, difference: slipValue - figure.calculatedValue }],
  );
}
