/** The public holidays of the federal states, computed from their laws. */
import { addDays, createDate, getMonday, type IsoDate } from '../model/dates';
import { type State, STATES } from '../model/terms';

interface HolidayLaw {
  id: HolidayId;
  states: readonly State[];
  /** Limits the law to some years. */
  appliesIn?: (year: number) => boolean;
  /** A regional holiday applies in a part of the state: in `most` municipalities or in `few`. */
  regional?: 'most' | 'few';
}

export interface PresetHoliday {
  presetId: HolidayId;
  date: IsoDate;
  isActive: boolean;
  isRegional: boolean;
}

export const WHIT_SUNDAY_OFFSET_DAYS = 49;

/** Gauss's Easter algorithm, with the constants of the years 1900 to 2099. */
export function getEasterSunday(year: number): IsoDate {
  const lunarOffset = (19 * (year % 19) + 24) % 30;
  const fullMoonOffset = lunarOffset >= 28 ? lunarOffset - 1 : lunarOffset;
  const sundayOffset = (2 * (year % 4) + 4 * (year % 7) + 6 * fullMoonOffset + 5) % 7;
  return addDays(createDate(year, 3, 22), fullMoonOffset + sundayOffset);
}

/** A fixed `MM-DD`, a number of days after Easter Sunday, or a function of the year. */
const HOLIDAY_DATES = {
  newYear: '01-01',
  epiphany: '01-06',
  womensDay: '03-08',
  goodFriday: -2,
  easterSunday: 0,
  easterMonday: 1,
  labourDay: '05-01',
  liberationDay: '05-08',
  ascension: 39,
  whitSunday: WHIT_SUNDAY_OFFSET_DAYS,
  whitMonday: 50,
  corpusChristi: 60,
  uprisingDay: '06-17',
  augsburgPeaceFestival: '08-08',
  assumption: '08-15',
  childrensDay: '09-20',
  unityDay: '10-03',
  reformationDay: '10-31',
  allSaints: '11-01',
  // The Wednesday from 16 to 22 November always shares its week with 20 November.
  repentanceDay: (year: number) => addDays(getMonday(`${year}-11-20`), 2),
  christmasDay: '12-25',
  boxingDay: '12-26',
};
export type HolidayId = keyof typeof HOLIDAY_DATES;

const NATIONWIDE_IDS: HolidayId[] = [
  'newYear',
  'goodFriday',
  'easterMonday',
  'labourDay',
  'ascension',
  'whitMonday',
  'unityDay',
  'christmasDay',
  'boxingDay',
];

const HOLIDAY_LAWS: HolidayLaw[] = [
  ...NATIONWIDE_IDS.map((id) => ({ id, states: STATES })),
  { id: 'epiphany', states: ['BW', 'BY', 'ST'] },
  { id: 'womensDay', states: ['BE'], appliesIn: (year) => year >= 2019 },
  { id: 'womensDay', states: ['MV'], appliesIn: (year) => year >= 2023 },
  { id: 'easterSunday', states: ['BB'] },
  { id: 'whitSunday', states: ['BB'] },
  { id: 'corpusChristi', states: ['BW', 'BY', 'HE', 'NW', 'RP', 'SL'] },
  { id: 'corpusChristi', states: ['SN', 'TH'], regional: 'few' },
  { id: 'augsburgPeaceFestival', states: ['BY'], regional: 'few' },
  { id: 'assumption', states: ['SL'] },
  { id: 'assumption', states: ['BY'], regional: 'most' },
  { id: 'childrensDay', states: ['TH'], appliesIn: (year) => year >= 2019 },
  {
    id: 'reformationDay',
    states: ['BB', 'MV', 'SN', 'ST', 'TH'],
    appliesIn: (year) => year !== 2017,
  },
  { id: 'reformationDay', states: STATES, appliesIn: (year) => year === 2017 },
  { id: 'reformationDay', states: ['HB', 'HH', 'NI', 'SH'], appliesIn: (year) => year >= 2018 },
  { id: 'allSaints', states: ['BW', 'BY', 'NW', 'RP', 'SL'] },
  { id: 'repentanceDay', states: ['SN'] },
  { id: 'liberationDay', states: ['BE'], appliesIn: (year) => year === 2020 || year === 2025 },
  { id: 'uprisingDay', states: ['BE'], appliesIn: (year) => year === 2028 },
];

function getHolidayDate(id: HolidayId, year: number, easterSunday: IsoDate): IsoDate {
  const definition = HOLIDAY_DATES[id];
  if (typeof definition === 'string') return `${year}-${definition}`;
  if (typeof definition === 'number') return addDays(easterSunday, definition);
  return definition(year);
}

export function listPresetHolidays(state: State, year: number): PresetHoliday[] {
  const easterSunday = getEasterSunday(year);
  return HOLIDAY_LAWS.filter(
    (law) => law.states.includes(state) && (law.appliesIn?.(year) ?? true),
  ).map((law) => ({
    presetId: law.id,
    date: getHolidayDate(law.id, year, easterSunday),
    isActive: law.regional !== 'few',
    isRegional: law.regional !== undefined,
  }));
}
