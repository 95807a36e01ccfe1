import { act, render, screen, userEvent, waitFor } from '@testing-library/react-native';

import { createFakeAdapters } from './adapters';
import { App } from '../../src/App';
import { navigationRef } from '../../src/navigation/navigationRef';

// Monday at 12:00 in Paris. `findBy` queries and `waitFor` advance the fake timers.
beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-11T11:00:00Z') }));

/** Starts the whole app on fakes, opens `route` (`[name, params]`), and returns the fakes. */
export async function renderApp({ route, ...options } = {}) {
  const adapters = createFakeAdapters(options);
  await startApp(adapters);
  if (route) await navigateTo(...route);
  return adapters;
}

/** Starts the app again on the same storage, after pending writes have finished. */
export async function restartApp(adapters) {
  await advanceTime(2_000);
  await screen.unmount();
  await startApp(adapters);
}

async function startApp(adapters) {
  await render(<App adapters={adapters} />);
  await waitFor(() => expect(navigationRef.isReady()).toBe(true));
}

export async function navigateTo(name, params) {
  await act(() => navigationRef.navigate(name, params));
}

export function getCurrentRoute() {
  return navigationRef.getCurrentRoute();
}

export async function advanceTime(durationMs) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function pressElement(role, name) {
  await userEvent.press(await screen.findByRole(role, { name }));
}

export async function pressButton(name) {
  await pressElement('button', name);
}

export async function fillField(label, text) {
  await userEvent.paste(await screen.findByLabelText(label), text);
}
