import { screen } from '@testing-library/react-native';

import { MILLISECONDS_PER_DAY } from '@/domain/model/dates';
import {
  launchWithProfile,
  openMenuEntry,
  pressControl,
  restartApp,
  selectOption,
} from '@/test/screenActions';

async function saveOwnLayout() {
  const services = await launchWithProfile({ days: { '2027-02-02': { shifts: ['F'] } } });
  await openMenuEntry('Layout');
  await pressControl('Eigenes Layout');
  await selectOption('Beginn und Ende');
  await pressControl('Speichern');
  return services;
}

test('the night layout makes the calendar dark', async () => {
  await launchWithProfile();
  await openMenuEntry('Layout');

  await selectOption(/^Nachtschicht/);
  await pressControl('Zurück');

  expect(screen.getByLabelText('Dienstag, 2. Februar')).toHaveStyle({ backgroundColor: '#0d2847' });
});

test('an own layout still applies after a restart', async () => {
  const services = await saveOwnLayout();

  await restartApp(services);

  expect(screen.getByText('14:00')).toBeOnTheScreen();
});

test('only the presets can be chosen after the trial', async () => {
  const services = await saveOwnLayout();
  services.clock.milliseconds += 31 * MILLISECONDS_PER_DAY;
  await restartApp(services);

  await openMenuEntry('Layout');

  expect(screen.getByRole('radio', { name: /^Standard/ })).toBeChecked();
  expect(screen.queryByLabelText(/Mein Layout|Eigenes Layout/)).toBeNull();
});
