import { meanBy } from 'es-toolkit';
import type { AccelerationSample } from '../services/types';

const WINDOW_MS = 1000;
const MAX_SAMPLE_INTERVAL_MS = 200;
/** In g, gravity included. At rest the root mean square is 1, and about 1.2 on a brisk walk. */
const MIN_RMS_MAGNITUDE = 1.6;
/** Limits the weight of one hard knock, such as the phone landing on a table. */
const MAX_SAMPLE_MAGNITUDE = 2.5;
const COOLDOWN_MS = 2000;

function getSquaredMagnitude({ x, y, z }: AccelerationSample): number {
  return Math.min(Math.hypot(x, y, z), MAX_SAMPLE_MAGNITUDE) ** 2;
}

/**
 * Returns a function that takes each sample and reports whether it completes a shake. It measures
 * sustained energy instead of changes of direction, which alias at the 5 Hz of some Android phones.
 */
export function createShakeDetector(): (sample: AccelerationSample) => boolean {
  let recentSamples: AccelerationSample[] = [];
  let readyAtMs: number | undefined;

  return (sample) => {
    const { timestampMs } = sample;
    recentSamples = [...recentSamples, sample].filter(
      (recentSample) => timestampMs - recentSample.timestampMs < WINDOW_MS,
    );
    // Until the first window is full, a single footstep would dominate the mean.
    readyAtMs ??= timestampMs + WINDOW_MS - MAX_SAMPLE_INTERVAL_MS;
    if (timestampMs < readyAtMs) return false;

    const isShake = Math.sqrt(meanBy(recentSamples, getSquaredMagnitude)) >= MIN_RMS_MAGNITUDE;
    if (isShake) readyAtMs = timestampMs + COOLDOWN_MS;
    return isShake;
  };
}
