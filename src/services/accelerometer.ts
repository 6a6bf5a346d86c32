import { Accelerometer as NativeAccelerometer } from 'expo-sensors';
import type { Accelerometer } from './types';

const SAMPLE_INTERVAL_MS = 50;

export const accelerometer: Accelerometer = {
  subscribe(listener) {
    NativeAccelerometer.setUpdateInterval(SAMPLE_INTERVAL_MS);
    const subscription = NativeAccelerometer.addListener(({ x, y, z, timestamp }) =>
      listener({ x, y, z, timestampMs: timestamp * 1000 }),
    );
    return () => subscription.remove();
  },
};
