import type { StyleProp, ViewStyle } from 'react-native';
import type { Instant } from '@/domain';

/** A box that changes either the date or the time of day, in the device's zone, and keeps the other. */
export interface TimePartProps {
  part: 'date' | 'time';
  value: Instant;
  onChange: (time: Date) => void;
  style: StyleProp<ViewStyle>;
}
