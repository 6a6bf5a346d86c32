import { range } from 'es-toolkit';
import { createShakeDetector } from './shakeDetector';

const oscillate = (seconds, hertz) => Math.sin(2 * Math.PI * hertz * seconds);

// Each motion maps seconds to an acceleration in g, with gravity along -y.
const shakeSideways = (seconds) => ({ x: 2.6 * oscillate(seconds, 4), y: -1, z: 0.2 });
const shakeUpAndDown = (seconds) => ({ x: 0.2, y: -1 + 3 * oscillate(seconds, 3.3), z: 0.3 });
const walkBriskly = (seconds) => ({
  x: 0.25 * oscillate(seconds, 1),
  y: -1 - 0.5 * oscillate(seconds, 2) - 0.15 * oscillate(seconds, 4),
  z: 0.3 * oscillate(seconds, 2),
});
const walkDownStairs = (seconds) => ({ x: 0.1, y: seconds % 0.55 < 0.1 ? -2.2 : -0.8, z: 0.2 });
const putDown = (seconds) => ({ x: 0, y: 0, z: seconds >= 1 && seconds < 1.2 ? -3.5 : -1 });

/** The sampling clock is not aligned with the motion, so each sequence runs at several offsets. */
const OFFSETS_MS = range(0, 200, 20);

function countShakes(motion, { sampleRate, durationMs }) {
  return OFFSETS_MS.map((offsetMs) => {
    const detectShake = createShakeDetector();
    return range(offsetMs, durationMs, 1000 / sampleRate).filter((timestampMs) =>
      detectShake({ ...motion(timestampMs / 1000), timestampMs }),
    ).length;
  });
}

describe.each([5, 20])('at %i Hz', (sampleRate) => {
  test.each([
    ['sideways', shakeSideways],
    ['up and down', shakeUpAndDown],
  ])('shaking %s for 1.8 seconds is one shake', (_, motion) => {
    const shakeCounts = countShakes(motion, { sampleRate, durationMs: 1800 });

    expect(new Set(shakeCounts)).toEqual(new Set([1]));
  });

  test.each([
    ['walking briskly', walkBriskly],
    ['walking down stairs', walkDownStairs],
    ['putting the phone down', putDown],
  ])('%s is no shake', (_, motion) => {
    const shakeCounts = countShakes(motion, { sampleRate, durationMs: 30_000 });

    expect(new Set(shakeCounts)).toEqual(new Set([0]));
  });

  test('a second shake after a pause is detected', () => {
    const shakeTwice = (seconds) =>
      seconds % 4 < 1.5 ? shakeSideways(seconds) : { x: 0, y: -1, z: 0 };

    const shakeCounts = countShakes(shakeTwice, { sampleRate, durationMs: 7000 });

    expect(new Set(shakeCounts)).toEqual(new Set([2]));
  });
});
