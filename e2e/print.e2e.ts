import { listDatesInMonth } from '@/domain/model/dates';
import { renderMonthPage } from '@/formats/monthPage';
import { createLocale } from '@/locales/locale';
import { buildAppointment, buildPayroll } from '@/test/buildProfile';

import {
  fillField,
  loadDemoProfile,
  openMenuEntry,
  pressAndReadDownload,
  pressControl,
} from './actions';
import { startBrowser } from './browser';

let browser;

beforeAll(async () => {
  browser = await startBrowser();
});

afterAll(() => browser.stopBrowser());

async function countPdfPages(html, fileName) {
  const pdf = await browser.renderPdf(html, fileName);
  return pdf.toString('latin1').match(/\/Type \/Page\b/g).length;
}

async function openDemoScreen(name) {
  const page = await browser.openApp();
  await loadDemoProfile(page, 'Pflege');
  await openMenuEntry(page, name);
  return page;
}

test('a month prints on one page', async () => {
  const html = await pressAndReadDownload(await openDemoScreen('Monat drucken'), 'Drucken');

  expect(await countPdfPages(html, 'month.pdf')).toBe(1);
});

test('six weeks of overfull days print on one page', async () => {
  const appointments = Array.from({ length: 12 }, () =>
    buildAppointment('Elternabend in der Grundschule am Park'),
  );
  const days = Object.fromEntries(
    listDatesInMonth('2027-05').map((date) => [date, { shifts: ['F', 'S'], appointments }]),
  );

  const { html } = renderMonthPage(createLocale('de'), buildPayroll({ days }), '2027-05');

  expect(await countPdfPages(html, 'full-month.pdf')).toBe(1);
});

test.each([
  ['Stunden', 'hours.pdf'],
  ['Lohn', 'pay.pdf'],
])('the report "%s" prints on one page', async (tab, fileName) => {
  const page = await openDemoScreen('Berichte');
  await pressControl(page, tab, 'tab');

  const html = await pressAndReadDownload(page, 'PDF');

  expect(await countPdfPages(html, fileName)).toBe(1);
});

test('a slip check prints on one page', async () => {
  const page = await openDemoScreen('Abrechnung');
  await pressControl(page, 'Lohnzettel prüfen');
  await fillField(page, 'Gesamtbrutto', '4900');
  await fillField(page, 'Netto', '3200');

  const html = await pressAndReadDownload(page, 'PDF fürs Lohnbüro');

  expect(await countPdfPages(html, 'slip-check.pdf')).toBe(1);
});
