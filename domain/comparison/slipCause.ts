import type { Line } from '../earnings/line';
import type { IsoDate } from '../model/dates';
import type { Profile } from '../model/profile';
import type { TaxClass } from '../model/terms';

export type SlipCause =
  | { type: 'rounding' }
  /** `shifts` lists every shift of the same value: the figures cannot tell them apart. */
  | {
      type: 'missingShift' | 'missingShiftAllowances';
      shifts: { date: IsoDate; shiftTypeId: string }[];
    }
  | { type: 'missingLine'; line: Pick<Line, 'kind' | 'name'> }
  | { type: 'allowanceDelay'; delayMonthCount: number }
  | { type: 'taxClass'; taxClass: TaxClass }
  | { type: 'childlessSurcharge' | 'churchTax' | 'pensionInsurance'; isCharged: boolean }
  | { type: 'healthExtraRate'; percent: number };

/** What an employer may have done differently, as a profile that can be recalculated. */
export interface Hypothesis {
  cause: SlipCause;
  createAssumedProfile: () => Profile;
}
