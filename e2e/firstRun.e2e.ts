import {
  fillField,
  getButtonLabel,
  openMenuEntry,
  press,
  pressAndReadDownload,
  select,
} from './actions';
import { startBrowser } from './browser';

let browser;

beforeAll(async () => {
  browser = await startBrowser();
});

afterAll(() => browser.stopBrowser());

/** Sets up 20 € an hour, a night allowance of 25 % and FFSSNN-- from 1 January 2027. */
async function completeFirstRun(page) {
  await press(page, 'Neues Profil');
  await fillField(page, 'Name', 'Test');
  await press(page, 'Bundesland wählen');
  await select(page, 'Bayern');
  for (const heading of ['Steuer', 'Versicherung', 'Vertrag']) {
    await press(page, 'Weiter');
    await page.getByRole('heading', { name: heading }).waitFor();
  }
  await fillField(page, 'Brutto je Stunde', '20');
  await press(page, 'Weiter');
  await press(page, 'Später einrichten');
  await press(page, 'Früh, Spät und Nacht anlegen');
  await press(page, 'Schichtfolge');
  await select(page, 'F F S S N N – –');
  await press(page, 'In den Kalender eintragen');
  await openMenuEntry(page, 'Regeln');
  await press(page, 'Neue Regel');
  await press(page, 'Nachtzuschlag');
  await press(page, 'Speichern');
  await press(page, 'Zurück');
}

test('the first run leads to a payout that survives a reload', async () => {
  const page = await browser.openApp();
  await completeFirstRun(page);

  await page.reload();

  expect(await getButtonLabel(page, /Auszahlung$/)).toBe('2.680,62\u00a0€ Auszahlung');
});

test('a backup file restores the payout in an empty installation', async () => {
  const oldPage = await browser.openApp();
  await completeFirstRun(oldPage);
  await openMenuEntry(oldPage, 'Import und Export');
  const buffer = Buffer.from(await pressAndReadDownload(oldPage, 'Sicherung erstellen'));
  const page = await browser.openApp();
  page.on('filechooser', (chooser) =>
    chooser.setFiles({ name: 'backup.json', mimeType: 'application/json', buffer }),
  );

  await press(page, 'Sicherung einspielen');
  await press(page, 'Aus Datei wiederherstellen');
  await press(page, 'Wiederherstellen');

  expect(await getButtonLabel(page, /Auszahlung$/)).toBe('2.680,62\u00a0€ Auszahlung');
});
