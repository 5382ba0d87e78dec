import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Column from '../ui/Column';
import Icon from '../ui/Icon';
import { iconButtonStyles } from '../ui/IconButton';
import Pill, { pillStyles } from '../ui/Pill';
import PillButton from '../ui/PillButton';
import Row from '../ui/Row';
import Select from '../ui/Select';
import Touchable from '../ui/Touchable';
import MoreFilters from './MoreFilters';
import SearchFilter from './SearchFilter';

const optionOf = (options, value) => options?.find((option) => option.value === value);

function Filter({ label, icon, options, standard, value, onChange }) {
  const { t } = useTranslation();
  if (!options) {
    return <PillButton title={label} selected={value} onPress={() => onChange(!value)} />;
  }
  const chosen = optionOf(options, value ?? standard);
  return (
    <Select
      label={label}
      value={chosen?.value}
      options={options}
      blank={!standard && t('common.anyOf', { name: label })}
      onChange={(next) => onChange(next !== standard && next)}
    >
      {icon ? (
        <View style={iconButtonStyles.button}>
          <Icon name={icon} size={24} tone={value ? 'primary' : 'text'} />
        </View>
      ) : (
        <Pill label={chosen?.label ?? label} icon="chevron-down" selected={Boolean(value)} />
      )}
    </Select>
  );
}

function SetFilter({ options, describe = String, value, onChange }) {
  const { t } = useTranslation();
  const name = optionOf(options, value)?.label ?? describe(value);
  return (
    <Touchable
      label={t('common.removeItem', { name })}
      onPress={() => onChange()}
      style={pillStyles.item}
    >
      <Pill label={name} icon="close" selected />
    </Touchable>
  );
}

/**
 * Pills over a list's query, under a search box if it has a `searchLabel`. A filter is
 * `{ name, label, options?, standard? }`: with no options it is on or off, and `standard` is what
 * the server does when it is not set.
 * About three pills fit a phone, so the rest make way, and show as pills only while they are set:
 * one with an `icon` stands beside the search box, and one that is `tucked` goes in `MoreFilters`.
 * `children` follow the pills.
 */
export default function Filters({ searchLabel, filters, value, onChange, children }) {
  const bound = filters.map((filter) => ({
    ...filter,
    value: value[filter.name],
    onChange: (next) => onChange({ ...value, [filter.name]: next || undefined }),
  }));
  const isPill = (filter) => !filter.icon && !filter.tucked;
  const tucked = bound.filter((filter) => filter.tucked);
  const draw = (Face, belongs) =>
    bound.filter(belongs).map((filter) => <Face key={filter.name} {...filter} />);

  return (
    <Column gap="xs">
      {searchLabel && (
        <Row gap="xs">
          <Column grow>
            <SearchFilter label={searchLabel} value={value} onChange={onChange} />
          </Column>
          {draw(Filter, (filter) => filter.icon)}
          {tucked.length > 0 && <MoreFilters filters={tucked} />}
        </Row>
      )}
      <View style={pillStyles.row}>
        {draw(Filter, isPill)}
        {draw(SetFilter, (filter) => !isPill(filter) && filter.value)}
        {children}
      </View>
    </Column>
  );
}
