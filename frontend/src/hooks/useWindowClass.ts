import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 360;
const MIN_REGULAR_HEIGHT = 700;

/** True when a small screen or a large text size leaves little room in a row. */
export function useIsNarrow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
}

/** True when a small screen or a large text size leaves little room for fixed bars. */
export function useIsShort(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < MIN_REGULAR_HEIGHT;
}
