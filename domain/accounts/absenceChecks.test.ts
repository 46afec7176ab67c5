import { setDayStatus } from '@/domain/edits/dayEdits';
import { listDates } from '@/domain/model/dates';
import { buildProfile } from '@/test/buildProfile';

import { listSickDatesAfterSixWeeks } from './absenceChecks';

function markRange(profile, startDate, endDate, status) {
  return setDayStatus(profile, listDates({ startDate, endDate }), status);
}

const SIX_SICK_WEEKS = markRange(buildProfile(), '2027-01-11', '2027-02-21', 'sick');

test('six weeks of sickness are all paid', () => {
  expect(listSickDatesAfterSixWeeks(SIX_SICK_WEEKS, ['2027-02-21'])).toEqual([]);
});

test('a sickness continues across the days that were marked as unpaid', () => {
  const unpaid = markRange(SIX_SICK_WEEKS, '2027-02-22', '2027-03-14', 'unpaid');
  const profile = setDayStatus(unpaid, ['2027-03-15'], 'sick');

  expect(listSickDatesAfterSixWeeks(profile, ['2027-03-15'])).toEqual(['2027-03-15']);
});
