import { screen } from '@testing-library/react-native';

import { FEBRUARY } from '@/test/buildProfile';
import {
  fillFields,
  launchWithProfile,
  openMenuEntry,
  pressControl,
  readStoredProfile,
  selectOption,
} from '@/test/screenActions';

const WEEKDAY_ROSTER = { pattern: 'TTTTT--', startDate: '2027-02-01', endDate: '2027-04-30' };

async function enterAbsence(status, startText, endText) {
  await openMenuEntry('Urlaub');
  await pressControl('Urlaub eintragen');
  await selectOption(status);
  await fillFields({ Von: startText, Bis: endText });
  await pressControl('Speichern');
}

test('two weeks of vacation take ten of thirty days', async () => {
  await launchWithProfile({ rotation: WEEKDAY_ROSTER });

  await enterAbsence('Urlaub', '1.3.2027', '14.3.2027');

  expect(screen.getByText('20 Tage')).toBeOnTheScreen();
});

test('a range without a workday is refused', async () => {
  await launchWithProfile({ rotation: WEEKDAY_ROSTER });

  await enterAbsence('Urlaub', '6.2.2027', '7.2.2027');

  expect(screen.getByText(/^In diesem Zeitraum liegt kein Arbeitstag/)).toBeOnTheScreen();
});

test('the first vacation on a long shift asks what the day counts', async () => {
  const services = await launchWithProfile({ rotation: { pattern: 'LLLL---', ...FEBRUARY } });
  await enterAbsence('Urlaub', '15.2.2027', '15.2.2027');

  await pressControl('Geplante Schicht (10:00 h)');

  expect((await readStoredProfile(services)).contractTerms).toMatchObject([
    { vacationCreditMethod: 'planned' },
  ]);
});

test('sickness beyond six weeks can be marked as unpaid', async () => {
  const services = await launchWithProfile({ rotation: WEEKDAY_ROSTER });
  await enterAbsence('Krank', '1.2.2027', '31.3.2027');

  await pressControl('Ab dann unbezahlt');

  expect((await readStoredProfile(services)).days).toMatchObject({
    '2027-03-12': { status: 'sick' },
    '2027-03-15': { status: 'unpaid' },
  });
});

test('an entered carry-over raises the remaining vacation', async () => {
  await launchWithProfile();
  await openMenuEntry('Urlaub');
  await pressControl('Anspruch und Übertrag ändern');

  await fillFields({ 'Übertrag aus dem Vorjahr': '0,5' });
  await pressControl('Speichern');

  expect(screen.getByText('30,5 Tage')).toBeOnTheScreen();
});
