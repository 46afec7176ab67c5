import { screen } from '@testing-library/react-native';

import { buildAppointment } from '@/test/buildProfile';
import { launchAfterTrial, openMenuEntry, pressControl } from '@/test/screenActions';

const TEMPLATE = { id: 'sport', ...buildAppointment('Sport') };

test('acceptance 7: after 31 days Calculation shows the lock message', async () => {
  await launchAfterTrial();

  await openMenuEntry('Abrechnung');

  expect(screen.getByText(/Die Lohnberechnung gehört zur Vollversion/)).toBeOnTheScreen();
});

test('acceptance 7: after 31 days the selection of appointment templates is hidden', async () => {
  await launchAfterTrial({ profile: { appointmentTemplates: [TEMPLATE] } });

  await pressControl('Dienstag, 2. März');

  expect(screen.getByLabelText('Neuer Termin')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Vorlage Sport')).toBeNull();
});
