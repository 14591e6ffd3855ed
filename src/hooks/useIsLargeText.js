import { useWindowDimensions } from 'react-native';

/** The width in points, at the default text size, that a long drug name needs beside an icon. */
const MIN_SCALED_WIDTH = 280;

/** Whether the text is so large for the screen that layouts should stack and drop decoration. */
export function useIsLargeText() {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_SCALED_WIDTH;
}
