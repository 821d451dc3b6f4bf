import { useTranslation } from 'react-i18next';

import type { CallMember } from '@/call/types';
import type { IconName } from '@/components/ui';
import { useIsTalking } from '@/hooks/useCall';
import type { Tone } from '@/theme';

const APPEARANCES = {
  talking: { icon: 'radio-outline', tone: 'success' },
  open: { icon: 'headset', tone: 'neutral' },
  muted: { icon: 'mic-off', tone: 'error' },
  ptt: { icon: 'hand-left', tone: 'neutral' },
  listenOnly: { icon: 'ear', tone: 'neutral' },
  onHold: { icon: 'pause', tone: 'warning' },
  outOfMinutes: { icon: 'hourglass', tone: 'warning' },
  reconnecting: { icon: 'sync', tone: 'warning' },
  outOfContact: { icon: 'cloud-offline', tone: 'neutral' },
} satisfies Record<string, { icon: IconName; tone: Tone }>;

type MemberStatus = keyof typeof APPEARANCES;

/** Whatever stops a member from hearing comes before the state of their microphone. */
function getMemberStatus(member: CallMember, isTalking: boolean): MemberStatus {
  if (!member.isSelf && member.connection !== 'connected') return member.connection;
  if (member.status.outOfMinutes) return 'outOfMinutes';
  if (member.status.onHold) return 'onHold';
  if (member.status.listenOnly) return 'listenOnly';
  return isTalking || member.pttHeld ? 'talking' : member.muteState;
}

export function useMemberStatus(member: CallMember) {
  const { t } = useTranslation('call');
  const status = getMemberStatus(member, useIsTalking(member));
  const { icon, tone } = APPEARANCES[status];

  return {
    status,
    icon,
    tone: status === 'talking' && member.isSelf ? 'transmitting' : tone,
    label: t(`status.${status}`),
    description: t(`statusDescription.${status}`),
    /** False while the member cannot hear the call. */
    isPresent: tone !== 'warning' && status !== 'outOfContact',
  } as const;
}
