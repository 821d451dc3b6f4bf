import { EARPHONES, SPEAKER, startTestCall, type TestPhoneOptions } from '../../dev/fakes/testCall';

async function startPair(talkerOptions: Partial<TestPhoneOptions> = {}) {
  const call = await startTestCall([{ name: 'Talker', ...talkerOptions }, { name: 'Listener' }]);
  const [talker, listener] = call.phones;
  return { ...call, talker, listener, measureSpeechMs: () => call.world.measureSpeechMs(talker, listener) };
}

const denyMicrophone: TestPhoneOptions['prepareServices'] = ({ permissions }) => {
  permissions.statuses.microphone = 'blocked';
};

describe('without earphones', () => {
  test('speech is not sent while the button is up', async () => {
    const { measureSpeechMs, server } = await startPair();

    expect(await measureSpeechMs()).toBe(0);
    expect(server.received.map(({ message }) => message.type)).not.toContain('voice');
  });

  test('speech is heard while the button is held', async () => {
    const { talker, measureSpeechMs } = await startPair();

    talker.call.pressTalk();

    expect(await measureSpeechMs()).toBeGreaterThan(700);
  });

  test.each([620, 660, 700, 720])('the last syllable of a %i ms hold arrives', async (holdMs) => {
    const { clock, talker, listener } = await startPair();
    await clock.advanceTime(1000);
    talker.call.pressTalk();
    await clock.advanceTime(holdMs - 60);
    talker.setSpeaking(true);
    await clock.advanceTime(60);

    talker.call.releaseTalk();
    await clock.advanceTime(500);

    expect(listener.measureHeardMs(talker)).toBeGreaterThanOrEqual(40);
  });

  test('locking the phone releases an on-screen hold', async () => {
    const { talker, measureSpeechMs } = await startPair();
    talker.call.pressTalk();

    talker.services.appState.setForeground(false);

    expect(await measureSpeechMs()).toBe(0);
  });

  test('both phones show who is talking until the speech ends', async () => {
    const { clock, talker, listener, measureSpeechMs } = await startPair();
    const getTalkers = () => [talker, listener].map(({ call }) => call.talkingParticipantIds);
    talker.call.pressTalk();
    await measureSpeechMs();
    expect(getTalkers()).toEqual([[talker.call.ownParticipantId], [talker.call.ownParticipantId]]);

    talker.call.releaseTalk();
    await clock.advanceTime(800);

    expect(getTalkers()).toEqual([[], []]);
  });

  test('continuous speech does not update the store', async () => {
    const { talker, listener, measureSpeechMs } = await startPair();
    talker.call.pressTalk();
    await measureSpeechMs();
    const onChange = jest.fn();
    [talker, listener].forEach(({ runtime }) => runtime.call.store.subscribe(onChange));

    await measureSpeechMs();

    expect(onChange).not.toHaveBeenCalled();
  });

  test('pressing the button stops on-device speech', async () => {
    const { clock, talker } = await startPair();
    void talker.runtime.speaker.speakUtterance({ id: 'report', text: 'Snow report', language: 'en' });
    await clock.advanceTime(100);

    talker.call.pressTalk();
    await clock.advanceTime(0);

    expect(talker.runtime.speaker.store.getState().utteranceId).toBeNull();
  });
});

describe('with earphones', () => {
  test('joining opens the microphone', async () => {
    const { measureSpeechMs } = await startPair({ route: EARPHONES });

    expect(await measureSpeechMs()).toBeGreaterThan(500);
  });

  test('Me silences this member and shows it to the others', async () => {
    const { talker, listener, measureSpeechMs } = await startPair({ route: EARPHONES });

    talker.call.toggleMute();

    expect(await measureSpeechMs()).toBe(0);
    expect(listener.findMember(talker)?.muteState).toBe('muted');
  });

  test('rapid toggles converge on every phone', async () => {
    const { clock, talker, listener } = await startPair({ route: EARPHONES });
    talker.link.setRoundTripMs(300);
    const shownStates = new Set<string | undefined>();

    for (let index = 0; index < 15; index++) {
      talker.call.toggleMute();
      await clock.advanceTime(20);
    }
    talker.runtime.call.store.subscribe(() => shownStates.add(talker.findMember(talker)?.muteState));
    await clock.advanceTime(500);

    expect(shownStates).not.toContain('open');
    expect([talker, listener].map((phone) => phone.findMember(talker)?.muteState)).toEqual(['muted', 'muted']);
  });
});

describe('a route change', () => {
  test('to earphones starts muted and ends a hold', async () => {
    const { talker, measureSpeechMs } = await startPair();
    talker.call.pressTalk();

    talker.services.audio.setRoute(EARPHONES);

    expect(await measureSpeechMs()).toBe(0);
    expect(talker.call).toMatchObject({ muteState: 'muted', pttHeld: false });
  });

  test.each([SPEAKER, { kind: 'external' } as const])('to $kind switches to push-to-talk at once', async (route) => {
    const { talker, listener, measureSpeechMs } = await startPair({ route: EARPHONES });

    talker.services.audio.setRoute(route);

    expect(await measureSpeechMs()).toBe(0);
    expect(listener.findMember(talker)).toMatchObject({ muteState: 'ptt', earphones: false });
  });

  test('between two pairs of earphones keeps the microphone open', async () => {
    const { talker } = await startPair({ route: EARPHONES });

    talker.services.audio.setRoute({ kind: 'earphones', name: 'Wired' });

    expect(talker.call.muteState).toBe('open');
  });
});

describe('an external button', () => {
  test('toggles mute with earphones', async () => {
    const { talker } = await startPair({ route: EARPHONES });

    talker.call.pressExternalButton({ reportsRelease: true });
    talker.call.releaseExternalButton();

    expect(talker.call.muteState).toBe('muted');
  });

  test('that reports release talks while held, also when the phone locks', async () => {
    const { talker } = await startPair();

    talker.call.pressExternalButton({ reportsRelease: true });
    talker.services.appState.setForeground(false);
    expect(talker.call.pttHeld).toBe(true);

    talker.call.releaseExternalButton();
    expect(talker.call.pttHeld).toBe(false);
  });

  test('that only clicks talks until the next click', async () => {
    const { talker, measureSpeechMs } = await startPair();

    talker.call.pressExternalButton({ reportsRelease: false });
    expect(await measureSpeechMs()).toBeGreaterThan(700);

    talker.call.pressExternalButton({ reportsRelease: false });
    expect(talker.call.pttHeld).toBe(false);
  });

  test('that only clicks stops talking after 30 s', async () => {
    const { clock, phones } = await startTestCall([{ name: 'Talker' }]);
    phones[0].call.pressExternalButton({ reportsRelease: false });

    await clock.advanceTime(29_900);
    expect(phones[0].call.pttHeld).toBe(true);

    await clock.advanceTime(100);
    expect(phones[0].call.pttHeld).toBe(false);
  });

  test('that only clicks does not send on-device speech from the loudspeaker', async () => {
    const { clock, talker, measureSpeechMs } = await startPair();
    talker.call.pressExternalButton({ reportsRelease: false });

    void talker.runtime.speaker.speakUtterance({ id: 'report', text: 'Snow report', language: 'en' });
    await clock.advanceTime(0);

    expect(await measureSpeechMs()).toBe(0);
  });
});

describe('without the microphone permission', () => {
  test('the member listens, and the others see that', async () => {
    const { world, talker, listener } = await startPair({ prepareServices: denyMicrophone });

    listener.call.pressTalk();

    expect(await world.measureSpeechMs(listener, talker)).toBeGreaterThan(700);
    expect(talker.services.audio.isMicrophoneOpen).toBe(false);
    expect(listener.findMember(talker)?.status.listenOnly).toBe(true);
  });

  test('allowing it in the system settings ends listen-only without unmuting', async () => {
    const { clock, talker } = await startPair({ route: EARPHONES, prepareServices: denyMicrophone });

    talker.services.permissions.statuses.microphone = 'granted';
    talker.services.appState.setForeground(true);
    await clock.advanceTime(0);

    expect(talker.call).toMatchObject({ isListenOnly: false, muteState: 'muted' });
    expect(talker.services.audio.isMicrophoneOpen).toBe(true);
  });
});

describe('a suspension', () => {
  test('stops audio in both directions and is shown to the room', async () => {
    const { world, talker, listener, measureSpeechMs } = await startPair({ route: EARPHONES });
    listener.call.pressTalk();

    talker.call.suspendAudio('interruption');

    expect(await measureSpeechMs()).toBe(0);
    expect(await world.measureSpeechMs(listener, talker)).toBe(0);
    expect(listener.findMember(talker)?.status.onHold).toBe(true);
  });

  test('restores the open microphone when it ends', async () => {
    const { talker, measureSpeechMs } = await startPair({ route: EARPHONES });
    talker.call.suspendAudio('interruption');

    await talker.call.resumeAudio('interruption');

    expect(await measureSpeechMs()).toBeGreaterThan(500);
  });

  test('for minutes restores the open microphone when the user gets more', async () => {
    const { talker } = await startPair({ route: EARPHONES });
    talker.call.suspendAudio('outOfMinutes');

    await talker.call.resumeAudio('outOfMinutes');

    expect(talker.call).toMatchObject({ suspensions: [], muteState: 'open' });
  });

  test('for minutes that ends while the phone is locked leaves the member muted', async () => {
    const { talker } = await startPair({ route: EARPHONES });
    talker.call.suspendAudio('outOfMinutes');
    talker.services.appState.setForeground(false);

    await talker.call.resumeAudio('outOfMinutes');

    expect(talker.call).toMatchObject({ suspensions: [], muteState: 'muted' });
  });

  test('continues when the system refuses to return the audio', async () => {
    const { talker } = await startPair();
    talker.call.suspendAudio('interruption');
    talker.services.audio.isRestartRefused = true;

    expect(await talker.call.resumeAudio('interruption')).toBe(false);
    expect(talker.call.suspensions).toEqual(['interruption']);
  });
});
