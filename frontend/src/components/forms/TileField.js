import { View } from 'react-native';
import { themedStyles } from '../../context/ThemeContext';
import useField from '../../hooks/useField';
import useRoomForText from '../../hooks/useRoomForText';
import { radius, space } from '../../styles/tokens';
import Column from '../ui/Column';
import Icon from '../ui/Icon';
import IconDisc from '../ui/IconDisc';
import Text from '../ui/Text';
import Touchable from '../ui/Touchable';
import Field from './Field';

/** One of a few choices that need explaining. An option is `{ value, label, detail, icon, tone? }`. */
export default function TileField({ form, name, label, options, grid }) {
  const styles = useStyles();
  const half = [useRoomForText(120), styles.half];
  const { value, onChange, error } = useField(form, name);
  return (
    <Field label={label} error={error}>
      <Column role="radiogroup" aria-label={label} style={grid && styles.grid}>
        {options.map((option) => {
          const chosen = option.value === value;
          return (
            <Touchable
              key={option.value}
              role="radio"
              aria-checked={chosen}
              onPress={() => onChange(option.value)}
              style={[styles.tile, grid ? half : styles.row, chosen && styles.chosen]}
            >
              <IconDisc name={option.icon} tone={option.tone} />
              <View style={!grid && styles.words}>
                <Text variant="label">{option.label}</Text>
                <Text variant="meta" tone="secondary">
                  {option.detail}
                </Text>
              </View>
              <View style={grid && styles.corner}>
                <Icon
                  name={chosen ? 'checkmark-circle' : 'ellipse-outline'}
                  size={22}
                  tone={chosen ? 'primary' : 'border'}
                />
              </View>
            </Touchable>
          );
        })}
      </Column>
    </Field>
  );
}

const useStyles = themedStyles((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  tile: {
    gap: space.m,
    padding: space.m,
    borderWidth: 2,
    borderColor: colors.hairline,
    borderRadius: radius.card,
  },
  half: { minWidth: '45%' },
  row: { flexDirection: 'row', alignItems: 'center' },
  chosen: { borderColor: colors.primary, backgroundColor: colors.tint },
  words: { flex: 1 },
  corner: { position: 'absolute', top: space.s, right: space.s },
}));
