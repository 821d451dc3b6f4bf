import { createEmitter, type Emitter, type Unsubscribe } from '@/lib/emitter';

import type { CallEvents } from './types';

/** Outlives each call, so that a feature subscribes once. */
export class CallEventBus {
  private readonly emitters: { [Name in keyof CallEvents]: Emitter<[CallEvents[Name]]> } = {
    joined: createEmitter(),
    leaving: createEmitter(),
    position: createEmitter(),
    locAck: createEmitter(),
    voiceProduced: createEmitter(),
    peerMessageProduced: createEmitter(),
    framePlayed: createEmitter(),
    microphoneSamples: createEmitter(),
    voiceSamples: createEmitter(),
  };

  subscribe = <Name extends keyof CallEvents>(name: Name, listener: (payload: CallEvents[Name]) => void): Unsubscribe =>
    this.emitters[name].subscribe(listener);

  emit<Name extends keyof CallEvents>(name: Name, payload: CallEvents[Name]): void {
    this.emitters[name].emit(payload);
  }
}
