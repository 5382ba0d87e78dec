import { Platform, StyleSheet } from 'react-native';
import useField from '../../hooks/useField';
import { TOUCH_SIZE, typography } from '../../styles/tokens';
import Input from '../ui/Input';
import Field from './Field';

const WRAPPING = { multiline: true, submitBehavior: 'blurAndSubmit', enterKeyHint: 'done' };

// In a browser, Enter would otherwise leave the keyboard in no field at all.
const ENTER_KEEPS_FOCUS = Platform.select({ web: { blurOnSubmit: false } });

/** One that `wraps` holds a single line, such as a title, and grows to show all of it. */
export default function TextField({ form, name, label, hint, wraps, onChangeText, ...props }) {
  const { value, onChange, onBlur, ref, error } = useField(form, name);
  const change = onChangeText ?? onChange;
  return (
    <Field label={label} hint={hint} error={error}>
      <Input
        ref={ref}
        label={label}
        invalid={error}
        value={String(value ?? '')}
        onChangeText={(text) => change(wraps ? text.replaceAll('\n', ' ') : text)}
        onBlur={onBlur}
        {...ENTER_KEEPS_FOCUS}
        style={[(wraps || props.multiline) && styles.growing, wraps && styles.oneLine]}
        {...(wraps && WRAPPING)}
        {...props}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  growing: {
    maxHeight: 288,
    lineHeight: typography.reading.lineHeight,
    ...Platform.select({ web: { fieldSizing: 'content' } }),
  },
  oneLine: { minHeight: TOUCH_SIZE, paddingVertical: 10 },
});
