import { View } from 'react-native';

/** A browser measures the rows of a covered screen as empty. A list that believed it would come back blank. */
export default function ListCell({ onLayout, onFocusCapture, style, children }) {
  const measureIfShown = (event) => event.nativeEvent.layout.width > 0 && onLayout?.(event);
  return (
    <View style={style} onLayout={measureIfShown} onFocusCapture={onFocusCapture}>
      {children}
    </View>
  );
}
