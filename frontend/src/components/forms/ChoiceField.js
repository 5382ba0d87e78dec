import { View } from 'react-native';
import useField from '../../hooks/useField';
import { pillStyles } from '../ui/Pill';
import PillButton from '../ui/PillButton';
import Field from './Field';

/** A short list as pills. Several can be chosen when the field's value is an array. */
export default function ChoiceField({ form, name, label, hint, options, children }) {
  const { value, onChange, error } = useField(form, name);
  const several = Array.isArray(value);
  const isChosen = (option) => (several ? value.includes(option.value) : value === option.value);
  const toggled = (option) =>
    isChosen(option) ? value.filter((one) => one !== option.value) : [...value, option.value];

  return (
    <Field label={label} hint={hint} error={error}>
      <View role={several ? 'group' : 'radiogroup'} aria-label={label} style={pillStyles.row}>
        {options.map((option) => (
          <PillButton
            key={option.value}
            role={several ? 'checkbox' : 'radio'}
            title={option.label}
            selected={isChosen(option)}
            onPress={() => onChange(several ? toggled(option) : option.value)}
          />
        ))}
        {children}
      </View>
    </Field>
  );
}
