import { screen } from '@testing-library/react-native';

import { buildProfile, FEBRUARY, NIGHT_RULE, SALARY } from '@/test/buildProfile';
import {
  fillFields,
  launchWithProfile,
  openMenuEntry,
  pressControl,
  readStoredProfile,
  selectOption,
} from '@/test/screenActions';

const NIGHT_WEEKS = { rules: [NIGHT_RULE], rotation: { pattern: 'NNNNN--', ...FEBRUARY } };
const SALARIED = { payRates: [SALARY], rotation: { pattern: 'TTTTT--', ...FEBRUARY } };

async function openCalculation(scenario) {
  const services = await launchWithProfile(scenario);
  await openMenuEntry('Abrechnung');
  return services;
}

async function enterSlip(grossText, netText) {
  await pressControl('Lohnzettel prüfen');
  await fillFields({ Gesamtbrutto: grossText, Netto: netText });
}

test('the figures of a 50-minute shift multiply to its amount', async () => {
  await openCalculation({
    shiftTypes: { K: { start: '08:00', end: '08:50' } },
    days: { '2027-02-02': { shifts: ['K'] } },
  });

  expect(screen.getByLabelText('Stundenlohn, 0:50 h × 20,00 €, 16,67 €')).toBeOnTheScreen();
});

test('a line opens its explanation with the legal basis and the days behind it', async () => {
  await openCalculation(NIGHT_WEEKS);

  await pressControl(/^Night 25/);

  expect(screen.getByText(/^Rechtsgrundlage: .*§ 3b/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Montag, 1. Februar, 7:30 h')).toBeOnTheScreen();
});

test('an incomplete month is labelled', async () => {
  await openCalculation({ days: { '2027-02-02': { shifts: ['F'] } } });

  expect(screen.getByText('Februar 2027 ist unvollständig')).toBeOnTheScreen();
});

test('the wage tax of 2027 is marked as provisional', async () => {
  await openCalculation(SALARIED);

  expect(screen.getByText(/^Die Lohnsteuer 2027 ist vorläufig/)).toBeOnTheScreen();
});

test("the month's revenue earns the commission", async () => {
  await openCalculation({ rules: [{ name: 'Provision', kind: 'commission', percent: 2 }] });
  await pressControl(/^Angaben zum Monat/);

  await fillFields({ 'Umsatz für die Provision': '10.000' });
  await pressControl('Speichern');

  expect(screen.getByLabelText(/^Provision, .*, 200,00 €$/)).toBeOnTheScreen();
});

test('the slip check names a missing shift', async () => {
  await openCalculation(NIGHT_WEEKS);

  await enterSlip('3.562,50', '2.675,74');

  expect(screen.getByText(/187,50 € weniger: Das ist genau eine Schicht/)).toBeOnTheScreen();
});

test('the slip check shows taxable and contributory gross beside a small difference', async () => {
  await openCalculation(SALARIED);

  await enterSlip('3480', '2314,25');

  expect(screen.getByLabelText(/^Netto, .*, −0,58 €$/)).toBeOnTheScreen();
  expect(
    screen.getByText('Berechnet mit 3.480,00 € Steuerbrutto und 3.480,00 € SV-Brutto.'),
  ).toBeOnTheScreen();
});

test('a saved check is marked in the year view', async () => {
  await openCalculation(SALARIED);
  await enterSlip('3400', '2300');
  await pressControl('Speichern');

  await pressControl('Jahresübersicht');

  expect(screen.getByLabelText(/^Februar, Geprüft, weicht ab/)).toBeOnTheScreen();
});

test('a check is shared as a PDF for the payroll office', async () => {
  const { printer } = await openCalculation(SALARIED);
  await enterSlip('3400', '2300');

  await pressControl('PDF fürs Lohnbüro');

  expect(printer.sharedDocuments[0].html).toMatch(/−80,00\s€/);
});

test('a what-if on banked hours shows both outcomes', async () => {
  await openCalculation(SALARIED);
  await pressControl('Was wäre, wenn');
  await selectOption('Überstunden');

  await fillFields({ 'Zusätzliche Stunden': '10' });

  expect(
    screen.getByLabelText('Brutto, vorher 3.480,00 €, nachher 3.680,00 €, +200,00 €'),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('Zeitkonto im Monat, +10:00 h')).toBeOnTheScreen();
});

test('a what-if stores nothing', async () => {
  const services = await openCalculation(SALARIED);
  await pressControl('Was wäre, wenn');
  await selectOption('Mehr Lohn');

  await fillFields({ 'Neuer Lohn': '4000' });

  expect(await readStoredProfile(services)).toEqual(buildProfile(SALARIED));
});

test('a what-if warns when an extra shift exceeds the Minijob limit', async () => {
  await openCalculation({
    profile: { weeklyTargetHours: 0, employmentType: 'minijob' },
    rotation: { pattern: 'F------', ...FEBRUARY },
  });
  await pressControl('Was wäre, wenn');

  await selectOption('Früh');

  expect(screen.getByText(/^117,00 € über der Minijob-Grenze/)).toBeOnTheScreen();
});
