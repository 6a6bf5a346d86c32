import { addOrientationChangeListener, Orientation } from 'expo-screen-orientation';
import { createOrientationMonitor } from './orientationMonitor';

jest.mock('react-native', () => ({ Dimensions: { get: () => ({ width: 390, height: 844 }) } }));
jest.mock('expo-screen-orientation', () => ({
  addOrientationChangeListener: jest.fn(),
  Orientation: {
    UNKNOWN: 0,
    PORTRAIT_UP: 1,
    PORTRAIT_DOWN: 2,
    LANDSCAPE_LEFT: 3,
    LANDSCAPE_RIGHT: 4,
  },
}));

function emitOrientation(orientation) {
  const [nativeListener] = addOrientationChangeListener.mock.lastCall;
  nativeListener({ orientationInfo: { orientation } });
}

test('a half turn and an unknown orientation are not reported', () => {
  const listener = jest.fn();
  createOrientationMonitor().subscribe(listener);

  emitOrientation(Orientation.LANDSCAPE_LEFT);
  emitOrientation(Orientation.UNKNOWN);
  emitOrientation(Orientation.LANDSCAPE_RIGHT);

  expect(listener.mock.calls).toEqual([['landscape']]);
});

test('a listener added before Dimensions has updated hears the turn back', () => {
  const monitor = createOrientationMonitor();
  const listener = jest.fn();
  emitOrientation(Orientation.LANDSCAPE_LEFT);
  monitor.subscribe(listener);

  emitOrientation(Orientation.PORTRAIT_UP);

  expect(listener.mock.calls).toEqual([['portrait']]);
});
