import { useWindowDimensions } from 'react-native';

/** Below this scaled width, a title and a control no longer fit side by side. */
const MIN_SIDE_BY_SIDE_WIDTH = 280;

/** Below this scaled width, a row has no room for three columns. */
const MIN_THREE_COLUMN_WIDTH = 350;

/** Returns the screen's width in units of the text size: 390 at 200 % text is 195. */
function useScaledWidth(): number {
  const { width, fontScale } = useWindowDimensions();
  return width / Math.max(fontScale, 1);
}

export function useIsNarrow(): boolean {
  return useScaledWidth() < MIN_THREE_COLUMN_WIDTH;
}

export function useIsLargeText(): boolean {
  return useScaledWidth() < MIN_SIDE_BY_SIDE_WIDTH;
}
