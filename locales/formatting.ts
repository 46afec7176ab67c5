import 'dayjs/locale/de';

import dayjs from 'dayjs';

import { MICRO_EUROS_PER_CENT, roundMinutes } from '@/domain/model/arithmetic';
import {
  createDate,
  type IsoDate,
  type IsoMonth,
  MINUTES_PER_DAY,
  padTwoDigits,
} from '@/domain/model/dates';

import type { Language } from './language';

/** Keeps a number and its unit on one line. */
const NO_BREAK_SPACE = '\u00a0';

/** The year whose dates supply names. It begins on a Monday, so 1 to 7 January are the weekdays. */
const NAME_YEAR = 2024;

function formatSign(value: number, positiveSign = ''): string {
  if (value < 0) return '−';
  return value > 0 ? positiveSign : '';
}

function appendUnit(text: string, unit: string): string {
  return `${text}${NO_BREAK_SPACE}${unit}`;
}

/** Formats minutes after midnight as `06:00`. */
export function formatTime(minutes: number): string {
  return `${padTwoDigits(Math.floor((minutes % MINUTES_PER_DAY) / 60))}:${padTwoDigits(minutes % 60)}`;
}

export function formatTimeRange({ start, end }: { start: number; end: number }): string {
  return `${formatTime(start)}–${formatTime(end)}`;
}

/** Formats a duration as `7:30`. */
export function formatMinutes(exactMinutes: number, positiveSign = ''): string {
  const minutes = roundMinutes(Math.abs(exactMinutes));
  return `${formatSign(exactMinutes, positiveSign)}${Math.floor(minutes / 60)}:${padTwoDigits(minutes % 60)}`;
}

export function formatDuration(minutes: number): string {
  return appendUnit(formatMinutes(minutes), 'h');
}

export function formatSignedDuration(minutes: number): string {
  return appendUnit(formatMinutes(minutes, '+'), 'h');
}

/** Formats `MM-DD` as `24.12.`. */
export function formatMonthDay(monthDay: string): string {
  return `${monthDay.slice(3)}.${monthDay.slice(0, 2)}.`;
}

/** Both languages use the form that German slips and rosters print: `07.01.2027`. */
export function formatDate(date: IsoDate): string {
  return `${formatMonthDay(date.slice(5))}${date.slice(0, 4)}`;
}

export function createNumberFormatters(language: Language) {
  const createFormatter = (options: Intl.NumberFormatOptions) => {
    const numberFormat = new Intl.NumberFormat(language, options);
    return (value: number, positiveSign = '') =>
      `${formatSign(value, positiveSign)}${numberFormat.format(Math.abs(value))}`;
  };
  const formatEuros = createFormatter({ minimumFractionDigits: 2, maximumFractionDigits: 6 });
  const formatDecimal = createFormatter({ maximumFractionDigits: 3, useGrouping: false });
  const formatHours = createFormatter({ maximumFractionDigits: 2 });
  return {
    formatNumber: (value: number) => formatDecimal(value),
    formatAmount: (cents: number) => formatEuros(cents / 100),
    formatCents: (cents: number) => appendUnit(formatEuros(cents / 100), '€'),
    formatSignedCents: (cents: number) => appendUnit(formatEuros(cents / 100, '+'), '€'),
    /** Shows every decimal, so that the displayed figures multiply to the displayed amount. */
    formatMicroEuros: (microEuros: number) =>
      appendUnit(formatEuros(microEuros / MICRO_EUROS_PER_CENT / 100), '€'),
    formatPercent: (percent: number) => appendUnit(formatDecimal(percent), '%'),
    formatDecimalHours: (minutes: number) => appendUnit(formatHours(minutes / 60), 'h'),
  };
}

export function createDateFormatters(language: Language) {
  const format = (date: IsoDate, pattern: string) => dayjs(date).locale(language).format(pattern);
  const dayPattern = language === 'de' ? 'D.' : 'D';
  return {
    formatMonth: (month: IsoMonth) => format(month, 'MMMM YYYY'),
    formatMonthName: (monthNumber: number) => format(createDate(NAME_YEAR, monthNumber, 1), 'MMMM'),
    formatShortMonthName: (monthNumber: number) =>
      format(createDate(NAME_YEAR, monthNumber, 1), 'MMMM').slice(0, 3),
    formatWeekday: (weekday: number) => format(createDate(NAME_YEAR, 1, weekday), 'dddd'),
    formatShortWeekday: (weekday: number) => format(createDate(NAME_YEAR, 1, weekday), 'dd'),
    formatLongDay: (date: IsoDate) => format(date, `dddd, ${dayPattern} MMMM`),
    formatShortDay: (date: IsoDate) => format(date, 'dd DD.MM.'),
  };
}
