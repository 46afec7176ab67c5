import { screen } from '@testing-library/react-native';

import * as weeks from '@/domain/calendar/weeks';
import * as dayDescriptions from '@/locales/descriptions/days';
import { buildAppointment } from '@/test/buildProfile';
import {
  launchWithProfile,
  longPressButton,
  onAppRender,
  selectOption,
  waitUntilIdle,
} from '@/test/screenActions';

afterEach(() => jest.restoreAllMocks());

/** A day cell describes its day once in each render. */
function trackCellRenders() {
  const describeDay = jest.spyOn(dayDescriptions, 'describeDay');
  return () => describeDay.mock.calls.map(([, day]) => day.date);
}

test('assigning a shift renders the cell of that day alone', async () => {
  await launchWithProfile();
  const listRenderedDates = trackCellRenders();

  await longPressButton('Dienstag, 2. Februar');

  expect(listRenderedDates()).toEqual(['2027-02-02']);
});

test('assigning a shift does not render the grid', async () => {
  await launchWithProfile();
  // The grid lists the weeks in each render.
  const listWeeks = jest.spyOn(weeks, 'listWeeks');

  await longPressButton('Dienstag, 2. Februar');

  expect(listWeeks).not.toHaveBeenCalled();
});

test('selecting another template renders no cell', async () => {
  await launchWithProfile();
  const listRenderedDates = trackCellRenders();

  await selectOption('Nacht');

  expect(listRenderedDates()).toEqual([]);
});

test('blinking changes the opacity without a React render', async () => {
  await launchWithProfile({
    days: { '2027-02-02': { appointments: [buildAppointment('Arzt', 'blink')] } },
  });
  const getOpacity = () => screen.getByTestId('blink').props.jestAnimatedStyle.value.opacity;
  const initialOpacity = getOpacity();
  onAppRender.mockClear();

  await waitUntilIdle();

  expect(getOpacity()).not.toBe(initialOpacity);
  expect(onAppRender).not.toHaveBeenCalled();
});
