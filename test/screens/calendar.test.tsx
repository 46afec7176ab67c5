import { screen, within } from '@testing-library/react-native';

import { buildAppointment, FEBRUARY, SALARY } from '@/test/buildProfile';
import {
  launchWithProfile,
  longPressButton,
  pressControl,
  readStoredProfile,
  restartApp,
  selectOption,
  swipeMonth,
} from '@/test/screenActions';

test.each([
  [-120, 'März 2027'],
  [120, 'Januar 2027'],
  [-30, 'Februar 2027'],
])('a swipe of %i points shows %s', async (translationX, expectedMonth) => {
  await launchWithProfile();

  await swipeMonth(translationX);

  expect(screen.getByLabelText(`${expectedMonth}, Monat wählen`)).toBeOnTheScreen();
});

test('"today" returns to the current month', async () => {
  await launchWithProfile();
  await swipeMonth(-120);

  await pressControl('Heute');

  expect(screen.getByLabelText('Februar 2027, Monat wählen')).toBeOnTheScreen();
});

test('a shift assigned by a long press is still there after a restart', async () => {
  const services = await launchWithProfile();
  await selectOption('Spät');
  await longPressButton('Dienstag, 2. Februar');

  await restartApp(services);

  expect(screen.getByLabelText('Dienstag, 2. Februar, Spät 14:00–22:00, 7,5 h')).toBeOnTheScreen();
});

test('undo takes back a long press', async () => {
  const services = await launchWithProfile();
  await longPressButton('Dienstag, 2. Februar');

  await pressControl('Rückgängig');

  expect((await readStoredProfile(services)).days).toEqual({});
});

test('a long press applies the selected appointment template', async () => {
  await launchWithProfile({
    profile: { appointmentTemplates: [{ id: 'sport', ...buildAppointment('Sport') }] },
  });
  await selectOption('Sport');

  await longPressButton('Dienstag, 2. Februar');

  expect(screen.getByLabelText('Dienstag, 2. Februar, Sport')).toBeOnTheScreen();
});

test('a long press that would overlap another shift is refused', async () => {
  await launchWithProfile({
    shiftTypes: { F: { start: '05:00', end: '13:00' }, N: { start: '22:00', end: '06:00' } },
    days: { '2027-02-01': { shifts: ['N'] } },
  });

  await longPressButton('Dienstag, 2. Februar');

  expect(screen.getByText(/Die Schicht überschneidet sich/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Dienstag, 2. Februar')).toBeOnTheScreen();
});

test('a day with four appointments shows "+2"', async () => {
  const appointments = ['A', 'B', 'C', 'D'].map((title) => buildAppointment(title));

  await launchWithProfile({ days: { '2027-02-02': { appointments } } });

  expect(within(screen.getByLabelText(/^Dienstag, 2\. Februar/)).getByText('+2')).toBeOnTheScreen();
});

test('the header shows the hours against the target, the balance and the payout', async () => {
  await launchWithProfile({ payRates: [SALARY], rotation: { pattern: 'LTTTT--', ...FEBRUARY } });

  expect(screen.getByLabelText('168:00 h von 160:00 h')).toBeOnTheScreen();
  expect(screen.getByLabelText('+8:00 h Konto 28.02.')).toBeOnTheScreen();
  expect(screen.getByLabelText('2.314,83 € Auszahlung')).toBeOnTheScreen();
});

test('a profile without shifts is offered an early, a late and a night shift', async () => {
  const services = await launchWithProfile({ shiftTypes: {} });

  await pressControl('Früh, Spät und Nacht anlegen');

  expect((await readStoredProfile(services)).shiftTypes).toMatchObject([
    { code: 'F' },
    { code: 'S' },
    { code: 'N' },
  ]);
});
