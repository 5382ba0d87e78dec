import { InteractionManager, View } from 'react-native';

// With no deadline a list draws further rows only when the browser is idle, which a busy one never is.
InteractionManager.setDeadline(50);

/** A browser measures the rows of a covered screen as empty. A list that believed it would come back blank. */
export default function ListCell({ onLayout, onFocusCapture, style, children }) {
  const measureIfShown = (event) => event.nativeEvent.layout.width > 0 && onLayout?.(event);
  return (
    <View style={style} onLayout={measureIfShown} onFocusCapture={onFocusCapture}>
      {children}
    </View>
  );
}
