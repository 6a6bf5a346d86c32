import type { AccelerationSample } from '../services/types';

/** In g, gravity included. A brisk walk with the phone in hand peaks near 1.6 g. */
const MIN_PEAK_MAGNITUDE = 1.7;
const WINDOW_MS = 1000;
const MIN_PEAK_COUNT = 3;
/** Footsteps and knocks are short peaks between long calm stretches; shaking is sustained. */
const MIN_PEAK_FRACTION = 1 / 3;
const MIN_DURATION_MS = 300;
const COOLDOWN_MS = 1500;

/**
 * Returns a function that takes each sample and reports whether it completes a shake. It counts
 * magnitudes instead of changes of direction, which alias at the 5 Hz that Android may deliver.
 */
export function createShakeDetector(): (sample: AccelerationSample) => boolean {
  let recentSamples: AccelerationSample[] = [];
  let cooldownEndMs = -Infinity;

  return (sample) => {
    const { timestampMs } = sample;
    if (timestampMs < cooldownEndMs) return false;

    recentSamples = [...recentSamples, sample].filter(
      (recentSample) => timestampMs - recentSample.timestampMs < WINDOW_MS,
    );
    const peakTimes = recentSamples
      .filter(({ x, y, z }) => Math.hypot(x, y, z) > MIN_PEAK_MAGNITUDE)
      .map((peak) => peak.timestampMs);
    const isShake =
      peakTimes.length >= Math.max(MIN_PEAK_COUNT, recentSamples.length * MIN_PEAK_FRACTION) &&
      Math.max(...peakTimes) - Math.min(...peakTimes) >= MIN_DURATION_MS;
    if (isShake) cooldownEndMs = timestampMs + COOLDOWN_MS;
    return isShake;
  };
}
