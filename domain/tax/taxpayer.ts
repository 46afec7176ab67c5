import { clamp } from '../model/arithmetic';
import { addMonths, getLastDate, getMonth, type IsoMonth } from '../model/dates';
import { getInForce } from '../model/history';
import { getMonthEndTerms, type Profile } from '../model/profile';
import type { State, TaxTerms } from '../model/terms';

const CHILDLESS_SURCHARGE_AGE = 23;
const MAX_CARE_REDUCTION_COUNT = 4;

/** What tax and contributions need to know about a person in one month. */
export interface Taxpayer extends TaxTerms {
  state: State;
  hasChildlessSurcharge: boolean;
  /** The second to fifth child under 25. */
  careReductionCount: number;
}

/** Reads the terms in force on the month's last day. A person without a birth date is over 23. */
export function getTaxpayer(profile: Profile, month: IsoMonth): Taxpayer {
  const terms = getInForce(profile.taxTerms, getLastDate(month));
  const isParent = terms.isParent || terms.childrenUnder25Count > 0;
  const hasSurchargeAge =
    !profile.birthDate ||
    month > addMonths(getMonth(profile.birthDate), CHILDLESS_SURCHARGE_AGE * 12);
  return {
    ...terms,
    factor: terms.taxClass === 4 ? terms.factor : 1,
    state: getMonthEndTerms(profile, month).state,
    hasChildlessSurcharge: !isParent && hasSurchargeAge,
    careReductionCount: clamp(terms.childrenUnder25Count - 1, 0, MAX_CARE_REDUCTION_COUNT),
  };
}
