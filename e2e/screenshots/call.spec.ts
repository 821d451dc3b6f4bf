import type { CallData } from '@/stores/callState';

import { findMember } from '../support/call';
import { test } from '../support/fixtures';
import { EARPHONES } from '../support/Phone';
import { captureScreen } from '../support/screenshots';
import { buildMember, buildOwnMember, showCallState } from './callStates';

const GUESTS = [buildMember('Skier'), buildMember('Rider', { muteState: 'muted' })];
const ON_SPEAKER = { muteState: 'ptt', earphones: false } as const;
const FULL_ROOM = [
  ...GUESTS,
  buildMember('Twenty Character Nam', ON_SPEAKER),
  buildMember('カメラ係', { recording: true }),
  buildMember('Hiker', { status: { onHold: true } }),
  buildMember('Free rider', { status: { outOfMinutes: true } }),
  buildMember('Telemarker', { connection: 'reconnecting' }),
  buildMember('Backcountry', { connection: 'outOfContact' }),
  buildMember('Beginner', { status: { listenOnly: true } }),
  buildMember('Cyclist'),
  buildMember('Racer', ON_SPEAKER),
];

const CALL_STATES: Record<string, Partial<CallData>> = {
  alone: { members: [buildOwnMember(ON_SPEAKER)] },
  talking: {
    members: [buildOwnMember({ ...ON_SPEAKER, pttHeld: true }), ...GUESTS],
    pttHeld: true,
    talkingParticipantIds: ['Host'],
  },
  reconnecting: {
    members: [buildOwnMember(), ...GUESTS],
    muteState: 'open',
    audioRoute: EARPHONES,
    connection: 'reconnecting',
    isServerConnected: false,
  },
  'muted-by-all': {
    members: [buildOwnMember({ muteState: 'muted' }), ...FULL_ROOM.slice(0, 4)],
    muteState: 'muted',
    audioRoute: EARPHONES,
    quality: 'poor',
    muteAllNotice: { id: 'notice', displayName: 'Rider', isSelf: false },
  },
  direct: {
    members: [buildOwnMember(ON_SPEAKER), buildMember('Skier', { isDirect: true })],
    connection: 'direct',
    talkingParticipantIds: ['Skier'],
  },
  'on-hold': { members: [buildOwnMember({ status: { onHold: true } }), ...GUESTS], suspensions: ['interruption'] },
  'listen-only': { members: [buildOwnMember({ status: { listenOnly: true } }), ...GUESTS], isListenOnly: true },
  'twelve-members': { members: [buildOwnMember(ON_SPEAKER), ...FULL_ROOM], talkingParticipantIds: ['Skier'] },
};

test('Call states', async ({ openPhone }) => {
  const phone = await openPhone('Host');
  for (const [stateName, state] of Object.entries(CALL_STATES)) {
    await showCallState(phone, state);
    await captureScreen(phone, `call-${stateName}`);
  }
});

test('Call sheets and the return-to-call bar', async ({ openPhone }) => {
  const phone = await openPhone('Host');
  await showCallState(phone, { members: [buildOwnMember(ON_SPEAKER), ...FULL_ROOM] });

  await findMember(phone, 'Backcountry').click();
  await captureScreen(phone, 'call-member');
  await phone.findButton('Remove from room').click();
  await captureScreen(phone, 'call-remove-member');
  await phone.findButton('Close').click();

  await phone.findButton('Invite friends').click();
  await captureScreen(phone, 'call-invite');
  await phone.findButton('Close').click();

  await phone.findButton('Hide call').click();
  await captureScreen(phone, 'home-in-call');

  await phone.page.evaluate(() =>
    window.yamabiko.runtime.call.store.setState({ phase: 'idle', room: null, error: { reason: 'removed_from_room' } }),
  );
  await captureScreen(phone, 'call-ended');
});

test('Error boundary during a call', async ({ openPhone }) => {
  const phone = await openPhone('Host');
  await showCallState(phone, { members: [buildOwnMember(ON_SPEAKER)] });

  // The Call screen throws on an audio route that is missing.
  await phone.page.evaluate(() => window.yamabiko.runtime.call.store.setState({ audioRoute: undefined }));

  await captureScreen(phone, 'crash');
});
