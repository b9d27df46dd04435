import type { ViewStyle } from 'react-native';
import { gap, measure } from '@/constants/design';

/** Keeps content inside the screen's margins, and to a width that can be read at a desk. */
export const readable: ViewStyle = {
  alignSelf: 'center',
  width: '100%',
  maxWidth: measure.column,
  paddingHorizontal: gap.margin,
};
