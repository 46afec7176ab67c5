/** A profile's holidays: the presets of its state, merged with its stored records. */
import { sortByDate } from '../model/collections';
import { getYear, type IsoDate } from '../model/dates';
import { getInForce } from '../model/history';
import type { Profile } from '../model/profile';
import type { HolidayRecord, NamedDate } from '../model/records';
import type { State } from '../model/terms';
import { ValidationError } from '../model/validation';
import { listPresetHolidays, type PresetHoliday } from './presetHolidays';

export type Holiday =
  (PresetHoliday & { source: 'preset' }) | Exclude<HolidayRecord, { source: 'preset' }>;

function getStateOn(profile: Profile, date: IsoDate): State {
  return getInForce(profile.contractTerms, date).state;
}

/** The toggle of a regional holiday describes the workplace, so it also holds in later years. */
function isPresetActive(profile: Profile, preset: PresetHoliday): boolean {
  const toggles = profile.holidays.filter(
    (record) =>
      record.source === 'preset' &&
      record.presetId === preset.presetId &&
      (preset.isRegional ? record.date <= preset.date : record.date === preset.date),
  );
  return sortByDate(toggles).at(-1)?.isActive ?? preset.isActive;
}

/** Lists a year's holidays by date, including those that are switched off. */
export function listHolidays(profile: Profile, year: number): Holiday[] {
  const states = [...new Set(profile.contractTerms.map(({ state }) => state))];
  const presets = states
    .flatMap((state) =>
      listPresetHolidays(state, year).filter(({ date }) => getStateOn(profile, date) === state),
    )
    .map((preset): Holiday => ({
      ...preset,
      source: 'preset',
      isActive: isPresetActive(profile, preset),
    }));
  const records = profile.holidays
    .filter((record) => record.source !== 'preset')
    .filter((record) => getYear(record.date) === year)
    .filter(
      (record) => record.source === 'custom' || record.state === getStateOn(profile, record.date),
    );
  return sortByDate([...records, ...presets]);
}

/** Indexes a year's active holidays by date. On a shared date the preset wins. */
export function indexActiveHolidays(profile: Profile, year: number): Map<IsoDate, Holiday> {
  const activeHolidays = listHolidays(profile, year).filter(({ isActive }) => isActive);
  return new Map(activeHolidays.map((holiday) => [holiday.date, holiday]));
}

export function removeHoliday(
  profile: Profile,
  { source, date }: Pick<Holiday, 'source' | 'date'>,
): Profile {
  return {
    ...profile,
    holidays: profile.holidays.filter((record) => record.source !== source || record.date !== date),
  };
}

function saveRecord(profile: Profile, record: HolidayRecord): Profile {
  return { ...profile, holidays: [...removeHoliday(profile, record).holidays, record] };
}

export function setHolidayActive(profile: Profile, holiday: Holiday, isActive: boolean): Profile {
  if (holiday.source !== 'preset') return saveRecord(profile, { ...holiday, isActive });
  return saveRecord(profile, {
    source: 'preset',
    date: holiday.date,
    presetId: holiday.presetId,
    isActive,
  });
}

export function addCustomHoliday(profile: Profile, { date, name }: NamedDate): Profile {
  if (indexActiveHolidays(profile, getYear(date)).has(date))
    throw new ValidationError('duplicateDate', ['date']);
  return saveRecord(profile, { source: 'custom', date, name, isActive: true });
}

/** Adds unknown holidays and renames those fetched earlier. It changes no toggle and removes nothing. */
export function mergeOnlineHolidays(
  profile: Profile,
  state: State,
  fetched: readonly NamedDate[],
): Profile {
  let merged = profile;
  for (const { date, name } of fetched) {
    const known = listHolidays(merged, getYear(date)).find((holiday) => holiday.date === date);
    if (!known || known.source === 'online') {
      merged = saveRecord(merged, {
        source: 'online',
        state,
        date,
        name,
        isActive: known?.isActive ?? true,
      });
    }
  }
  return merged;
}
