import { useWindowDimensions } from 'react-native';

const LEAST_UPRIGHT_HEIGHT = 500;

/** Whether this is a phone held sideways, where height is scarce. */
export function useIsSideways(): boolean {
  const { width, height } = useWindowDimensions();
  return width > height && height < LEAST_UPRIGHT_HEIGHT;
}
