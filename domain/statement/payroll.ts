import { createTimesheet } from '../accounts/timesheet';
import { createEarningsSource } from '../earnings/earnings';
import { createWorkSource } from '../earnings/monthWork';
import type { IsoMonth } from '../model/dates';
import { memoize } from '../model/memoize';
import type { Profile } from '../model/profile';
import { createGrossSource, type GrossSource } from './gross';
import { calculateStatement, type Statement } from './statement';

/**
 * Everything that is computed from one version of a profile: time, work, earnings, gross, statement. Each
 * stage calculates a month when it is first asked for and keeps the result.
 */
export interface Payroll extends GrossSource {
  getStatement: (month: IsoMonth) => Statement;
}

/** `previous` belongs to the profile before an edit. It only saves work and never changes a result. */
export function createPayroll(profile: Profile, previous?: Payroll): Payroll {
  const workSource = createWorkSource(createTimesheet(profile, previous), previous);
  const source = createGrossSource(createEarningsSource(workSource));
  return { ...source, getStatement: memoize((month) => calculateStatement(source, month)) };
}
