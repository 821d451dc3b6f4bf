import { HOP_SAMPLE_COUNT } from './BandSpectrum';
import { SAMPLES_PER_MS } from './format';
import { VoicingAnalyzer, type Voicing } from './VoicingAnalyzer';

const HOP_DURATION_MS = HOP_SAMPLE_COUNT / SAMPLES_PER_MS;

const OPEN_THRESHOLD: Voicing = { periodicity: 0.34, snrDb: 5 };
const SUSTAIN_THRESHOLD: Voicing = { periodicity: 0.29, snrDb: 3 };
/** How long the lower threshold applies after the opening one was last exceeded. */
const MAX_SUSTAIN_MS = 1350;
/** Bridges consonants and short pauses, which have no harmonics. */
const HANGOVER_MS = 660;

/** Tells speech from wind by its harmonics. */
export class VoiceActivityDetector {
  private readonly analyzer = new VoicingAnalyzer();
  private sustainRemainingMs = 0;
  private hangoverRemainingMs = 0;

  /** Returns whether `frame` belongs to speech. The noise estimate needs every frame, in order. */
  detectSpeech(frame: Float32Array): boolean {
    for (let offset = 0; offset < frame.length; offset += HOP_SAMPLE_COUNT) {
      const voicing = this.analyzer.analyzeHop(frame.subarray(offset, offset + HOP_SAMPLE_COUNT));
      this.sustainRemainingMs -= HOP_DURATION_MS;
      this.hangoverRemainingMs -= HOP_DURATION_MS;
      if (exceedsThreshold(voicing, OPEN_THRESHOLD)) this.sustainRemainingMs = MAX_SUSTAIN_MS;
      if (this.sustainRemainingMs > 0 && exceedsThreshold(voicing, SUSTAIN_THRESHOLD)) {
        this.hangoverRemainingMs = HANGOVER_MS;
      }
    }
    return this.hangoverRemainingMs > 0;
  }

  /** Ends the current speech and keeps the noise estimate. */
  resetSpeech(): void {
    this.sustainRemainingMs = 0;
    this.hangoverRemainingMs = 0;
  }
}

function exceedsThreshold(voicing: Voicing, threshold: Voicing): boolean {
  return voicing.periodicity > threshold.periodicity && voicing.snrDb > threshold.snrDb;
}
