import { screen } from '@testing-library/react-native';

import { fillFields, launchWithProfile, openMenuEntry, pressControl } from '@/test/screenActions';

test('a search lists the matching page and leaves out the others', async () => {
  await launchWithProfile();
  await openMenuEntry('Hilfe');

  await fillFields({ Suche: 'steuerklasse' });

  expect(screen.getByRole('button', { name: 'Steuerklasse und Freibeträge' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Kalender' })).toBeNull();
});

test('the help icon of a screen opens its page', async () => {
  await launchWithProfile();
  await openMenuEntry('Import und Export');

  await pressControl('Hilfe zu Import und Export');

  expect(screen.getByRole('heading', { name: 'Sicherung, Import und Export' })).toBeOnTheScreen();
});

test('the help icon of a field opens its page', async () => {
  await launchWithProfile();
  await openMenuEntry('Lohn und Steuer');
  await pressControl('Neue Daten ab Datum');

  await pressControl('Hilfe zu Steuerklasse');

  expect(screen.getByRole('heading', { name: 'Steuerklasse und Freibeträge' })).toBeOnTheScreen();
});
