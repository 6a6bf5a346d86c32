import * as ScreenOrientation from 'expo-screen-orientation';
import { Dimensions } from 'react-native';
import type { Orientation, OrientationMonitor } from './types';

const ORIENTATIONS: Partial<Record<ScreenOrientation.Orientation, Orientation>> = {
  [ScreenOrientation.Orientation.PORTRAIT_UP]: 'portrait',
  [ScreenOrientation.Orientation.PORTRAIT_DOWN]: 'portrait',
  [ScreenOrientation.Orientation.LANDSCAPE_LEFT]: 'landscape',
  [ScreenOrientation.Orientation.LANDSCAPE_RIGHT]: 'landscape',
};

export const orientationMonitor: OrientationMonitor = {
  subscribe(listener) {
    const { width, height } = Dimensions.get('screen');
    let previous: Orientation = width > height ? 'landscape' : 'portrait';
    const subscription = ScreenOrientation.addOrientationChangeListener(({ orientationInfo }) => {
      const orientation = ORIENTATIONS[orientationInfo.orientation];
      // A half turn also emits an event, as does any change of the window size on Android.
      if (orientation === undefined || orientation === previous) return;
      previous = orientation;
      listener(orientation);
    });
    return () => ScreenOrientation.removeOrientationChangeListener(subscription);
  },
};
