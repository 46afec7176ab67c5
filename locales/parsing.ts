/** Reads values as people type them. Each parser throws a `ValidationError` that names the cause. */
import { createDate, type IsoDate, MINUTES_PER_DAY } from '@/domain/model/dates';
import { calendarDateSchema } from '@/domain/model/fields';
import { ValidationError } from '@/domain/model/validation';

import type { Language } from './language';

const GROUP_SEPARATORS: Record<Language, string> = { de: '.', en: ',' };
const UNIT_PATTERN = /^(€|euro?)|(€|euro?|%|h|std\.?|stunden?|hours?|tage?|days?|km)$/g;
const MAX_HOUR_DECIMAL_COUNT = 4;
/** A two-digit year above this one is in the 1900s. */
const LAST_SHORT_YEAR_OF_2000S = 49;

function splitSign(text: string): { sign: number; body: string } {
  const compactText = text.toLowerCase().replace(/[\s'’]/g, '');
  const body = compactText.replace(/^[-−–+]/, '').replace(UNIT_PATTERN, '');
  return { sign: /^[-−–]/.test(compactText) ? -1 : 1, body };
}

/** Splits digits with any mix of points and commas into the integer part and the decimals. */
function splitDecimals(
  body: string,
  maxDecimalCount: number,
  language: Language,
): [string, string] {
  const plain = /^(\d*)(?:([.,])(\d*))?$/.exec(body);
  if (plain && /\d/.test(body)) {
    const [, integer = '', separator, decimals = ''] = plain;
    const couldBeThousands = decimals.length === 3 && /^[1-9]\d{0,2}$/.test(integer);
    if (!couldBeThousands || maxDecimalCount >= 3) return [integer, decimals];
    if (separator === GROUP_SEPARATORS[language]) return [integer + decimals, ''];
    throw new ValidationError('ambiguousNumber');
  }
  const grouped =
    /^(\d{1,3}(?:\.\d{3})+)(?:,(\d*))?$/.exec(body) ??
    /^(\d{1,3}(?:,\d{3})+)(?:\.(\d*))?$/.exec(body);
  if (!grouped) throw new ValidationError('notNumber');
  const [, integer = '', decimals = ''] = grouped;
  return [integer.replace(/\D/g, ''), decimals];
}

/** Accepts `20,50`, `20.50`, `3.480,00 €` and `20,-`. */
export function parseDecimal(text: string, maxDecimalCount: number, language: Language): number {
  const { sign, body } = splitSign(text);
  const [integer, decimals] = splitDecimals(
    body.replace(/([.,])[-–]+$/, '$100'),
    maxDecimalCount,
    language,
  );
  if (decimals.replace(/0+$/, '').length > maxDecimalCount) {
    throw new ValidationError(maxDecimalCount === 0 ? 'notInteger' : 'tooManyDecimals');
  }
  // Adding 0 turns a negative zero into 0.
  return sign * Number(`0${integer}.${decimals}`) + 0;
}

export function parseAmountCents(text: string, language: Language): number {
  const cents = Math.round(parseDecimal(text, 2, language) * 100);
  if (!Number.isSafeInteger(cents)) throw new ValidationError('amountTooLarge');
  return cents;
}

/** Accepts `1:30` and `1,5`. In German, `1.30` could be either 1:30 or 1.3 hours. */
export function parseHours(text: string, language: Language): number {
  const { sign, body } = splitSign(text);
  const clock = /^(\d+)[:h]([0-5]\d)(?:min)?$/.exec(body);
  if (clock) return sign * (Number(clock[1]) + Number(clock[2]) / 60) + 0;
  if (!/^[\d.,]+$/.test(body)) throw new ValidationError('notDuration');
  if (language === 'de' && /^\d+\.(?!00)[0-5]\d$/.test(body))
    throw new ValidationError('ambiguousDuration');
  return parseDecimal(text, MAX_HOUR_DECIMAL_COUNT, language);
}

export function parseDurationMinutes(text: string, language: Language): number {
  const minutes = Math.round(parseHours(text, language) * 60) + 0;
  if (!Number.isSafeInteger(minutes)) throw new ValidationError('durationTooLong');
  return minutes;
}

/** Accepts `6`, `600`, `6:00`, `6.00` and `24:00`, and returns minutes after midnight. */
export function parseTimeOfDay(text: string): number {
  const match = /^(\d{1,2}?)(?:[:., ]?(\d\d))?\s*(?:uhr|h)?$/i.exec(text.trim());
  if (!match) throw new ValidationError('notTime');
  const minuteOfHour = Number(match[2] ?? 0);
  const minutes = Number(match[1]) * 60 + minuteOfHour;
  if (minuteOfHour >= 60 || minutes > MINUTES_PER_DAY) throw new ValidationError('notTime');
  return minutes % MINUTES_PER_DAY;
}

function toIsoDateText(text: string): string {
  const match =
    /^(\d{1,2})[.,] ?(\d{1,2})[.,] ?(\d\d|\d{4})$/.exec(text) ??
    /^(\d\d)(\d\d)(\d\d|\d{4})$/.exec(text);
  if (!match) return text;
  const typedYear = Number(match[3]);
  const century = typedYear > LAST_SHORT_YEAR_OF_2000S ? 1900 : 2000;
  return createDate(
    typedYear < 100 ? century + typedYear : typedYear,
    Number(match[2]),
    Number(match[1]),
  );
}

/** Accepts `7.1.2027`, `07.01.27`, `07012027` and `2027-01-07`. */
export function parseDate(text: string): IsoDate {
  const result = calendarDateSchema.safeParse(toIsoDateText(text.trim()));
  if (!result.success) throw new ValidationError('notDate');
  return result.data;
}

/** Accepts `24.12.` and `24.12`, and returns `MM-DD`. */
export function parseMonthDay(text: string): string {
  const result = calendarDateSchema.safeParse(
    toIsoDateText(`${text.trim().replace(/[.,]$/, '')}.2001`),
  );
  if (!result.success) throw new ValidationError('notMonthDay');
  return result.data.slice(5);
}
