import { screen } from '@testing-library/react-native';

import { fillFields, launchWithProfile, openMenuEntry, pressControl } from '@/test/screenActions';

async function openSharingScreen(name) {
  const services = await launchWithProfile({ days: { '2027-02-02': { shifts: ['F'] } } });
  await openMenuEntry(name);
  return services;
}

test('the month goes to the print dialog', async () => {
  const { printer } = await openSharingScreen('Monat drucken');

  await pressControl('Drucken');

  expect(printer).toMatchObject({
    printedDocuments: [{ fileName: 'Schichtplan-2027-02' }],
    sharedDocuments: [],
  });
});

test('without a print service the month is shared as a PDF', async () => {
  const { printer } = await openSharingScreen('Monat drucken');
  printer.print = () => Promise.reject(new Error('No print manager'));

  await pressControl('Drucken');

  expect(printer.sharedDocuments).toMatchObject([{ fileName: 'Schichtplan-2027-02' }]);
});

test.each([
  ['Monat drucken', 'Bild', 'Schichtplan-2027-02.png'],
  ['Import und Export', /^Tage als Tabelle/, 'Schichtwert-Tage-2027-02-10.csv'],
  ['Import und Export', /^Schichten als Kalender/, 'Schichtwert-Schichten-2027-02-10.ics'],
])('in "%s", %s shares %s', async (screenName, button, expectedName) => {
  const { files } = await openSharingScreen(screenName);

  await pressControl(button);

  expect(files.sharedFiles).toMatchObject([{ name: expectedName }]);
});

test('a report is shared as CSV', async () => {
  const { files } = await openSharingScreen('Berichte');

  await pressControl('CSV');

  expect(files.sharedFiles[0].text).toMatch(/02\.02\.2027;.*;7,5;/);
});

test('a report range that ends before it starts is refused', async () => {
  await openSharingScreen('Berichte');

  await fillFields({ Bis: '1.1.2027' });

  expect(screen.getByText('Das Ende liegt vor dem Beginn.')).toBeOnTheScreen();
});

test.each([
  ['Ja, abgelegt', 'Letzte Sicherung: 10.02.2027'],
  ['Noch nicht', 'Noch keine Sicherung'],
])('after a backup, the answer "%s" shows "%s"', async (answer, expectedText) => {
  await openSharingScreen('Import und Export');
  await pressControl('Sicherung erstellen');

  await pressControl(answer);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('a backup that could not be shared is not recorded', async () => {
  const { files } = await openSharingScreen('Import und Export');
  files.shareText = () => Promise.reject(new Error('No space left'));

  await pressControl('Sicherung erstellen');

  expect(screen.getByText(/^Die Datei ließ sich nicht teilen/)).toBeOnTheScreen();
  expect(screen.getByText('Noch keine Sicherung')).toBeOnTheScreen();
});
