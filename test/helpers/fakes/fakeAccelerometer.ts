import type { AccelerationSample } from '../../../src/services/types';
import { createEmitter } from './createEmitter';

const SHAKE_SAMPLE_COUNT = 20;
const SAMPLE_INTERVAL_MS = 50;

export function createFakeAccelerometer() {
  const emitter = createEmitter<AccelerationSample>();
  let timestampMs = 0;
  return {
    ...emitter,
    /** Emits one second of a 3 g, 5 Hz sideways oscillation, well after any earlier shake. */
    shake(): void {
      timestampMs += 10_000;
      for (let index = 0; index < SHAKE_SAMPLE_COUNT; index += 1) {
        timestampMs += SAMPLE_INTERVAL_MS;
        emitter.emit({ x: index % 4 < 2 ? 3 : -3, y: -1, z: 0, timestampMs });
      }
    },
  };
}
