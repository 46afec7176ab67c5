import { screen } from '@testing-library/react-native';

import { fillFields, launchWithProfile, openMenuEntry, pressControl } from '@/test/screenActions';

beforeEach(async () => {
  await launchWithProfile({ profile: { state: 'BY' } });
  await openMenuEntry('Feiertage');
});

test('a holiday that was switched off stays off after a refresh', async () => {
  await pressControl('Mariä Himmelfahrt', 'switch');

  await pressControl('Online abgleichen');

  expect(screen.getByText('Die Feiertage sind aktuell.')).toBeOnTheScreen();
  expect(screen.getByRole('switch', { name: 'Mariä Himmelfahrt' })).not.toBeChecked();
});

test('a custom holiday appears in the calendar', async () => {
  await pressControl('Hinzufügen');
  await fillFields({ Name: 'Rosenmontag', Datum: '8.2.2027' });
  await pressControl('Speichern');

  await pressControl('Zurück');

  expect(screen.getByLabelText('Montag, 8. Februar, Feiertag: Rosenmontag')).toBeOnTheScreen();
});
