import { changeContractTerms } from '@/domain/edits/termEdits';
import { getYear } from '@/domain/model/dates';
import { createPayroll } from '@/domain/statement/payroll';
import { buildProfile, HOLIDAY_RULE } from '@/test/buildProfile';
import { readCsvFixture } from '@/test/fixtureFiles';

import { addCustomHoliday, mergeOnlineHolidays, setHolidayActive } from './holidays';
import { getEasterSunday, listPresetHolidays } from './presetHolidays';

const ASSUMPTION_DAY = '2027-08-15';

function switchOffHoliday(profile, date) {
  return setHolidayActive(profile, createPayroll(profile).findHoliday(date), false);
}

test.each(readCsvFixture('holidays.csv'))(
  '$state has its state-wide holidays in $year',
  ({ state, year, dates }) => {
    const stateWide = listPresetHolidays(state, year).filter(({ isRegional }) => !isRegional);

    expect(stateWide.map(({ date }) => date.slice(5)).sort()).toEqual(dates.split(' '));
  },
);

test.each(['2000-04-23', '2008-03-23', '2019-04-21', '2038-04-25', '2049-04-18', '2076-04-19'])(
  'Easter Sunday is on %s',
  (date) => {
    expect(getEasterSunday(getYear(date))).toBe(date);
  },
);

test('a holiday that is switched off stays off after a refresh and earns no allowance', () => {
  const profile = buildProfile({
    profile: { state: 'BY' },
    rules: [HOLIDAY_RULE],
    days: { [ASSUMPTION_DAY]: { shifts: ['T'] } },
  });

  const refreshed = mergeOnlineHolidays(switchOffHoliday(profile, ASSUMPTION_DAY), 'BY', [
    { date: ASSUMPTION_DAY, name: 'Mariä Himmelfahrt' },
  ]);

  expect(createPayroll(refreshed).getStatement('2027-08').totalGrossCents).toBe(16000);
});

test('the toggle of a regional holiday holds in later years and leaves earlier ones', () => {
  const { findHoliday } = createPayroll(
    switchOffHoliday(buildProfile({ profile: { state: 'BY' } }), ASSUMPTION_DAY),
  );

  expect(['2026-08-15', '2028-08-15'].map((date) => findHoliday(date)?.presetId)).toEqual([
    'assumption',
    undefined,
  ]);
});

test('a refresh adds a holiday that the presets do not know', () => {
  const refreshed = mergeOnlineHolidays(buildProfile(), 'NW', [
    { date: '2027-06-17', name: 'Gedenktag' },
  ]);

  expect(createPayroll(refreshed).findHoliday('2027-06-17')).toMatchObject({
    source: 'online',
    name: 'Gedenktag',
  });
});

test('a custom holiday earns the holiday allowance, but not tax-free', () => {
  const profile = buildProfile({
    rules: [HOLIDAY_RULE],
    days: { '2027-02-08': { shifts: ['T'] } },
  });

  const statement = createPayroll(
    addCustomHoliday(profile, { date: '2027-02-08', name: 'Rosenmontag' }),
  ).getStatement('2027-02');

  expect(statement).toMatchObject({ totalGrossCents: 36000, taxFreeCents: 0 });
});

test("a move to another state keeps the earlier state's holidays before it", () => {
  const { findHoliday } = createPayroll(
    changeContractTerms(buildProfile({ profile: { state: 'BY' } }), '2027-07-01', { state: 'HH' }),
  );

  expect(
    ['2027-01-06', '2027-10-31', '2027-11-01'].map((date) => findHoliday(date)?.presetId),
  ).toEqual(['epiphany', 'reformationDay', undefined]);
});
