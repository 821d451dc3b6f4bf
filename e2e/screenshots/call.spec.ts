import type { CallData } from '@/stores/callState';

import { findMember } from '../support/call';
import { expect, test } from '../support/fixtures';
import { EARPHONES } from '../support/Phone';
import { captureScreen } from '../support/screenshots';
import { buildMember, buildOwnMember, ROOM, showCallState } from './callStates';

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
const GUIDE_ROOM = { ...ROOM, maxMembers: 12, guideCompany: { id: 'company', name: 'Niseko Powder Tours' } };

const CALL_STATES: Record<string, Partial<CallData>> = {
  alone: { members: [buildOwnMember(ON_SPEAKER)] },
  talking: {
    members: [buildOwnMember({ ...ON_SPEAKER, pttHeld: true }), ...GUESTS],
    pttHeld: true,
    talkingParticipantIds: ['Host'],
  },
  'talking-offline': {
    members: [buildOwnMember({ ...ON_SPEAKER, pttHeld: true }), ...GUESTS],
    pttHeld: true,
    connection: 'reconnecting',
    isServerConnected: false,
  },
  earphones: {
    members: [buildOwnMember(), ...GUESTS],
    muteState: 'open',
    audioRoute: { kind: 'earphones', name: 'Helmet Audio Chips Ultra 2.0' },
    quality: 'fair',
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
  'direct-partly': {
    members: [buildOwnMember(ON_SPEAKER), buildMember('Skier', { isDirect: true }), buildMember('Rider')],
    connection: 'reconnecting',
    isServerConnected: false,
  },
  'listen-only': { members: [buildOwnMember({ status: { listenOnly: true } }), ...GUESTS], isListenOnly: true },
  'twelve-members': { members: [buildOwnMember(ON_SPEAKER), ...FULL_ROOM], talkingParticipantIds: ['Skier'] },
  'guide-three-members': { room: GUIDE_ROOM, members: [buildOwnMember(ON_SPEAKER), ...GUESTS] },
  'guide-twelve-members': {
    room: GUIDE_ROOM,
    members: [buildOwnMember(), ...FULL_ROOM],
    muteState: 'open',
    audioRoute: EARPHONES,
  },
};

test('Call states', async ({ openPhone }) => {
  const phone = await openPhone('Host');
  for (const [stateName, state] of Object.entries(CALL_STATES)) {
    await showCallState(phone, state);
    await captureScreen(phone, `call-${stateName}`);
  }
});

test('Call on hold', async ({ openPhone }) => {
  const phone = await openPhone('Host');
  await showCallState(phone, { members: [buildOwnMember(ON_SPEAKER), ...GUESTS] });

  await phone.page.evaluate(() => window.yamabiko.audio.setInterrupted(true));

  await expect(phone.findButton('Resume')).toBeVisible();
  await captureScreen(phone, 'call-on-hold');
});

test('The talk button is at least 184 points wide in every state at 320 × 568', async ({ openPhone }) => {
  const phone = await openPhone('Host');
  await phone.page.setViewportSize({ width: 320, height: 568 });
  const talkButton = phone.findButton(/^(Hold to talk|Talking|Not sending|Mute me|Unmute|Open Settings)$/);

  for (const [stateName, state] of Object.entries(CALL_STATES)) {
    await showCallState(phone, state);
    await expect
      .poll(async () => (await talkButton.boundingBox())?.width, { message: `talk button width in ${stateName}` })
      .toBeGreaterThanOrEqual(184);
  }
});

test('A talking member scrolls into view at 320 × 568', async ({ openPhone }) => {
  const phone = await openPhone('Host');
  await phone.page.setViewportSize({ width: 320, height: 568 });

  await showCallState(phone, { members: [buildOwnMember(), ...FULL_ROOM], talkingParticipantIds: ['Cyclist'] });

  await expect(findMember(phone, 'Cyclist')).toBeInViewport({ ratio: 0.99 });
});

test('Call sheets and the return-to-call bar', async ({ openPhone }) => {
  const phone = await openPhone('Host');
  await showCallState(phone, { members: [buildOwnMember(ON_SPEAKER), ...FULL_ROOM] });

  await findMember(phone, 'Backcountry').click();
  await captureScreen(phone, 'call-member');
  await phone.findButton('Remove from room').click();
  await captureScreen(phone, 'call-remove-member');
  await phone.findButton('Close').click();

  await phone.page.evaluate(() => window.yamabiko.runtime.call.store.setState({ isServerConnected: false }));
  await findMember(phone, 'カメラ係').click();
  await captureScreen(phone, 'call-member-offline');
  await phone.findButton('Close').click();

  await phone.findButton('Invite friends').click();
  await captureScreen(phone, 'call-invite');
  await phone.findButton('Close').click();

  await phone.findButton('Hide call').click();
  await captureScreen(phone, 'home-in-call');
  await phone.page.evaluate(() => window.yamabiko.runtime.call.store.setState({ connection: 'reconnecting' }));
  await captureScreen(phone, 'home-in-call-reconnecting');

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
