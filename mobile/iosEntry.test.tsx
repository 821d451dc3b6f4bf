import { act, render, screen, waitFor } from '@testing-library/react-native';

import { nativeAudio } from '../dev/jest/libraryMocks/audio';
import { nativeEvents, nativeWidgets } from '../dev/jest/libraryMocks/pocket';
import { startProductionEntry } from '../dev/jest/productionEntry';
import { pressButton } from '../dev/jest/renderApp';

jest.useFakeTimers();
const consoleError = jest.spyOn(console, 'error');

test('on iOS the production entry creates a room, sends voice and leaves from the Live Activity', async () => {
  const { server, runtime, RootComponent } = await startProductionEntry();
  runtime.settings.setState({ hasCompletedOnboarding: true, displayName: 'Host' });
  await render(<RootComponent />);

  await pressButton('Create room');
  await pressButton('Go to call');
  await act(async () => {
    runtime.call.store.getState().pressTalk();
    nativeAudio.emitCapture(new Float32Array(4000).fill(0.1), 16_000);
  });

  await waitFor(() => expect(server.received.map(({ message }) => message.type)).toContain('voice'));
  expect(nativeWidgets.activities.size).toBe(1);

  await act(async () => void nativeEvents.emit('onExpoWidgetsUserInteraction', { target: 'leave' }));

  expect(await screen.findByRole('button', { name: 'Create room' })).toBeOnTheScreen();
  expect(nativeAudio).toMatchObject({ openRecorderCount: 0, openContextCount: 0, isSessionActive: false });
  expect(nativeWidgets.activities.size).toBe(0);
  expect(consoleError).not.toHaveBeenCalled();
});
