import { useWindowDimensions } from 'react-native';

/** The style of a part of a wrapping row that needs `width` for its words, and more when text is large. */
export default function useRoomForText(width) {
  return { flexGrow: 1, flexShrink: 1, flexBasis: width * useWindowDimensions().fontScale };
}
