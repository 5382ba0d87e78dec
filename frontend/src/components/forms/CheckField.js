import { StyleSheet } from 'react-native';
import useField from '../../hooks/useField';
import { space, TOUCH_SIZE } from '../../styles/tokens';
import Icon from '../ui/Icon';
import Text from '../ui/Text';
import Touchable from '../ui/Touchable';
import Field from './Field';

export default function CheckField({ form, name, label, hint }) {
  const { value, onChange, error } = useField(form, name);
  return (
    <Field hint={hint} error={error}>
      <Touchable
        role="checkbox"
        label={label}
        aria-checked={Boolean(value)}
        onPress={() => onChange(!value)}
        style={styles.row}
      >
        {value ? (
          <Icon name="checkbox" size={26} tone="primary" />
        ) : (
          <Icon name="square-outline" size={26} tone={error ? 'danger' : 'secondary'} />
        )}
        <Text>{label}</Text>
      </Touchable>
    </Field>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: space.s },
});
