import { QualityEstimator } from './QualityEstimator';

const SAMPLE_SPACING_MS = 1500;

function createLink() {
  const estimator = new QualityEstimator();
  let nowMs = 0;
  return {
    estimator,
    /** Feeds one sample of each duration, and returns the quality after each. */
    recordSamples(durationsMs: number[]) {
      return durationsMs.map((durationMs) => {
        estimator.recordRoundTrip({ sentAtMs: nowMs, durationMs });
        nowMs += SAMPLE_SPACING_MS;
        return estimator.quality;
      });
    },
    /** Feeds fast samples until the quality changes, and returns how long that took. */
    measureUpgradeDelayMs() {
      const [startedAtMs, startQuality] = [nowMs, estimator.quality];
      while (estimator.quality === startQuality) this.recordSamples([100]);
      return nowMs - startedAtMs - SAMPLE_SPACING_MS;
    },
  };
}

test('one slow sample changes nothing', () => {
  expect(createLink().recordSamples([100, 1200, 100, 1200, 100])).toEqual(Array(5).fill('good'));
});

test('a first slow sample asks for a confirmation', () => {
  expect(new QualityEstimator().recordRoundTrip({ sentAtMs: 0, durationMs: 500 })).toBe(true);
});

test.each([
  [500, 'fair'],
  [900, 'poor'],
])('two samples of %i ms lower the quality to %s', (durationMs, expected) => {
  expect(createLink().recordSamples([durationMs, durationMs])).toEqual(['good', expected]);
});

test('slow samples that were in flight together do not confirm each other', () => {
  const estimator = new QualityEstimator();

  estimator.recordRoundTrip({ sentAtMs: 0, durationMs: 2000 });
  estimator.recordRoundTrip({ sentAtMs: 1000, durationMs: 1000 });

  expect(estimator.quality).toBe('good');
});

test('the quality rises one step for every 15 s of fast samples', () => {
  const link = createLink();
  link.recordSamples([900, 900]);

  expect([link.measureUpgradeDelayMs(), link.estimator.quality]).toEqual([15_000, 'fair']);
  expect([link.measureUpgradeDelayMs(), link.estimator.quality]).toEqual([15_000, 'good']);
});

test('a link on a boundary does not flap', () => {
  const qualities = createLink().recordSamples([450, 450, ...Array(100).fill([350, 350, 450]).flat()]);

  expect(new Set(qualities.slice(1))).toEqual(new Set(['fair']));
});

test('each failed upgrade doubles the wait for the next, up to 2 minutes', () => {
  const link = createLink();

  const delaysMs = Array.from({ length: 5 }, () => {
    link.recordSamples([500, 500]);
    return link.measureUpgradeDelayMs();
  });

  expect(delaysMs).toEqual([15_000, 30_000, 60_000, 120_000, 120_000]);
});
