import { screen } from '@testing-library/react-native';

import { SALARY } from '@/test/buildProfile';
import {
  fillFields,
  launchWithProfile,
  openMenuEntry,
  pressControl,
  readStoredProfile,
  selectOption,
} from '@/test/screenActions';

async function openPaySettings(scenario) {
  const services = await launchWithProfile(scenario);
  await openMenuEntry('Lohn und Steuer');
  return services;
}

async function saveSettings(services) {
  await pressControl('Speichern');
  return readStoredProfile(services);
}

test('a new wage starts next month and keeps the old one', async () => {
  const services = await openPaySettings();
  await pressControl('Neuer Lohn ab Datum');

  await fillFields({ 'Brutto je Stunde': '20.50' });

  expect((await saveSettings(services)).payRates).toEqual([
    { type: 'hourly', amountCents: 2000 },
    { type: 'hourly', amountCents: 2050, validFrom: '2027-03-01' },
  ]);
});

test('an entry of the history can be corrected', async () => {
  const services = await openPaySettings();
  await pressControl(/^20,00 €/);
  await pressControl('Eintrag korrigieren');

  await fillFields({ 'Brutto je Stunde': '21' });

  expect((await saveSettings(services)).payRates).toEqual([{ type: 'hourly', amountCents: 2100 }]);
});

test('a negative wage is refused', async () => {
  const services = await openPaySettings();
  await pressControl('Neuer Lohn ab Datum');

  await fillFields({ 'Brutto je Stunde': '-5' });

  expect((await saveSettings(services)).payRates).toHaveLength(1);
  expect(screen.getByText('Der Wert darf nicht negativ sein.')).toBeOnTheScreen();
});

test.each([
  ['', 174000],
  ['1.800', 180000],
])('half the weekly hours with the new salary "%s" pay %i cents', async (text, expectedCents) => {
  const services = await openPaySettings({ payRates: [SALARY] });
  await pressControl('Neuer Vertrag ab Datum');

  await fillFields({ Wochenstunden: '20', 'Neues Monatsgehalt': text });

  expect((await saveSettings(services)).payRates).toMatchObject([
    { amountCents: 348000 },
    { amountCents: expectedCents, validFrom: '2027-03-01' },
  ]);
});

test('the kind of employment sets the insurance toggles', async () => {
  await openPaySettings();
  await pressControl('Neue Daten ab Datum');

  await selectOption('Werkstudium');

  expect(screen.getByRole('switch', { name: 'Rentenversicherung' })).toBeChecked();
  expect(screen.getByRole('switch', { name: 'Arbeitslosenversicherung' })).not.toBeChecked();
});

test('tax class 4 takes a factor', async () => {
  const services = await openPaySettings();
  await pressControl('Neue Daten ab Datum');

  await selectOption('4');
  await fillFields({ Faktor: '0,912' });

  expect((await saveSettings(services)).taxTerms[1]).toMatchObject({ taxClass: 4, factor: 0.912 });
});
