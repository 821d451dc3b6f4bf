import { createStore, type StoreApi } from 'zustand';

import { Recorder } from '@/camera/Recorder';
import { RecordingLibrary } from '@/camera/RecordingLibrary';
import type { Recording, RecordingNotice } from '@/camera/types';
import { createPersistedStore } from '@/stores/createPersistedStore';

import type { RuntimeWith } from './types';

export interface CameraRuntime {
  recorder: Recorder;
  library: RecordingLibrary;
  settings: StoreApi<{ includeVoicesByDefault: boolean }>;
  /** Holds the latest notice until the user has seen it. */
  notices: StoreApi<{ notice: RecordingNotice | null }>;
}

export async function createCameraRuntime({ services, call }: RuntimeWith<'call'>): Promise<CameraRuntime> {
  const [settings, recordings] = await Promise.all([
    createPersistedStore(services, 'cameraSettings', { includeVoicesByDefault: true }),
    createPersistedStore(services, 'recordings', { recordings: [] as Recording[] }),
  ]);
  const notices: CameraRuntime['notices'] = createStore<{ notice: RecordingNotice | null }>(() => ({ notice: null }));
  const onNotice = (notice: RecordingNotice) => notices.setState({ notice });
  const library = new RecordingLibrary(services, recordings, onNotice);
  const recorder = new Recorder({ services, call, library, onNotice });

  recorder.setIncludeVoices(settings.getState().includeVoicesByDefault);
  settings.subscribe(({ includeVoicesByDefault }) => recorder.setIncludeVoices(includeVoicesByDefault));
  call.store.subscribe(({ phase, suspensions }, previous) => {
    if (phase === 'active') {
      if (suspensions.length > 0) recorder.stopRecording(suspensions[0]);
    } else if (previous.phase === 'active') {
      recorder.stopRecording('callEnded');
      recorder.setIncludeVoices(settings.getState().includeVoicesByDefault);
    }
  });
  services.appState.subscribeToForeground((isForeground) => {
    if (!isForeground) recorder.stopRecording('background');
  });
  library.resumeRecordings();

  return { recorder, library, settings, notices };
}
