/** Drives the real navigator and stores, in German, with fake services. */
import { act, fireEvent, render, screen, within } from '@testing-library/react-native';
import { Profiler } from 'react';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { App } from '@/app/App';
import { MILLISECONDS_PER_DAY } from '@/domain/model/dates';
import { dismissToast } from '@/ui/Toast';

import { buildProfile } from './buildProfile';
import { createFakeServices } from './fakeServices';
import { openStore, storeProfiles } from './storeActions';

/** React's profiler calls this after each commit. */
export const onAppRender = jest.fn();

/** Lets promises, animations and screen transitions finish. */
export function waitUntilIdle() {
  return act(() => jest.advanceTimersByTimeAsync(600));
}

export async function launchApp(services = createFakeServices(), language = 'de') {
  dismissToast();
  render(
    <Profiler id="app" onRender={onAppRender}>
      <App services={services} language={language} />
    </Profiler>,
  );
  await waitUntilIdle();
  return services;
}

/** Launches the app with one stored profile, given in the scenario format. */
export async function launchWithProfile(scenario = {}, services = createFakeServices()) {
  await storeProfiles(services, buildProfile(scenario));
  return launchApp(services);
}

export function restartApp(services) {
  screen.unmount();
  return launchApp(services);
}

export async function launchAfterTrial(scenario = {}) {
  const services = await launchWithProfile(scenario);
  services.clock.milliseconds += 31 * MILLISECONDS_PER_DAY;
  return restartApp(services);
}

export async function readStoredProfile(services) {
  return (await openStore(services)).getState().payroll.profile;
}

export async function sendEvent(element, eventName, ...parameters) {
  await act(async () => void fireEvent(element, eventName, ...parameters));
  await waitUntilIdle();
}

export function pressControl(name, role = 'button') {
  return sendEvent(screen.getByRole(role, { name }), 'press');
}

export function longPressButton(name) {
  return sendEvent(screen.getByRole('button', { name }), 'longPress');
}

export async function swipeMonth(translationX) {
  fireGestureHandler(getByGestureTestId('monthSwipe'), [{ state: State.END, translationX }]);
  await waitUntilIdle();
}

export function selectOption(name) {
  return pressControl(name, 'radio');
}

export async function fillFields(textsByLabel) {
  for (const [label, text] of Object.entries(textsByLabel))
    await sendEvent(screen.getByLabelText(label), 'changeText', text);
}

export async function openMenuEntry(name) {
  await pressControl('Menü öffnen');
  // The drawer shows its content through animated props, which do not reach the tree under Jest.
  const options = { includeHiddenElements: true };
  await sendEvent(
    within(screen.getByTestId('menu', options)).getByLabelText(name, options),
    'press',
  );
}
