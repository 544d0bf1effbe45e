import { useWindowDimensions } from 'react-native';

/** How much the system's text size setting enlarges the app's text, which is by double at most. */
export function useTextScale(): number {
  return Math.min(useWindowDimensions().fontScale, 2);
}
