import { FlatList, InteractionManager, ScrollView, View } from 'react-native';

// With no deadline a list draws further rows only when the browser is idle, which a busy one never is.
InteractionManager.setDeadline(50);

function Cell({ onLayout, onFocusCapture, style, children }) {
  const measureIfShown = (event) => event.nativeEvent.layout.width > 0 && onLayout?.(event);
  return (
    <View style={style} onLayout={measureIfShown} onFocusCapture={onFocusCapture}>
      {children}
    </View>
  );
}

function renderScroller({ onScroll, ...props }) {
  const followIfShown = (event) => event.nativeEvent.layoutMeasurement.width > 0 && onScroll(event);
  return <ScrollView {...props} onScroll={followIfShown} />;
}

/**
 * A browser measures a covered screen's rows as empty, and its list as scrolled to the top. A
 * FlatList that believed either would come back blank.
 */
export default function LongList(props) {
  return (
    <FlatList CellRendererComponent={Cell} renderScrollComponent={renderScroller} {...props} />
  );
}
