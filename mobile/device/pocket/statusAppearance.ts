import type { LiveStatusAction, MicrophoneStatus } from '@/services/pocket';
import { colors } from '@/theme';

/** `symbol` is an SF Symbol name. */
export const statusAppearances = {
  open: { symbol: 'mic.fill', color: colors.transmitting },
  talking: { symbol: 'waveform', color: colors.transmitting },
  muted: { symbol: 'mic.slash.fill', color: colors.error },
  pushToTalk: { symbol: 'hand.tap.fill', color: colors.primary },
  listenOnly: { symbol: 'ear.fill', color: colors.primary },
  onHold: { symbol: 'pause.fill', color: colors.warning },
  outOfMinutes: { symbol: 'hourglass', color: colors.warning },
} as const satisfies Record<MicrophoneStatus, { symbol: string; color: string }>;

export function isLiveStatusAction(id: string | undefined): id is LiveStatusAction {
  return id === 'mute' || id === 'unmute' || id === 'leave';
}
