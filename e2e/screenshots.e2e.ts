/** Opens the screens that the README shows, and writes their pictures to `e2e/output/`. */
import { join } from 'node:path';

import { loadDemoProfile, openMenuEntry, pressControl } from './actions';
import { OUTPUT_DIRECTORY, startBrowser } from './browser';

const TRANSITION_MILLISECONDS = 1000;
let browser;

beforeAll(async () => {
  browser = await startBrowser();
});

afterAll(() => browser.stopBrowser());

async function openLastYearOfTimeAccount(page) {
  await openMenuEntry(page, 'Zeitkonto');
  await pressControl(page, 'Voriges Jahr');
}

test.each([
  ['calendar', 'light', (page) => page.getByText('Auszahlung').waitFor()],
  ['calculation', 'light', (page) => openMenuEntry(page, 'Abrechnung')],
  ['rules', 'dark', (page) => openMenuEntry(page, 'Regeln')],
  ['time-account', 'dark', openLastYearOfTimeAccount],
])('the %s screen opens without an error in %s mode', async (name, colorScheme, openScreen) => {
  const page = await browser.openApp({ colorScheme });
  await loadDemoProfile(page, 'Pflege');

  await openScreen(page);
  await page.waitForTimeout(TRANSITION_MILLISECONDS);
  await page.screenshot({ path: join(OUTPUT_DIRECTORY, `${name}.png`) });

  expect(await page.pageErrors()).toEqual([]);
});
