import {
  type HolidayFailure,
  type HolidaySource,
  HolidaySourceError,
} from '@/services/holidaySource';

interface FakeHolidaySource extends HolidaySource {
  /** While set, every request rejects with this reason. */
  failure?: HolidayFailure;
}

export function createFakeHolidaySource(): FakeHolidaySource {
  const source: FakeHolidaySource = {
    fetch: (_state, year) =>
      source.failure
        ? Promise.reject(new HolidaySourceError(source.failure))
        : Promise.resolve([
            { date: `${year}-01-01`, name: 'Neujahr' },
            { date: `${year}-08-15`, name: 'Mariä Himmelfahrt' },
            { date: `${year}-10-03`, name: 'Tag der Deutschen Einheit' },
          ]),
  };
  return source;
}
