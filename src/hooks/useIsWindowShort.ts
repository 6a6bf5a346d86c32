import { useWindowDimensions } from 'react-native';

const MAX_SHORT_HEIGHT = 480;

/** Returns true when the keyboard leaves room for only one input, as on a phone in landscape. */
export function useIsWindowShort(): boolean {
  return useWindowDimensions().height <= MAX_SHORT_HEIGHT;
}
