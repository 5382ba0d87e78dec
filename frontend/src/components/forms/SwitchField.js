import useField from '../../hooks/useField';
import SwitchRow from '../ui/SwitchRow';
import Field from './Field';

export default function SwitchField({ form, name, label, hint, ...props }) {
  const { value, onChange, error } = useField(form, name);
  return (
    <Field error={error}>
      <SwitchRow title={label} detail={hint} value={value} onChange={onChange} {...props} />
    </Field>
  );
}
