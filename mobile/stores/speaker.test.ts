import { FakeClock } from '../../dev/fakes/FakeClock';
import { FakeSpeech } from '../../dev/fakes/system';
import { createSpeaker } from './speaker';

function speakTwoUtterances() {
  const clock = new FakeClock();
  const speech = new FakeSpeech(clock);
  const speaker = createSpeaker(speech);
  void speaker.speakUtterance({ id: 'first', text: 'First', language: 'en' });
  void speaker.speakUtterance({ id: 'second', text: 'Second', language: 'en' });
  return { clock, speech, speaker };
}

test('an utterance waits for the one before it', async () => {
  const { clock, speech, speaker } = speakTwoUtterances();

  await clock.advanceTime(speech.utteranceDurationMs - 1);
  expect(speaker.store.getState().utteranceId).toBe('first');

  await clock.advanceTime(1);
  expect(speaker.store.getState().utteranceId).toBe('second');
});

test('stopping cancels the queued utterances', async () => {
  const { clock, speech, speaker } = speakTwoUtterances();
  await clock.advanceTime(100);

  speaker.stopSpeaking();
  await clock.advanceTime(100);

  expect(speech.utterances.map(({ text }) => text)).toEqual(['First']);
  expect(speaker.store.getState().utteranceId).toBeNull();
});
