import { useHeaderHeight } from '@react-navigation/elements';
import { Suspense } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDispatch } from 'react-redux';
import { api } from '../api';
import Spinner from '../components/ui/Spinner';
import CrashBoundary from './CrashBoundary';
import useKeyboardPlace from './useKeyboardPlace';

/** Keeps every screen clear of the keyboard and the phone's edges, and contains its faults. */
export default function ScreenFrame({ clearOfHomeBar, children }) {
  const dispatch = useDispatch();
  const insets = useSafeAreaInsets();
  const headerHeight = useHeaderHeight();
  useKeyboardPlace();
  const edges = {
    marginTop: headerHeight === 0 ? insets.top : 0,
    marginBottom: clearOfHomeBar ? insets.bottom : 0,
    marginLeft: insets.left,
    marginRight: insets.right,
  };
  // A cached answer that broke the screen would break it again before a new one could arrive.
  const forgetAnswers = () => dispatch(api.util.resetApiState());

  // The view measures itself from below the header, and an open keyboard covers the home bar.
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={headerHeight - edges.marginBottom}
      style={styles.fill}
    >
      <View style={[styles.fill, edges]}>
        <CrashBoundary onRetry={forgetAnswers}>
          <Suspense fallback={<Spinner />}>{children}</Suspense>
        </CrashBoundary>
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
