import { useWindowDimensions } from 'react-native';
import { measure } from '@/constants/design';

export function useIsDesk(): boolean {
  return useWindowDimensions().width >= measure.deskFrom;
}
