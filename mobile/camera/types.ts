/** Why a recording ended. */
export type StopReason =
  | 'user'
  | 'callEnded'
  | 'background'
  | 'interruption'
  | 'outOfMinutes'
  | 'storageFull'
  | 'cameraStopped'
  | 'appTerminated';

/** In `mixing` and `mixFailed` the video and its audio are still two files. */
type RecordingStatus = 'recording' | 'mixing' | 'mixFailed' | 'ready';

export interface Recording {
  id: string;
  /** The finished clip; until it is `ready`, the video without sound. */
  uri: string;
  durationS: number;
  /** Whether the members' voices were on for any part of the clip. */
  includeVoices: boolean;
  savedToLibrary: boolean;
  startedAtMs: number;
  status: RecordingStatus;
  stopReason: StopReason;
  /** Length of the audio track when the camera was stopped; null when that moment was not observed. */
  audioEndMs: number | null;
}

export type RecordingOutcome = 'savedToLibrary' | 'keptInApp' | 'mixFailed' | 'nothingRecorded';

/** What to tell the user about a recording that has ended. */
export interface RecordingNotice {
  stopReason: StopReason;
  outcome: RecordingOutcome;
}
