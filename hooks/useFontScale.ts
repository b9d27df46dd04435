import { createContext, use } from 'react';
import { useWindowDimensions } from 'react-native';
import { maxFontScale } from '@/constants/design';

const LARGE_TEXT_THRESHOLD = 1.2;

export const MaxFontScaleContext = createContext<number>(maxFontScale.content);

/** The system font scale, limited by the nearest MaxFontScaleContext. */
export function useFontScale(): number {
  return Math.min(useWindowDimensions().fontScale, use(MaxFontScaleContext));
}

/** Whether text is too large for layouts with several narrow columns. */
export function useIsLargeText(): boolean {
  return useFontScale() > LARGE_TEXT_THRESHOLD;
}
