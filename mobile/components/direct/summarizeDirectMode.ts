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

/** In order of priority. */
const MEMBER_SUMMARIES = [
  { linkState: 'unpaired', status: 'unpaired', tone: 'warning' },
  { linkState: 'awaitingPeer', status: 'awaitingPeer', tone: 'primary' },
  { linkState: 'linked', status: 'partlyLinked', tone: 'success' },
] as const;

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
  for (const { linkState, status, tone } of MEMBER_SUMMARIES) {
    const name = findName(linkState);
    if (name) return { status, tone, name };
  }
  return findName('searching', 'peerOff')
    ? { status: 'searching', tone: 'primary' }
    : { status: 'nobodyCompatible', tone: 'neutral' };
}
