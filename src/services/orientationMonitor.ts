import * as ScreenOrientation from 'expo-screen-orientation';
import { Dimensions } from 'react-native';
import { createStore } from 'zustand/vanilla';
import type { Orientation, OrientationMonitor } from './types';

const ORIENTATIONS: Partial<Record<ScreenOrientation.Orientation, Orientation>> = {
  [ScreenOrientation.Orientation.PORTRAIT_UP]: 'portrait',
  [ScreenOrientation.Orientation.PORTRAIT_DOWN]: 'portrait',
  [ScreenOrientation.Orientation.LANDSCAPE_LEFT]: 'landscape',
  [ScreenOrientation.Orientation.LANDSCAPE_RIGHT]: 'landscape',
};

/**
 * All listeners share one current orientation. A screen can subscribe during a rotation, when
 * `Dimensions` still holds the previous size.
 */
export function createOrientationMonitor(): OrientationMonitor {
  const { width, height } = Dimensions.get('screen');
  const store = createStore<Orientation>(() => (width > height ? 'landscape' : 'portrait'));
  // The store drops repeats: a half turn also emits an event, as does any resize on Android.
  ScreenOrientation.addOrientationChangeListener(({ orientationInfo }) =>
    store.setState(ORIENTATIONS[orientationInfo.orientation] ?? store.getState()),
  );
  return { subscribe: (listener) => store.subscribe((orientation) => listener(orientation)) };
}
