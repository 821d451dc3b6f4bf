import type { Scheduler } from '@/call/Scheduler';
import type { Unsubscribe } from '@/lib/emitter';

import type { CallController } from './CallController';
import { applyMuteToggle, applyTalkPress, applyTalkRelease } from './callMuteRules';
import type { MicrophoneActions, TalkSource } from './callState';
import type { Speaker } from './speaker';

const LATCH_TIMEOUT_MS = 30_000;

export function createMicrophoneActions(
  controller: CallController,
  scheduler: Scheduler,
  speaker: Speaker,
): MicrophoneActions {
  let cancelLatchTimeout: Unsubscribe | undefined;

  function pressTalk(source: TalkSource): void {
    controller.updateState(applyTalkPress(controller.getState(), source));
    if (controller.getState().pttHeld) speaker.stopSpeaking();
  }

  function releaseTalk(source: TalkSource): void {
    controller.updateState(applyTalkRelease(controller.getState(), source));
  }

  function toggleMute(): void {
    controller.updateState(applyMuteToggle(controller.getState()));
  }

  function toggleLatch(): void {
    cancelLatchTimeout?.();
    if (controller.getState().talkSource === 'latch') return releaseTalk('latch');
    pressTalk('latch');
    cancelLatchTimeout = scheduler.setTimeout(() => releaseTalk('latch'), LATCH_TIMEOUT_MS);
  }

  return {
    pressTalk: () => pressTalk('screen'),
    releaseTalk: () => releaseTalk('screen'),
    toggleMute,
    pressExternalButton({ reportsRelease }) {
      if (controller.getState().muteState !== 'ptt') toggleMute();
      else if (reportsRelease) pressTalk('button');
      else toggleLatch();
    },
    releaseExternalButton() {
      releaseTalk('button');
      releaseTalk('latch');
    },
  };
}
