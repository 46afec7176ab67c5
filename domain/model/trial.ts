import { MILLISECONDS_PER_DAY } from './dates';

const TRIAL_DAY_COUNT = 30;

export interface License {
  firstLaunchMilliseconds: number;
  isUnlocked: boolean;
}

export type TrialStatus =
  { type: 'unlocked' } | { type: 'expired' } | { type: 'running'; remainingDayCount: number };

/** The only decision about the trial. A clock set back before the first launch counts as expired. */
export function getTrialStatus(license: License, nowMilliseconds: number): TrialStatus {
  if (license.isUnlocked) return { type: 'unlocked' };
  const elapsedDayCount =
    (nowMilliseconds - license.firstLaunchMilliseconds) / MILLISECONDS_PER_DAY;
  if (elapsedDayCount >= 0 && elapsedDayCount <= TRIAL_DAY_COUNT) {
    return {
      type: 'running',
      remainingDayCount: Math.max(Math.ceil(TRIAL_DAY_COUNT - elapsedDayCount), 1),
    };
  }
  return { type: 'expired' };
}
