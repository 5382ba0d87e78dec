import { Platform, StyleSheet } from 'react-native';
import useField from '../../hooks/useField';
import { typography } from '../../styles/tokens';
import Input from '../ui/Input';
import Field from './Field';

export default function TextField({ form, name, label, hint, ...props }) {
  const { value, onChange, onBlur, ref, error } = useField(form, name);
  return (
    <Field label={label} hint={hint} error={error}>
      <Input
        ref={ref}
        label={label}
        invalid={error}
        value={String(value ?? '')}
        onChangeText={onChange}
        onBlur={onBlur}
        style={props.multiline && styles.growing}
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
});
