import {
  fillField,
  getButtonLabel,
  openMenuEntry,
  pressAndReadDownload,
  pressControl,
  selectOption,
} from './actions';
import { startBrowser } from './browser';

let browser;

beforeAll(async () => {
  browser = await startBrowser();
});

afterAll(() => browser.stopBrowser());

/** Sets up 20 € an hour, a night allowance of 25 % and FFSSNN-- from 1 January 2027. */
async function completeFirstRun(page) {
  await pressControl(page, 'Neues Profil');
  await fillField(page, 'Name', 'Test');
  await pressControl(page, 'Bundesland wählen');
  await selectOption(page, 'Bayern');
  for (const heading of ['Steuer', 'Versicherung', 'Vertrag']) {
    await pressControl(page, 'Weiter');
    await page.getByRole('heading', { name: heading }).waitFor();
  }
  await fillField(page, 'Brutto je Stunde', '20');
  await pressControl(page, 'Weiter');
  await pressControl(page, 'Später einrichten');
  await pressControl(page, 'Früh, Spät und Nacht anlegen');
  await pressControl(page, 'Schichtfolge');
  await selectOption(page, 'F F S S N N – –');
  await pressControl(page, 'In den Kalender eintragen');
  await openMenuEntry(page, 'Regeln');
  await pressControl(page, 'Neue Regel');
  await pressControl(page, 'Nachtzuschlag');
  await pressControl(page, 'Speichern');
  await pressControl(page, 'Zurück');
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

  await pressControl(page, 'Sicherung einspielen');
  await pressControl(page, 'Aus Datei wiederherstellen');
  await pressControl(page, 'Wiederherstellen');

  expect(await getButtonLabel(page, /Auszahlung$/)).toBe('2.680,62\u00a0€ Auszahlung');
});
