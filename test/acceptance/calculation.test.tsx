import { screen } from '@testing-library/react-native';

import {
  fillFields,
  launchWithProfile,
  longPressButton,
  openMenuEntry,
  pressControl,
  selectOption,
} from '@/test/screenActions';

const ONE_WEEK = { pattern: 'TTTTT', startDate: '2027-02-08', endDate: '2027-02-12' };

async function openNewNightRule() {
  await openMenuEntry('Regeln');
  await pressControl('Neue Regel');
  await pressControl('Nachtzuschlag');
  await fillFields({ Zuschlag: '25', Von: '22', Bis: '6' });
}

async function saveRuleAndOpenCalculation() {
  await pressControl('Speichern');
  await pressControl('Zurück');
  await openMenuEntry('Abrechnung');
}

test('acceptance 3: a night rule of 25 % at 20 € an hour pays 40.00 € for a shift without a break', async () => {
  await launchWithProfile({
    payRates: [],
    shiftTypes: { M: { start: '22:00', end: '06:00' } },
    days: { '2027-02-02': { shifts: ['M'] } },
  });
  await openNewNightRule();
  await saveRuleAndOpenCalculation();

  await pressControl('Lohn eintragen');
  await fillFields({ 'Brutto je Stunde': '20' });
  await pressControl('Speichern');

  expect(
    screen.getByLabelText('Nachtzuschlag 25 %, 8:00 h × 5,00 € · steuerfrei, 40,00 €'),
  ).toBeOnTheScreen();
});

test('acceptance 3: an unpaid 30-minute break lowers the night allowance to 37.50 €', async () => {
  await launchWithProfile({ days: { '2027-02-02': { shifts: ['N'] } } });
  await openNewNightRule();
  await saveRuleAndOpenCalculation();

  expect(
    screen.getByLabelText('Nachtzuschlag 25 %, 7:30 h × 5,00 € · steuerfrei, 37,50 €'),
  ).toBeOnTheScreen();
});

test('acceptance 3: a night rule that includes breaks pays 40.00 € despite the break', async () => {
  await launchWithProfile({ days: { '2027-02-02': { shifts: ['N'] } } });
  await openNewNightRule();
  await pressControl('Weitere Optionen');
  await pressControl('Auch für unbezahlte Pausen', 'switch');
  await saveRuleAndOpenCalculation();

  expect(
    screen.getByLabelText('Nachtzuschlag 25 %, 8:00 h × 5,00 € · 37,50 € steuerfrei, 40,00 €'),
  ).toBeOnTheScreen();
});

test('acceptance 4: five 8 h shifts list their calendar week with 40 h', async () => {
  await launchWithProfile();
  await selectOption('Tag');
  for (const dayOfMonth of [8, 9, 10, 11, 12])
    await longPressButton(new RegExp(`, ${dayOfMonth}\\. Februar`));

  await openMenuEntry('Abrechnung');

  expect(screen.getByLabelText('KW 6, 40 h, 40:00 h')).toBeOnTheScreen();
});

test('acceptance 5: 40 h in one week against a target of 38 h raise the time account by 2 h', async () => {
  await launchWithProfile({ profile: { weeklyTargetHours: 38 }, rotation: ONE_WEEK });

  await openMenuEntry('Zeitkonto');

  expect(screen.getByLabelText('Geplant Ende Februar 2027, +2:00 h')).toBeOnTheScreen();
});

test('acceptance 6: a slip net that is 50 € lower shows a difference of −50 €', async () => {
  await launchWithProfile({ rotation: ONE_WEEK });
  await openMenuEntry('Abrechnung');
  await pressControl('Lohnzettel prüfen');

  await fillFields({ Gesamtbrutto: '800', Netto: '573,60' });

  expect(
    screen.getByLabelText('Netto, 573,60 € abgerechnet, 623,60 € berechnet, −50,00 €'),
  ).toBeOnTheScreen();
});
