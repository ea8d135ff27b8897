import { useWindowDimensions } from 'react-native';

/** In a shorter window, the floating tab bar would cover a full-size empty or error state. */
const MIN_FULL_SIZE_HEIGHT = 640;

export function useIsWindowShort(): boolean {
  return useWindowDimensions().height < MIN_FULL_SIZE_HEIGHT;
}
