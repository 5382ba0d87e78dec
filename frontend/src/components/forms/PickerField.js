import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import useField from '../../hooks/useField';
import { space } from '../../styles/tokens';
import Icon from '../ui/Icon';
import { useInputStyles } from '../ui/Input';
import Select from '../ui/Select';
import Text from '../ui/Text';
import Field from './Field';

/** One choice from a long list. `blank` labels the choice of nothing, where that is allowed. */
export default function PickerField({ form, name, label, hint, options, blank }) {
  const { t } = useTranslation();
  const input = useInputStyles();
  const { value, onChange, error } = useField(form, name);
  const chosen = options.find((option) => option.value === value);
  const nothing = blank ?? (chosen ? undefined : t('common.choose'));
  return (
    <Field label={label} hint={hint} error={error}>
      <Select label={label} value={value} options={options} blank={nothing} onChange={onChange}>
        <View style={[input.box, styles.face, error && input.invalid]}>
          <Text variant="reading" tone={chosen ? 'text' : 'secondary'}>
            {chosen?.label ?? nothing}
          </Text>
          <Icon name="chevron-down" size={18} />
        </View>
      </Select>
    </Field>
  );
}

const styles = StyleSheet.create({
  face: { justifyContent: 'space-between', paddingHorizontal: space.m },
});
