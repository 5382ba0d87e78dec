import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Pill, { pillStyles } from '../ui/Pill';
import Select from '../ui/Select';
import Touchable from '../ui/Touchable';

function Filter({ label, options, standard, value, onChange }) {
  const { t } = useTranslation();
  if (!options) {
    return (
      <Touchable role="checkbox" aria-checked={Boolean(value)} onPress={() => onChange(!value)}>
        <Pill label={label} selected={value} />
      </Touchable>
    );
  }
  const chosen = options.find((option) => option.value === (value ?? standard));
  return (
    <Select
      label={label}
      value={chosen?.value}
      options={options}
      blank={!standard && t('common.anyOf', { name: label })}
      onChange={(next) => onChange(next !== standard && next)}
    >
      <Pill label={chosen?.label ?? label} icon="chevron-down" selected={Boolean(value)} />
    </Select>
  );
}

/**
 * A row of pills over a list's query. A filter is `{ name, label, options?, standard? }`: with no
 * options it is on or off, and `standard` is what the server does when it is not set.
 */
export default function Filters({ filters, value, onChange }) {
  return (
    <View style={pillStyles.row}>
      {filters.map(({ name, ...filter }) => (
        <Filter
          key={name}
          {...filter}
          value={value[name]}
          onChange={(next) => onChange({ ...value, [name]: next || undefined })}
        />
      ))}
    </View>
  );
}
