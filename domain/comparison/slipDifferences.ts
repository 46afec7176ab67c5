import { CONTRIBUTION_KINDS, sumAmounts, sumAmountsOfKind, TAX_KINDS } from '../earnings/line';
import { groupBy } from '../model/collections';
import type { IsoMonth } from '../model/dates';
import type { Slip } from '../model/records';
import type { Rule } from '../model/rules/rule';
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

/** Lists one rule for each name that the month's slip has or its statement pays. */
export function listSlipRules(payroll: Payroll, month: IsoMonth): Rule[] {
  const { rules, slips } = payroll.profile;
  const { payLines } = payroll.getStatement(month);
  return [...groupBy(rules, ({ name }) => name).values()].flatMap(
    (versions) =>
      versions.find(({ id }) => slips[month]?.allowanceCents?.[id] !== undefined) ??
      versions.find(({ id }) => payLines.some(({ ruleId }) => ruleId === id)) ??
      [],
  );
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
      // The versions of an edited rule share its name, and a slip prints them as one line.
      calculatedValue: sumAmounts(
        statement.payLines.filter((line) => line.ruleId && line.name === name),
      ),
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
