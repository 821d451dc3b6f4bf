import { act, screen } from '@testing-library/react-native';

import type { FakeServices } from '../../dev/fakes/services';
import { EARPHONES, startTestCall } from '../../dev/fakes/testCall';
import { advanceApp, pressButton, renderRuntime } from '../../dev/jest/renderApp';

async function openCamera(prepareServices?: (services: FakeServices) => void) {
  const { clock, phones } = await startTestCall([
    { name: 'Host', prepareServices },
    { name: 'Guest', route: EARPHONES },
  ]);
  const [host, guest] = phones;
  await renderRuntime(host.runtime);
  await pressButton(/Return to call/);
  await pressButton('Camera');
  await advanceApp(clock);

  async function startRecording() {
    await pressButton('Start recording');
    await advanceApp(clock, 1400);
  }

  async function openNewRecording() {
    await startRecording();
    await pressButton('Stop recording');
    await advanceApp(clock);
    await pressButton('Recordings');
    await pressButton(/With friends’ voices/);
  }

  return { clock, host, guest, services: host.services, startRecording, openNewRecording };
}

describe('Camera', () => {
  test('shows the elapsed time and who is talking', async () => {
    const { guest, startRecording } = await openCamera();
    guest.setSpeaking(true);
    await startRecording();
    expect(screen.getByRole('timer', { name: 'Recording, 00:01' })).toBeOnTheScreen();
    expect(screen.getByText('Guest is talking')).toBeOnTheScreen();
  });

  test('going back during a recording saves it and returns to the call', async () => {
    const { clock, startRecording } = await openCamera();
    await startRecording();
    await pressButton('Back');
    await advanceApp(clock);
    expect(screen.getByText('Video saved to your photo library.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Hide call' })).toBeOnTheScreen();
  });

  test('a call that ends during a recording closes Camera and says why the recording stopped', async () => {
    const { clock, host, startRecording } = await openCamera();
    await startRecording();
    await act(() => host.call.leaveCall());
    await advanceApp(clock);
    expect(screen.getByText(/^Recording stopped when the call ended\. Video saved/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Create room' })).toBeOnTheScreen();
  });

  test('the notice of a recording stopped by locking waits until the phone is unlocked', async () => {
    const { clock, services, startRecording } = await openCamera();
    await startRecording();
    await act(() => services.appState.setForeground(false));
    await advanceApp(clock);
    expect(screen.queryByText(/you locked the phone/)).toBeNull();
    await act(() => services.appState.setForeground(true));
    expect(screen.getByText(/you locked the phone/)).toBeOnTheScreen();
  });

  test('a refused camera leads to Settings and keeps the talk control', async () => {
    const { services } = await openCamera(({ permissions }) => (permissions.statuses.camera = 'blocked'));
    await pressButton('Open Settings');
    expect(services.permissions.settingsOpenCount).toBe(1);
    expect(screen.getByRole('button', { name: 'Hold to talk' })).toBeOnTheScreen();
  });

  test('recording cannot start when the minutes have run out', async () => {
    const { host } = await openCamera();
    await act(() => host.call.suspendAudio('outOfMinutes'));
    expect(screen.getByRole('button', { name: 'Start recording' })).toBeDisabled();
  });
});

describe('a recording', () => {
  test('can be saved to the photo library after permission is given', async () => {
    const { services, openNewRecording } = await openCamera(
      ({ photoLibrary }) => (photoLibrary.permission = 'blocked'),
    );
    await openNewRecording();
    expect(await screen.findByText('Photo library is off')).toBeOnTheScreen();
    services.photoLibrary.permission = 'granted';
    await pressButton('Save to library');
    expect(await screen.findByText('In your photo library')).toBeOnTheScreen();
  });

  test('gets its sound when a failed mix is tried again', async () => {
    const { services, openNewRecording } = await openCamera(({ videoEditor }) => (videoEditor.isMixFailing = true));
    await openNewRecording();
    services.videoEditor.isMixFailing = false;
    await pressButton('Add sound');
    expect(await screen.findByText('In your photo library')).toBeOnTheScreen();
  });

  test('is shared as the finished clip', async () => {
    const { services, openNewRecording } = await openCamera();
    await openNewRecording();
    await pressButton('Share');
    expect(services.sharedVideoUris).toEqual(services.photoLibrary.savedUris);
    expect(services.sharedVideoUris).toHaveLength(1);
  });

  test('is deleted after a confirmation', async () => {
    const { openNewRecording } = await openCamera();
    await openNewRecording();
    await pressButton('Delete video');
    await pressButton('Delete');
    expect(await screen.findByText('No videos yet')).toBeOnTheScreen();
  });

  test('is not played during a call', async () => {
    const VideoPlayer = jest.fn(() => null);
    const { openNewRecording } = await openCamera((services) => (services.VideoPlayer = VideoPlayer));
    await openNewRecording();
    expect(screen.getByText('Watch it after the call')).toBeOnTheScreen();
    expect(VideoPlayer).not.toHaveBeenCalled();
  });
});
