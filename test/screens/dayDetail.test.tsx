import { screen } from '@testing-library/react-native';

import { NIGHT_RULE } from '@/test/buildProfile';
import {
  fillFields,
  launchWithProfile,
  pressControl,
  readStoredProfile,
  selectOption,
  sendEvent,
} from '@/test/screenActions';

const DATE = '2027-02-02';

async function openDay(scenario = {}) {
  const services = await launchWithProfile({ days: { [DATE]: { shifts: ['F'] } }, ...scenario });
  await pressControl(/^Dienstag, 2\. Februar/);
  return services;
}

async function saveDay(services) {
  await pressControl('Speichern');
  return (await readStoredProfile(services)).days[DATE];
}

test('a split shift from 06:00 to 21:00 with a six-hour break has 9 h', async () => {
  await openDay();

  await fillFields({ Ende: '21', 'Pause bis': '16' });

  expect(screen.getByLabelText('9:00 h gearbeitet, 9 h')).toBeOnTheScreen();
});

test.each([
  [{ Ende: '6' }, 'Beginn und Ende dürfen nicht gleich sein.'],
  [{ 'Pause bis': '15' }, 'Die Pause muss innerhalb der Schicht liegen.'],
  [{ Beginn: '25:00' }, 'Bitte gib eine Uhrzeit ein, zum Beispiel 6:30.'],
  [{ Beginn: '' }, 'Diese Angabe fehlt noch.'],
])('%j is refused with a message at the field', async (textsByLabel, expectedMessage) => {
  const services = await openDay();

  await fillFields(textsByLabel);

  expect(await saveDay(services)).toMatchObject({ shifts: [{ start: 360, end: 840 }] });
  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

test('equal times are saved once they are marked as a 24-hour shift', async () => {
  const services = await openDay();
  await fillFields({ Ende: '6' });

  await pressControl('24-Stunden-Dienst', 'switch');

  expect(await saveDay(services)).toMatchObject({ shifts: [{ end: 360, is24Hours: true }] });
});

test('a second break is saved', async () => {
  const services = await openDay();
  await pressControl('Pause hinzufügen');

  await fillFields({ 'Pause 2 von': '12', 'Pause 2 bis': '1215' });

  expect((await saveDay(services)).shifts[0].breaks).toEqual([
    { start: 600, end: 630 },
    { start: 720, end: 735 },
  ]);
});

test('a second shift is saved', async () => {
  const services = await openDay();
  await pressControl('Zweite Schicht');

  await sendEvent(screen.getAllByRole('radio', { name: 'Nacht' })[1], 'press');

  expect(await saveDay(services)).toMatchObject({
    shifts: [{ shiftTypeId: 'F' }, { shiftTypeId: 'N' }],
  });
});

test('another shift replaces the times in the fields', async () => {
  await openDay();

  await selectOption('Nacht');

  expect(screen.getByLabelText('Beginn')).toHaveDisplayValue('22:00');
});

test('removing the only shift empties the day', async () => {
  const services = await openDay();

  await selectOption('Keine');

  expect(await saveDay(services)).toBeUndefined();
});

test('a sick day keeps its shift as the plan', async () => {
  const services = await openDay();

  await selectOption('Krank');

  expect(await saveDay(services)).toMatchObject({ status: 'sick', shifts: [{ shiftTypeId: 'F' }] });
});

test('an expense is saved with its category and taxable flag', async () => {
  const services = await openDay();
  await pressControl('Neue Spesen');

  await fillFields({ Kategorie: 'Taxi', Betrag: '12,50 €' });
  await pressControl('Steuerpflichtig', 'switch');

  expect((await saveDay(services)).expenses).toEqual([
    { category: 'Taxi', amountCents: 1250, isTaxable: true },
  ]);
});

test('an expense that was kept as a template is offered on another day', async () => {
  await openDay({ expenses: [{ date: DATE, category: 'Taxi', amountCents: 900, taxable: false }] });
  await pressControl('Als Vorlage merken');
  await pressControl('Speichern');
  await pressControl('Mittwoch, 3. Februar');

  await pressControl('Vorlage Taxi 9,00 €');

  expect(screen.getByLabelText('Betrag')).toHaveDisplayValue('9,00');
});

test('the timeline says when a rule pays', async () => {
  await openDay({ rules: [NIGHT_RULE], days: { [DATE]: { shifts: ['N'] } } });

  expect(screen.getByLabelText('Night, 22:00–02:00, 02:30–06:00')).toBeOnTheScreen();
});

test('a short rest shows a working-time hint', async () => {
  await openDay({ days: { '2027-02-01': { shifts: ['S'] }, [DATE]: { shifts: ['F'] } } });

  expect(screen.getByText(/^Nur 8:00 h Ruhezeit/)).toBeOnTheScreen();
});

test('closing with unsaved edits asks, and the edits can be kept', async () => {
  await openDay();
  await fillFields({ Ende: '15:00' });

  await pressControl('Schließen');
  await pressControl('Weiter bearbeiten');

  expect(screen.getByLabelText('Ende')).toHaveDisplayValue('15:00');
});

test('closing without edits returns to the calendar at once', async () => {
  await openDay();

  await pressControl('Schließen');

  expect(screen.getByLabelText('Menü öffnen')).toBeOnTheScreen();
});
