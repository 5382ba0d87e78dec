import { View } from 'react-native';
import { pillStyles } from './Pill';
import PillButton from './PillButton';

/** One of a few options, or none: tapping the chosen one lets it go. */
export default function PillChoices({ label, options, value, onChange }) {
  return (
    <View role="group" aria-label={label} style={pillStyles.row}>
      {options.map((option) => (
        <PillButton
          key={option.value}
          title={option.label}
          selected={option.value === value}
          onPress={() => onChange(option.value === value ? null : option.value)}
        />
      ))}
    </View>
  );
}
