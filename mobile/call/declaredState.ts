import type { ClientMessage } from './protocol/messages';
import type { DeclaredState } from './types';

export function createMuteMessage({ muteState, earphones }: DeclaredState): ClientMessage {
  return { type: 'mute', payload: { state: muteState, earphones } };
}

/** Returns the messages that move the server from `previous` to `next`; all of them when `previous` is unknown. */
export function createStateMessages(previous: DeclaredState | null, next: DeclaredState): ClientMessage[] {
  const messages: ClientMessage[] = [];
  if (previous?.muteState !== next.muteState || previous.earphones !== next.earphones) {
    messages.push(createMuteMessage(next));
  }
  if (previous?.pttHeld !== next.pttHeld) messages.push({ type: 'ptt', payload: { held: next.pttHeld } });
  if (JSON.stringify(previous?.status) !== JSON.stringify(next.status)) {
    messages.push({ type: 'status', payload: next.status });
  }
  if (previous?.recording !== next.recording) {
    messages.push({ type: 'rec', payload: { type: next.recording ? 'start' : 'stop' } });
  }
  return messages;
}
