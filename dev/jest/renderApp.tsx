import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { App } from '@/App';
import { createRuntime } from '@/runtime/createRuntime';
import type { Runtime } from '@/runtime/types';
import type { Settings } from '@/stores/settings';

import type { FakeClock } from '../fakes/FakeClock';
import type { FakeServices } from '../fakes/services';

/** Mounts the whole app on a runtime that already exists, such as one that is in a call. */
export async function renderRuntime(runtime: Runtime, settings: Partial<Settings> = {}): Promise<void> {
  runtime.settings.setState({ hasCompletedOnboarding: true, displayName: 'Tester', ...settings });
  await render(<App runtimePromise={Promise.resolve(runtime)} />);
}

/** Launches the app on Home, past onboarding and with a name, unless `settings` says otherwise. */
export async function renderApp(services: FakeServices, settings: Partial<Settings> = {}): Promise<Runtime> {
  const runtime = await createRuntime(services);
  await renderRuntime(runtime, settings);
  return runtime;
}

/** Advances the clock and renders what changed. */
export async function advanceApp(clock: FakeClock, durationMs = 0): Promise<void> {
  await act(() => clock.advanceTime(durationMs));
}

/** Waits for the button, since a sheet mounts its content a frame late. */
export async function pressButton(name: string | RegExp): Promise<void> {
  await fireEvent.press(await screen.findByRole('button', { name }));
}
