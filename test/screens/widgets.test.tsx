import { screen } from '@testing-library/react-native';
import { Children } from 'react';

import { MILLISECONDS_PER_DAY } from '@/domain/model/dates';
import { createFakeServices } from '@/test/fakeServices';
import {
  launchWithProfile,
  openMenuEntry,
  pressControl,
  selectOption,
  waitUntilIdle,
} from '@/test/screenActions';
import { createWidgetTaskHandler, createWidgetUpdater } from '@/widgets/androidWidgets';

jest.mock('react-native-android-widget', () => ({
  ...jest.requireActual('react-native-android-widget'),
  requestWidgetUpdate: jest.fn(),
}));

/** Runs the app on 31 January until it has written its snapshot. */
async function launchWithWidgets() {
  const services = createFakeServices();
  services.clock.milliseconds = new Date(2027, 0, 31, 12).getTime();
  await launchWithProfile(
    { rotation: { pattern: 'FFSSNN--', startDate: '2027-02-01', endDate: '2027-06-30' } },
    { ...services, widgetUpdater: createWidgetUpdater(services) },
  );
  return services;
}

function listTexts({ props }) {
  return props.text === undefined
    ? Children.toArray(props.children).flatMap(listTexts)
    : [props.text];
}

/** Closes the app, lets `dayCount` days pass and has Android draw the widget. */
async function drawAfterDays(services, widgetName, dayCount) {
  await waitUntilIdle();
  screen.unmount();
  services.clock.milliseconds += dayCount * MILLISECONDS_PER_DAY;
  const renderWidget = jest.fn();
  await createWidgetTaskHandler(services)({ widgetInfo: { widgetName }, renderWidget });
  return renderWidget.mock.calls[0][0].light;
}

test('on the next day the today widget shows that day and the next shift', async () => {
  const widget = await drawAfterDays(await launchWithWidgets(), 'TodayWidget', 1);

  expect(listTexts(widget).join(' | ')).toBe(
    'Test | Heute · Mo 01.02. | Früh | 06:00–14:00 | Danach · Di 02.02. | Früh | 06:00–14:00',
  );
});

test("on 1 February the month widget shows February's grid", async () => {
  const widget = await drawAfterDays(await launchWithWidgets(), 'MonthWidget', 1);

  expect(listTexts(widget).join(' ')).toMatch(
    /^Februar 2027 · Test Mo Di Mi Do Fr Sa So 1 F 2 F 3 S .* 28 S$/,
  );
});

test('a widget is still right after 60 days', async () => {
  const widget = await drawAfterDays(await launchWithWidgets(), 'TodayWidget', 60);

  expect(listTexts(widget).slice(1, 3)).toEqual(['Heute · Do 01.04.', 'Spät']);
});

test('a widget whose snapshot has run out asks to open the app', async () => {
  const widget = await drawAfterDays(await launchWithWidgets(), 'TodayWidget', 100);

  expect(listTexts(widget)).toEqual(['Tippe, um Schichtwert zu öffnen']);
});

test('a tap on a widget opens the app', async () => {
  const widget = await drawAfterDays(await launchWithWidgets(), 'MonthWidget', 0);

  expect(widget.props.clickAction).toBe('OPEN_APP');
});

test('a widget shows nothing of a deleted profile', async () => {
  const services = await launchWithWidgets();
  await openMenuEntry(/Profil wechseln/);
  await pressControl('Test bearbeiten');
  await pressControl('Löschen');
  await pressControl('Endgültig löschen');

  const widget = await drawAfterDays(services, 'MonthWidget', 1);

  expect(listTexts(widget)).toEqual(['Tippe, um Schichtwert zu öffnen']);
});

test('the compact layout leaves out the name and the times', async () => {
  const services = await launchWithWidgets();
  await openMenuEntry('Widgets');
  await selectOption('Kompakt');

  const widget = await drawAfterDays(services, 'TodayWidget', 1);

  expect(listTexts(widget)).toEqual(['Heute · Mo 01.02.', 'Früh', 'Danach · Di 02.02.', 'Früh']);
});

test('a platform without widgets has no menu entry for them', async () => {
  await launchWithProfile();

  expect(screen.queryByLabelText('Widgets', { includeHiddenElements: true })).toBeNull();
});
