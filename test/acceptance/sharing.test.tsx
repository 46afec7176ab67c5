import { screen } from '@testing-library/react-native';

import { buildProfile, FEBRUARY, NIGHT_RULE } from '@/test/buildProfile';
import { createPickedFile } from '@/test/fakeServices';
import {
  launchWithProfile,
  openMenuEntry,
  pressControl,
  readStoredProfile,
} from '@/test/screenActions';

test('acceptance 10: the printed month contains every day with its shift code', async () => {
  const { printer } = await launchWithProfile({ rotation: { pattern: 'FFSS', ...FEBRUARY } });
  await openMenuEntry('Monat drucken');
  expect(screen.getAllByRole('img', { name: /Februar, (Früh|Spät)/ })).toHaveLength(28);

  await pressControl('PDF');

  const cells = printer.sharedDocuments[0].html.matchAll(
    /data-date="2027-02-\d\d".*?<b>(\d+)<\/b>.*?<b>(\w)<\/b>/gs,
  );
  expect([...cells].map(([, day, code]) => day + code).join(' ')).toBe(
    '1F 2F 3S 4S 5F 6F 7S 8S 9F 10F 11S 12S 13F 14F 15S 16S 17F 18F 19S 20S 21F 22F 23S 24S 25F 26F 27S 28S',
  );
});

test('acceptance 12: after export, deletion and restore, all days and rules are back', async () => {
  const scenario = { rules: [NIGHT_RULE], rotation: { pattern: 'FFSSNN--', ...FEBRUARY } };
  const services = await launchWithProfile(scenario);
  await openMenuEntry('Import und Export');
  await pressControl('Sicherung erstellen');
  await pressControl('Ja, abgelegt');
  await pressControl('Zurück');
  await openMenuEntry(/Profil wechseln/);
  await pressControl('Test bearbeiten');
  await pressControl('Löschen');
  await pressControl('Endgültig löschen');

  services.files.pickedFile = createPickedFile(services.files.sharedFiles[0].text);
  await pressControl('Sicherung einspielen');
  await pressControl('Aus Datei wiederherstellen');
  await pressControl('Wiederherstellen');

  expect(screen.getByLabelText('Freitag, 5. Februar, Nacht 22:00–06:00, 7,5 h')).toBeOnTheScreen();
  expect(await readStoredProfile(services)).toEqual(buildProfile(scenario));
});
