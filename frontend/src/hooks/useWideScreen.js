import { useWindowDimensions } from 'react-native';
import { WIDE_SCREEN } from '../styles/tokens';

export default function useWideScreen() {
  return useWindowDimensions().width >= WIDE_SCREEN;
}
