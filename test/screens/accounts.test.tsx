import { screen } from '@testing-library/react-native';

import { FEBRUARY, SALARY } from '@/test/buildProfile';
import { fillFields, launchWithProfile, openMenuEntry, pressControl } from '@/test/screenActions';

/** Each Monday adds two hours: four by 10 February and eight by the end of the month. */
const SALARIED = { payRates: [SALARY], rotation: { pattern: 'LTTTT--', ...FEBRUARY } };
const CORRECTED = { ...SALARIED, timeCorrections: [{ date: '2027-02-03', minutes: 60 }] };

async function openAccount(name, scenario = SALARIED) {
  await launchWithProfile(scenario);
  await openMenuEntry(name);
}

async function saveHours(text) {
  await fillFields({ Stunden: text });
  await pressControl('Speichern');
}

test('the time account shows the balance as of today and as planned', async () => {
  await openAccount('Zeitkonto');

  expect(screen.getByLabelText('Stand heute, +4:00 h')).toBeOnTheScreen();
  expect(screen.getByLabelText('Geplant Ende Februar 2027, +8:00 h')).toBeOnTheScreen();
});

test('the first visit takes an opening balance', async () => {
  await openAccount('Zeitkonto');
  await pressControl('Stand eintragen');

  await saveHours('-10:30');

  expect(screen.getByLabelText('Stand heute, −6:30 h')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Stand eintragen')).toBeNull();
});

test('a correction of 0,75 adds 45 minutes', async () => {
  await openAccount('Zeitkonto');
  await pressControl('Korrektur eintragen');

  await saveHours('0,75');

  expect(screen.getByLabelText('Stand heute, +4:45 h')).toBeOnTheScreen();
});

test('a correction can be edited', async () => {
  await openAccount('Zeitkonto', CORRECTED);
  await pressControl(/^03\.02\.2027/);

  await saveHours('2');

  expect(screen.getByLabelText('Stand heute, +6:00 h')).toBeOnTheScreen();
});

test('a correction can be deleted', async () => {
  await openAccount('Zeitkonto', CORRECTED);
  await pressControl(/^03\.02\.2027/);

  await pressControl('Löschen');

  expect(screen.getByLabelText('Stand heute, +4:00 h')).toBeOnTheScreen();
});

test('a month opens into its weeks', async () => {
  await openAccount('Zeitkonto');

  await pressControl(/^Februar, Anfang/);

  expect(screen.getByLabelText('KW 5, Gearbeitet 42:00 · Soll 40:00, +2:00 h')).toBeOnTheScreen();
});

test('the overtime account shows what the open hours are worth', async () => {
  await openAccount('Überstundenkonto');

  expect(screen.getByLabelText('brutto, jetzt ausgezahlt, 80,00 €')).toBeOnTheScreen();
});

test("a recorded payout appears on that month's statement", async () => {
  await openAccount('Überstundenkonto');
  await pressControl('Auszahlung eintragen');
  await saveHours('5');
  await pressControl('Zurück');

  await openMenuEntry('Abrechnung');

  expect(
    screen.getByLabelText('Ausgezahlte Stunden, 5:00 h × 20,00 €, 100,00 €'),
  ).toBeOnTheScreen();
});

test('a payout above the balance is refused', async () => {
  await openAccount('Überstundenkonto');
  await pressControl('Auszahlung eintragen');

  await saveHours('9');

  expect(screen.getByText('So viele Plusstunden hast du in diesem Monat nicht.')).toBeOnTheScreen();
});
