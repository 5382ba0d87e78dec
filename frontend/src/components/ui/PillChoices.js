import { View } from 'react-native';
import Pill, { pillStyles } from './Pill';
import Touchable from './Touchable';

/** One of a few options, or none: tapping the chosen one lets it go. */
export default function PillChoices({ label, options, value, onChange }) {
  return (
    <View role="group" aria-label={label} style={pillStyles.row}>
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="checkbox"
            aria-checked={chosen}
            onPress={() => onChange(chosen ? null : option.value)}
            style={pillStyles.item}
          >
            <Pill label={option.label} selected={chosen} />
          </Touchable>
        );
      })}
    </View>
  );
}
