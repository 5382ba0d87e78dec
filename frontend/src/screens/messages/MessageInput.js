import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import Column from '../../components/ui/Column';
import Input from '../../components/ui/Input';
import { TOUCH_SIZE } from '../../styles/tokens';

// Safari has ended a composition by the time that it reports the Enter which did so, under this code.
const TAKEN_BY_INPUT_METHOD = 229;

// A keyboard on a screen has no Shift+Enter, so there Enter starts a new line.
const hasRealKeyboard = () =>
  Platform.OS === 'web' && !globalThis.matchMedia('(pointer: coarse)').matches;

/** Grows with its text. */
export default function MessageInput({ onSend, ...props }) {
  const { t } = useTranslation();

  function sendOnEnter(event) {
    const { key, shiftKey, isComposing, keyCode } = event.nativeEvent;
    if (key !== 'Enter' || shiftKey || !hasRealKeyboard()) return;
    if (isComposing || keyCode === TAKEN_BY_INPUT_METHOD) return;
    event.preventDefault();
    onSend();
  }

  return (
    <Column grow>
      <Input
        multiline
        autoFocus={hasRealKeyboard()}
        label={t('chat.write')}
        placeholder={t('chat.write')}
        onKeyPress={sendOnEnter}
        style={styles.text}
        {...props}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  text: {
    minHeight: TOUCH_SIZE,
    maxHeight: 140,
    ...Platform.select({ web: { fieldSizing: 'content' } }),
  },
});
