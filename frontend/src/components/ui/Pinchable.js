import { Animated, StyleSheet, useAnimatedValue, View } from 'react-native';
import {
  GestureDetector,
  GestureHandlerRootView,
  usePinchGesture,
} from 'react-native-gesture-handler';

/** Only stretches the picture under the fingers. Laying the pages out again waits until they lift. */
export default function Pinchable({ onPinched, children }) {
  const stretch = useAnimatedValue(1);
  const pinch = usePinchGesture({
    disableReanimated: true,
    onUpdate: ({ scale }) => stretch.setValue(scale),
    onDeactivate({ scale }) {
      stretch.setValue(1);
      onPinched(scale);
    },
  });
  return (
    <GestureHandlerRootView>
      <GestureDetector gesture={pinch}>
        <View collapsable={false} style={styles.fill}>
          <Animated.View style={[styles.fill, { transform: [{ scale: stretch }] }]}>
            {children}
          </Animated.View>
        </View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
