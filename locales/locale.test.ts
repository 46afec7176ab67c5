import { buildPayroll, NIGHT_RULE } from '@/test/buildProfile';

import { de } from './de';
import { describeLine } from './descriptions/lines';
import { en } from './en';
import { searchHelp } from './help';
import { selectLanguage } from './language';
import { createLocale } from './locale';

function listPlaceholders(texts, prefix = '') {
  return Object.entries(texts).flatMap(([key, value]) =>
    typeof value === 'string'
      ? (value.match(/{{\w+}}/g) ?? []).map((name) => prefix + key + name)
      : listPlaceholders(value, `${prefix}${key}.`),
  );
}

test('each English text has the placeholders of its German text', () => {
  expect(listPlaceholders(en).sort()).toEqual(listPlaceholders(de).sort());
});

test('plurals work without Intl.PluralRules, which Hermes lacks', () => {
  const { PluralRules } = Intl;
  delete Intl.PluralRules;
  const { t } = createLocale('de');
  const texts = [1, 2].map((count) => t('trial.remaining', { count }));
  Intl.PluralRules = PluralRules;

  expect(texts).toEqual(['Testphase: noch 1 Tag', 'Testphase: noch 2 Tage']);
});

test.each([
  [['pl', 'de', 'en'], 'de'],
  [['tr'], 'en'],
])('the device languages %j select %s', (languageCodes, language) => {
  expect(selectLanguage(languageCodes)).toBe(language);
});

test.each([
  ['de', 'nachtzuschlag', 'shiftRules'],
  ['de', 'Zusatzbeitrag', 'insurance'],
  ['de', 'uberstundenkonto', 'overtimeAccount'],
  ['en', 'christmas bonus', 'bonuses'],
])('the help search in %s for "%s" finds %s among its first results', (language, query, topic) => {
  expect(
    searchHelp(language, query)
      .slice(0, 2)
      .map((page) => page.topic),
  ).toContain(topic);
});

test('50 minutes at 20 € are shown as figures that multiply to 16.67 €', () => {
  const locale = createLocale('en');
  const payroll = buildPayroll({
    shiftTypes: { X: { start: '08:00', end: '08:50' } },
    days: { '2027-02-01': { shifts: ['X'] } },
  });

  const [line] = payroll.getStatement('2027-02').payLines;

  expect(`${describeLine(locale, line)} = ${locale.formatCents(line.amountCents)}`).toMatch(
    /^0:50\sh × 20\.00\s€ = 16\.67\s€$/,
  );
});

test('an hourly allowance is shown with all its decimals', () => {
  const payroll = buildPayroll({
    payRates: [{ type: 'hourly', amountCents: 2133 }],
    rules: [NIGHT_RULE],
    days: { '2027-02-01': { shifts: ['N'] } },
  });

  expect(describeLine(createLocale('de'), payroll.getStatement('2027-02').payLines[1])).toMatch(
    /7:30\sh × 5,3325\s€/,
  );
});
