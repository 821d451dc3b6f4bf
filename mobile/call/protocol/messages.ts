import type { components } from '@/lib/api/schema.gen';

type Schemas = components['schemas'];

export type DirectIdentity = Schemas['DirectIdentity'];
export type JoinAccepted = Schemas['JoinAcceptedPayload'];
export type JoinPayload = Schemas['JoinPayload'];
export type Member = Schemas['Member'];
export type MemberStatus = Schemas['MemberStatus'];
export type MuteAllEvent = Schemas['MuteAllEvent'];
export type MuteState = Schemas['MuteState'];
export type Position = Schemas['Position'];
export type PositionBatch = Schemas['LocBatchPayload'];
export type Rejection = Schemas['RequestRejectedPayload'];
export type RoomInfo = Schemas['RoomInfo'];
export type VoiceProfile = Schemas['VoiceProfile'];

/** Turns an index of `type: payload` into the union of its `{type, payload}` messages. */
export type MessageUnion<Index> = {
  [Type in keyof Index]: { type: Type; payload: Index[Type] };
}[keyof Index];

export type ClientMessage = MessageUnion<Schemas['ClientMessages']>;
export type ServerMessage = MessageUnion<Schemas['ServerMessages']>;

export const CloseCode = {
  normal: 1000,
  messageTooLarge: 1009,
  serverRestart: 1012,
  joinRejected: 4000,
  replaced: 4001,
  removed: 4002,
  unresponsive: 4003,
} as const;

/** Returns null when `text` is not a `{type, payload}` object. Payloads are trusted to match the schema. */
export function parseServerMessage(text: string): ServerMessage | null {
  try {
    const message = JSON.parse(text) as Partial<ServerMessage> | null;
    const isEnvelope =
      typeof message?.type === 'string' && typeof message.payload === 'object' && message.payload !== null;
    return isEnvelope ? (message as ServerMessage) : null;
  } catch {
    return null;
  }
}
