import useField from '../../hooks/useField';
import DateInput from '../ui/DateInput';
import Field from './Field';

/**
 * Holds `YYYY-MM-DD`, or `withTime` a UTC instant that is entered in local time; null when empty.
 * `min` and `max`, in the same form, limit the picker. An `optional` one can be emptied again.
 */
export default function DateField({ form, name, label, hint, ...props }) {
  const { value, onChange, error } = useField(form, name);
  return (
    <Field label={label} hint={hint} error={error}>
      <DateInput label={label} value={value} onChange={onChange} invalid={error} {...props} />
    </Field>
  );
}
