import fc from 'fast-check';

import { ValidationError } from '@/domain/model/validation';

import { createLocale } from './locale';
import { parseAmountCents, parseDate, parseDurationMinutes, parseTimeOfDay } from './parsing';

test.each([
  ['20,50', 2050],
  ['20.50', 2050],
  ['20.5', 2050],
  ['3.480,00 €', 348000],
  ['3,480.00', 348000],
  ['3.480', 348000],
  ['3 480', 348000],
  ['€ 20', 2000],
  ['20,-', 2000],
  [',5', 50],
  ['−13,44', -1344],
])('the German amount "%s" is %i cents', (text, cents) => {
  expect(parseAmountCents(text, 'de')).toBe(cents);
});

test.each([
  ['3,480', 'de', 'ambiguousNumber'],
  ['3.480', 'en', 'ambiguousNumber'],
  ['20,5055', 'de', 'tooManyDecimals'],
  ['1,2,3', 'de', 'notNumber'],
  ['zwanzig', 'de', 'notNumber'],
  ['1e5', 'de', 'notNumber'],
])('the amount "%s" in %s is refused as %s', (text, language, code) => {
  expect(() => parseAmountCents(text, language)).toThrow(code);
});

test.each([
  ['6', 360],
  ['22', 1320],
  ['600', 360],
  ['0630', 390],
  ['6:00', 360],
  ['6.00', 360],
  ['6,30', 390],
  ['14 Uhr', 840],
  ['24:00', 0],
])('the time "%s" is %i minutes after midnight', (text, minutes) => {
  expect(parseTimeOfDay(text)).toBe(minutes);
});

test.each(['25', '6:60', '6:5', '24:01'])('the time "%s" is refused', (text) => {
  expect(() => parseTimeOfDay(text)).toThrow('notTime');
});

test.each([
  ['1:30', 90],
  ['1,5', 90],
  ['1.5', 90],
  ['0,75', 45],
  ['-0:45', -45],
  ['+12 h', 720],
])('the duration "%s" is %i minutes', (text, minutes) => {
  expect(parseDurationMinutes(text, 'de')).toBe(minutes);
});

test('the German duration "1.30" is ambiguous', () => {
  expect(() => parseDurationMinutes('1.30', 'de')).toThrow('ambiguousDuration');
});

test.each(['7.1.2027', '07.01.27', '07012027', '7,1,2027', '2027-01-07'])(
  'the date "%s" is 7 January 2027',
  (text) => {
    expect(parseDate(text)).toBe('2027-01-07');
  },
);

test.each(['30.02.2027', '01/02/2027', '7.1.'])('the date "%s" is refused', (text) => {
  expect(() => parseDate(text)).toThrow('notDate');
});

test.each([parseAmountCents, parseDurationMinutes, parseTimeOfDay])(
  '%p returns a safe integer or names an error for any text',
  (parse) => {
    const typedText = fc.string({
      unit: fc.constantFrom(...'0123456789999.,:-−+ €h%e'),
      maxLength: 25,
    });
    const isHandled = (text) => {
      try {
        return Number.isSafeInteger(parse(text, 'de'));
      } catch (error) {
        return error instanceof ValidationError;
      }
    };

    expect(
      fc.sample(typedText, { seed: 1, numRuns: 5000 }).filter((text) => !isHandled(text)),
    ).toEqual([]);
  },
);

test.each(['de', 'en'])(
  'an amount that is shown in %s is read back as the same amount',
  (language) => {
    const { formatCents } = createLocale(language);

    fc.assert(
      fc.property(fc.integer({ min: -1e8, max: 1e8 }), (cents) => {
        expect(parseAmountCents(formatCents(cents), language)).toBe(cents);
      }),
      { seed: 1, numRuns: 1000 },
    );
  },
);
