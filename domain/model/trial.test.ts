import { MILLISECONDS_PER_DAY } from './dates';
import { getTrialStatus } from './trial';

test.each([
  [0, { type: 'running', remainingDayCount: 30 }],
  [29.5, { type: 'running', remainingDayCount: 1 }],
  [30, { type: 'running', remainingDayCount: 1 }],
  [30.001, { type: 'expired' }],
  [-0.001, { type: 'expired' }],
])('%d days after the first launch the status is %j', (dayCount, status) => {
  expect(
    getTrialStatus(
      { firstLaunchMilliseconds: 0, isUnlocked: false },
      dayCount * MILLISECONDS_PER_DAY,
    ),
  ).toEqual(status);
});

test('an unlocked license never expires', () => {
  expect(
    getTrialStatus({ firstLaunchMilliseconds: 0, isUnlocked: true }, 400 * MILLISECONDS_PER_DAY),
  ).toEqual({ type: 'unlocked' });
});
