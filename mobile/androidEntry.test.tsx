import { androidPermissions } from '../dev/jest/androidPlatform';
import { nativeAudio } from '../dev/jest/libraryMocks/audio';
import { nativeNotifee } from '../dev/jest/libraryMocks/pocket';
import { startProductionEntry } from '../dev/jest/productionEntry';

jest.useFakeTimers();
const consoleError = jest.spyOn(console, 'error');

test('on Android the production entry runs a call and its foreground service with no screen mounted', async () => {
  androidPermissions.granted.add('android.permission.RECORD_AUDIO');
  const { runtime } = await startProductionEntry();

  void runtime.call.store.getState().createRoom('Host');
  await jest.advanceTimersByTimeAsync(1000);

  expect(nativeAudio).toMatchObject({ openRecorderCount: 1, openContextCount: 1 });
  expect(nativeNotifee.displayNotification).toHaveBeenLastCalledWith(
    expect.objectContaining({ title: 'Push to talk', body: '1 person · Connected' }),
  );

  runtime.call.store.getState().leaveCall();
  await jest.advanceTimersByTimeAsync(1000);

  expect(nativeAudio).toMatchObject({ openRecorderCount: 0, openContextCount: 0, isSessionActive: false });
  expect(nativeNotifee.stopForegroundService).toHaveBeenCalledTimes(1);
  expect(consoleError).not.toHaveBeenCalled();
});
