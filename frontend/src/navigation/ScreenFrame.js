import { Suspense } from 'react';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import Spinner from '../components/ui/Spinner';

/** Keeps every screen clear of the keyboard and the phone's edges, and waits for its code. */
export default function ScreenFrame({ clearOfHomeBar, children }) {
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.fill}>
      <SafeAreaView
        edges={clearOfHomeBar ? ['left', 'right', 'bottom'] : ['left', 'right']}
        style={styles.fill}
      >
        <Suspense fallback={<Spinner />}>{children}</Suspense>
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
