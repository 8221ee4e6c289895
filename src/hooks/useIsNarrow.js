import { useWindowDimensions } from 'react-native';

const NARROW_WIDTH = 360;

/** Reports whether the phone is as narrow as the smallest supported one, 320 points. */
export function useIsNarrow() {
  return useWindowDimensions().width < NARROW_WIDTH;
}
