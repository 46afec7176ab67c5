import { screen } from '@testing-library/react-native';

import { NIGHT_RULE, SALARY } from '@/test/buildProfile';
import {
  fillFields,
  launchWithProfile,
  openMenuEntry,
  pressControl,
  readStoredProfile,
  selectOption,
} from '@/test/screenActions';

const PAST_NIGHT = { '2027-01-12': { shifts: ['N'] } };

async function openNewRule(tab, kind, scenario) {
  const services = await launchWithProfile({
    profile: { createdAt: '2027-02-01T08:00:00.000Z' },
    ...scenario,
  });
  await openMenuEntry('Regeln');
  await pressControl(tab, 'tab');
  await pressControl('Neue Regel');
  await pressControl(kind);
  return services;
}

async function openPaidNightRule() {
  const services = await launchWithProfile({ rules: [NIGHT_RULE], days: PAST_NIGHT });
  await openMenuEntry('Regeln');
  await pressControl(/^Night,/);
  return services;
}

async function saveRuleForm(services) {
  await pressControl('Speichern');
  return (await readStoredProfile(services)).rules[0];
}

test.each([
  ['Sonntagszuschlag', 'Schicht', {}, { kind: 'sunday', percent: 50, weekdays: [7] }],
  ['Feiertagszuschlag', 'Schicht', { Zuschlag: '135' }, { onHoliday: true, percent: 135 }],
  ['Schichtzuschlag', 'Schicht', { Zuschlag: '7,5' }, { kind: 'shiftAllowance', percent: 7.5 }],
  ['Stundenprämie', 'Schicht', { 'Betrag je Stunde': '1,20' }, { amountCents: 120 }],
  ['Mehrarbeitszuschlag', 'Schicht', { 'Erst über': '2' }, { thresholdMinutes: 120 }],
  ['Verpflegung', 'Tag', {}, { kind: 'mealAllowance', amountCents: 1400 }],
  ['Fahrtkosten', 'Tag', { 'Einfache Strecke': '10' }, { kind: 'travel', amountCents: 380 }],
  ['Anwesenheitsprämie', 'Tag', { 'Betrag je Tag': '5' }, { amountCents: 500 }],
  ['Monatliche Zulage', 'Monat', { 'Betrag je Monat': '100' }, { amountCents: 10000 }],
  ['Urlaubsgeld', 'Monat', { 'Betrag brutto': '1.200,00' }, { amountCents: 120000, months: [6] }],
  ['Weihnachtsgeld', 'Monat', { 'Betrag brutto': '900' }, { amountCents: 90000, months: [11] }],
  ['Provision', 'Monat', { 'Anteil am Umsatz': '2,5' }, { kind: 'commission', percent: 2.5 }],
  [
    'Betriebliche Altersvorsorge',
    'Monat',
    { 'Entgeltumwandlung je Monat': '50' },
    { amountCents: 5000 },
  ],
  ['VBL oder ZVK', 'Monat', {}, { kind: 'publicSectorPension', employeeLevyPercent: 1.81 }],
  ['Vermögenswirksame Leistungen', 'Monat', { 'Sparrate insgesamt': '40' }, { amountCents: 4000 }],
  ['Parkgebühr', 'Monat', { 'Betrag je Monat': '25' }, { kind: 'parking', amountCents: 2500 }],
])('the editor saves a rule of the kind %s', async (kind, tab, textsByLabel, expectedRule) => {
  const services = await openNewRule(tab, kind);

  await fillFields(textsByLabel);

  expect(await saveRuleForm(services)).toMatchObject(expectedRule);
});

test('an allowance in euros an hour replaces the percentage', async () => {
  const services = await openNewRule('Schicht', 'Nachtzuschlag');
  await pressControl('Euro je Stunde', 'tab');
  await fillFields({ 'Betrag je Stunde': '5' });

  const { percent, amountCents } = await saveRuleForm(services);

  expect({ percent, amountCents }).toEqual({ amountCents: 500 });
});

test('a time window that is switched off again is not saved', async () => {
  const services = await openNewRule('Schicht', 'Schichtzuschlag');

  await pressControl('Nur zu bestimmten Uhrzeiten', 'switch');
  await pressControl('Nur zu bestimmten Uhrzeiten', 'switch');

  expect(await saveRuleForm(services)).not.toHaveProperty('window');
});

test('a bonus can be a share of an average', async () => {
  const services = await openNewRule('Monat', 'Weihnachtsgeld');

  await selectOption('Anteil am Durchschnitt');
  await fillFields({ Anteil: '85' });

  expect(await saveRuleForm(services)).toMatchObject({ percent: 85, referenceMonths: [7, 8, 9] });
});

test('a one-time bonus needs its month', async () => {
  await openNewRule('Monat', 'Einmalige Prämie');
  await fillFields({ 'Betrag brutto': '500' });

  await pressControl('Speichern');

  expect(screen.getByText('Bitte wähle mindestens einen Eintrag.')).toBeOnTheScreen();
});

test('the bonus editor shows what is left net', async () => {
  await openNewRule('Monat', 'Weihnachtsgeld', { payRates: [SALARY] });

  await fillFields({ 'Betrag brutto': '1000' });

  expect(screen.getByLabelText('Davon bleibt netto, 548,50 €')).toBeOnTheScreen();
});

test('a window that none of the selected shifts reaches is refused', async () => {
  await openNewRule('Schicht', 'Nachtzuschlag');
  await pressControl('Weitere Optionen');
  await pressControl('Nacht', 'checkbox');

  await pressControl('Speichern');

  expect(screen.getByText('Keine dieser Schichten liegt im Zeitfenster.')).toBeOnTheScreen();
});

test('a row says its rule and what it pays this month', async () => {
  await launchWithProfile({ rules: [NIGHT_RULE], days: { '2027-02-02': { shifts: ['N'] } } });

  await openMenuEntry('Regeln');

  expect(
    screen.getByLabelText('Night, 25 % von 22:00 bis 06:00 Uhr, steuerfrei, 37,50 €'),
  ).toBeOnTheScreen();
});

test.each([
  [
    'Erst ab 01.02.2027',
    [
      { percent: 25, validTo: '2027-01-31' },
      { percent: 30, validFrom: '2027-02-01' },
    ],
  ],
  ['Auch frühere Monate', [{ percent: 30 }]],
])('editing a rule that has paid follows the answer "%s"', async (answer, expectedRules) => {
  const services = await openPaidNightRule();
  await fillFields({ Zuschlag: '30' });
  await pressControl('Speichern');

  await pressControl(answer);

  expect((await readStoredProfile(services)).rules).toMatchObject(expectedRules);
});

test('a deleted rule can stay in force for past months', async () => {
  const services = await openPaidNightRule();
  await pressControl('Löschen');

  await pressControl('Erst ab 01.02.2027');

  expect((await readStoredProfile(services)).rules).toMatchObject([{ validTo: '2027-01-31' }]);
});

test('a new rule that would pay in a past month can start with the current one', async () => {
  const services = await openNewRule('Schicht', 'Nachtzuschlag', {
    profile: { createdAt: '2027-01-01T08:00:00.000Z' },
    days: PAST_NIGHT,
  });
  await pressControl('Speichern');

  await pressControl('Erst ab 01.02.2027');

  expect((await readStoredProfile(services)).rules).toMatchObject([{ validFrom: '2027-02-01' }]);
});

test('a preset creates its rules', async () => {
  const services = await launchWithProfile();
  await openMenuEntry('Regeln');
  await pressControl('Tarif wählen');
  await pressControl(/^Ohne Tarifvertrag/);

  await pressControl('Regeln anlegen');

  expect((await readStoredProfile(services)).rules).toMatchObject([
    { name: 'Nachtzuschlag', percent: 25 },
  ]);
});

test('a day that is typed but not yet added is saved with the rule', async () => {
  const services = await openNewRule('Schicht', 'Feiertagszuschlag');
  await pressControl('Weitere Optionen');

  await fillFields({ 'Anderer Tag': '31.10.' });

  expect(await saveRuleForm(services)).toMatchObject({ dates: ['10-31'] });
});

test('an added day becomes a selected option', async () => {
  await openNewRule('Schicht', 'Feiertagszuschlag');
  await pressControl('Weitere Optionen');
  await fillFields({ 'Anderer Tag': '31.10.' });

  await pressControl('Tag hinzufügen');

  expect(screen.getByRole('checkbox', { name: '31.10.' })).toBeChecked();
});

test('leaving a preset with typed answers asks first', async () => {
  await launchWithProfile();
  await openMenuEntry('Regeln');
  await pressControl('Tarif wählen');
  await pressControl(/^TVöD/);
  await fillFields({ 'Dein Tabellenentgelt': '4000' });

  await pressControl('Zurück');

  expect(screen.getByText('Änderungen verwerfen?')).toBeOnTheScreen();
});
