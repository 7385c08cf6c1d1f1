import { useWindowDimensions } from 'react-native';

import { LARGE_FONT_SCALE } from '../../config/theme';

/** Whether the phone's text size is too large for texts to share a row. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale >= LARGE_FONT_SCALE;
}
