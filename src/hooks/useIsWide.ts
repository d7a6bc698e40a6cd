import { useWindowDimensions } from 'react-native';
import { WIDE_WINDOW } from '@/styles/metrics';

export function useIsWide(): boolean {
  return useWindowDimensions().width >= WIDE_WINDOW;
}
