import type { DirectModeView } from '@/hooks/useDirectMode';
import type { direct } from '@/locales/en/direct';
import type { MemberLinkState } from '@/stores/directState';
import type { Tone } from '@/theme';

interface DirectSummary {
  status: keyof typeof direct.status;
  tone: Tone;
  /** The member whom the status is about. */
  name?: string;
}

/** Picks the one fact that the card shows: whatever needs the user comes first. */
export function summarizeDirectMode({
  isActive,
  unavailableReason,
  problem,
  otherMembers,
}: DirectModeView): DirectSummary {
  const findName = (...states: MemberLinkState[]) =>
    otherMembers.find(({ linkState }) => states.includes(linkState))?.member.displayName;

  if (unavailableReason) return { status: unavailableReason, tone: 'neutral' };
  if (problem) return { status: problem, tone: 'warning' };
  if (!isActive) return { status: 'off', tone: 'neutral' };
  if (otherMembers.length === 0) return { status: 'alone', tone: 'primary' };
  if (otherMembers.every(({ linkState }) => linkState === 'linked')) return { status: 'linked', tone: 'success' };
  if (findName('unpaired')) return { status: 'unpaired', tone: 'warning', name: findName('unpaired') };
  if (findName('awaitingPeer')) return { status: 'awaitingPeer', tone: 'primary', name: findName('awaitingPeer') };
  if (findName('linked')) return { status: 'partlyLinked', tone: 'success', name: findName('linked') };
  return findName('searching', 'peerOff')
    ? { status: 'searching', tone: 'primary' }
    : { status: 'nobodyCompatible', tone: 'neutral' };
}
