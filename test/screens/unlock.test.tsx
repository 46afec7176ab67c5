import { screen } from '@testing-library/react-native';

import { launchAfterTrial, pressControl, restartApp } from '@/test/screenActions';

async function requestUnlock(button, outcome) {
  const services = await launchAfterTrial();
  services.billing.outcome = outcome;
  await pressControl('Testphase abgelaufen');
  await pressControl(button);
  return services;
}

test.each(['Vollversion kaufen', 'Kauf wiederherstellen'])(
  '"%s" unlocks the app beyond a restart',
  async (button) => {
    const services = await requestUnlock(button, 'unlocked');

    await restartApp(services);

    expect(screen.getByLabelText('0,00 € Auszahlung')).toBeOnTheScreen();
  },
);

test.each([
  ['Vollversion kaufen', 'cancelled', 'Der Kauf wurde abgebrochen.'],
  ['Kauf wiederherstellen', 'cancelled', 'Es wurde kein Kauf wiederhergestellt.'],
  ['Vollversion kaufen', 'unavailable', 'Käufe sind gerade nicht verfügbar.'],
  ['Kauf wiederherstellen', 'network', 'Der Store ist nicht erreichbar. Prüfe deine Verbindung.'],
])('"%s" with the outcome %s leaves the app locked', async (button, outcome, expectedMessage) => {
  await requestUnlock(button, outcome);

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(screen.getByText('Testphase abgelaufen')).toBeOnTheScreen();
});

test('a purchase that the store reports at launch unlocks the app', async () => {
  const services = await launchAfterTrial();
  services.billing.isPurchased = true;

  await restartApp(services);

  expect(screen.queryByLabelText('Testphase abgelaufen')).toBeNull();
});
