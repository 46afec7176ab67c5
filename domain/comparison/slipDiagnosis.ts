import type { IsoMonth } from '../model/dates';
import type { Slip } from '../model/records';
import { listIncompleteSourceMonths } from '../statement/notices';
import { createPayroll, type Payroll } from '../statement/payroll';
import { listDeductionHypotheses } from './deductionHypotheses';
import { listPayHypotheses } from './payHypotheses';
import type { SlipCause } from './slipCause';
import { listSlipDifferences, type SlipDifference, type SlipField } from './slipDifferences';

const PAY_FIELDS: SlipField[] = ['workedMinutes', 'allowanceCents', 'totalGrossCents'];

export type SlipVerdict =
  | { type: 'match' }
  | { type: 'incomplete'; months: IsoMonth[] }
  /** Each of `causes` reproduces the slip by itself. There may be none. */
  | { type: 'differs'; firstDifference: SlipDifference; causes: SlipCause[] };

export interface SlipDiagnosis {
  differences: SlipDifference[];
  verdict: SlipVerdict;
}

/** Payroll programs round in slightly different ways, so one cent or one minute is no finding. */
export function exceedsRounding({ difference }: Pick<SlipDifference, 'difference'>): boolean {
  return Math.abs(difference) > 1;
}

/** Total gross is compared first, because the taxes on one-time pay need the whole year. */
function reproducesSlip(payroll: Payroll, month: IsoMonth, slip: Slip): boolean {
  const difference = slip.totalGrossCents - payroll.getGross(month).totalGrossCents;
  return (
    !exceedsRounding({ difference }) &&
    !listSlipDifferences(payroll, month, slip).some(exceedsRounding)
  );
}

function listCauses(
  payroll: Payroll,
  month: IsoMonth,
  slip: Slip,
  firstField: SlipField,
): SlipCause[] {
  const listHypotheses = PAY_FIELDS.includes(firstField)
    ? listPayHypotheses
    : listDeductionHypotheses;
  return listHypotheses(payroll, month, slip)
    .filter(({ createAssumedProfile }) =>
      reproducesSlip(createPayroll(createAssumedProfile(), payroll), month, slip),
    )
    .map(({ cause }) => cause);
}

function decideVerdict(
  payroll: Payroll,
  month: IsoMonth,
  slip: Slip,
  differences: readonly SlipDifference[],
): SlipVerdict {
  const anyDifference = differences.find(({ difference }) => difference !== 0);
  if (!anyDifference) return { type: 'match' };
  const months = listIncompleteSourceMonths(payroll, month);
  if (months.length > 0) return { type: 'incomplete', months };
  const firstDifference = differences.find(exceedsRounding);
  if (!firstDifference)
    return { type: 'differs', firstDifference: anyDifference, causes: [{ type: 'rounding' }] };
  return {
    type: 'differs',
    firstDifference,
    causes: listCauses(payroll, month, slip, firstDifference.field),
  };
}

/** Names a cause only when recalculating with it reproduces every entered figure. */
export function diagnoseSlip(payroll: Payroll, month: IsoMonth, slip: Slip): SlipDiagnosis {
  const differences = listSlipDifferences(payroll, month, slip);
  return { differences, verdict: decideVerdict(payroll, month, slip, differences) };
}
