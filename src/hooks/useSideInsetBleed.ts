import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** Returns the style that extends a background from a `Screen`'s content to the display's edges. */
export function useSideInsetBleed() {
  const { left, right } = useSafeAreaInsets();
  return { marginLeft: -left, marginRight: -right, paddingLeft: left, paddingRight: right };
}
