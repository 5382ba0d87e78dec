import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, useEffectEvent, useState } from 'react';
import { DeviceEventEmitter, Modal, Platform, StyleSheet, TextInput, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

/** Tells a WebView, whose keyboard React Native cannot close, to close it. */
export const OVERLAY_OPENED = 'overlayOpened';

/**
 * On iOS a Modal is a view controller, and is silently refused while another is showing or leaving.
 * These are plain views, so they can stack and follow one another. They also stay above the
 * system's own sheets: close one before opening a file picker or the share sheet.
 */
function WindowOverlay({ onClose, children }) {
  // A keyboard that is already up would cover the panel. One that the panel raises must stay.
  const [typingIn] = useState(TextInput.State.currentlyFocusedInput);
  useEffect(() => {
    typingIn?.blur();
    DeviceEventEmitter.emit(OVERLAY_OPENED);
  }, [typingIn]);
  return (
    <FullWindowOverlay>
      <View
        aria-modal
        onAccessibilityEscape={onClose}
        onStartShouldSetResponder={() => true}
        style={StyleSheet.absoluteFill}
      >
        {children}
      </View>
    </FullWindowOverlay>
  );
}

const { CloseWatcher } = globalThis;

function ModalOverlay({ label, onClose, children }) {
  // In a browser, a Modal forgets what opened it when one of its fields takes the focus at once.
  const [opener] = useState(globalThis.document?.activeElement);
  useEffect(() => () => opener?.focus({ preventScroll: true }), [opener]);

  // This is how a browser passes on Android's Back, which would otherwise leave the screen. It
  // brings Escape too, which Modal is left to hear only where there is no such thing.
  const close = useEffectEvent(onClose);
  useEffect(() => {
    const watcher = CloseWatcher && new CloseWatcher();
    watcher?.addEventListener('close', () => close());
    return () => watcher?.destroy();
  }, []);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={CloseWatcher ? undefined : onClose}
    >
      {children}
    </Modal>
  );
}

const Layer = Platform.OS === 'ios' ? WindowOverlay : ModalOverlay;

/** A screen stays mounted behind the next one, so what it opened is closed when it is left. */
export default function Overlay(props) {
  const navigation = useContext(NavigationContext);
  const close = useEffectEvent(props.onClose);
  useEffect(() => navigation?.addListener('blur', () => close()), [navigation]);
  return <Layer {...props} />;
}
