import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { parseISO } from 'date-fns/parseISO';
import { roundToNearestHours } from 'date-fns/roundToNearestHours';
import { startOfMinute } from 'date-fns/startOfMinute';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { space, TOUCH_SIZE } from '../../styles/tokens';
import { toDateValue } from '../../utils/dateValue';
import { formatDate, formatDateTime } from '../../utils/time';
import Sheet from '../modals/Sheet';
import Button from './Button';
import Icon from './Icon';
import IconButton from './IconButton';
import { useInputStyles } from './Input';
import Text from './Text';
import Touchable from './Touchable';

function pickerRange({ value, min, max, withTime }) {
  const [minimumDate, maximumDate] = [min, max].map((limit) =>
    limit ? parseISO(limit) : undefined,
  );
  const soon = withTime ? roundToNearestHours(new Date(), { roundingMethod: 'ceil' }) : new Date();
  const start = Math.max(value ? parseISO(value) : soon, minimumDate ?? -Infinity);
  return { minimumDate, maximumDate, value: new Date(Math.min(start, maximumDate ?? Infinity)) };
}

export default function DateInput({
  label,
  value,
  onChange,
  withTime,
  min,
  max,
  optional,
  invalid,
}) {
  const { t, i18n } = useTranslation();
  const theme = useTheme();
  const input = useInputStyles();
  const [wheel, setWheel] = useState();
  const shown = value ? (withTime ? formatDateTime : formatDate)(value) : t('common.choose');

  function choose(date) {
    setWheel();
    onChange(toDateValue(startOfMinute(date), withTime));
  }

  function open() {
    const range = pickerRange({ value, min, max, withTime });
    if (Platform.OS === 'ios') return setWheel(range);
    // Android has one dialog for the day and another for the time.
    const ask = (options, then) =>
      DateTimePickerAndroid.open({ ...options, onValueChange: (_, date) => then(date) });
    const askTime = (day) => ask({ mode: 'time', is24Hour: true, value: day }, choose);
    ask({ mode: 'date', ...range }, withTime ? askTime : choose);
  }

  return (
    <View style={[input.box, invalid && input.invalid]}>
      <Touchable label={label} aria-valuetext={shown} onPress={open} style={styles.face}>
        <Icon name="calendar-outline" />
        <Text variant="reading" tone={value ? 'text' : 'secondary'}>
          {shown}
        </Text>
      </Touchable>
      {optional && Boolean(value) && (
        <IconButton
          icon="close-circle"
          tone="secondary"
          size={20}
          label={t('common.removeItem', { name: label })}
          onPress={() => onChange(null)}
        />
      )}
      {wheel && (
        <Sheet title={label} onClose={() => setWheel()}>
          <DateTimePicker
            {...wheel}
            mode={withTime ? 'datetime' : 'date'}
            display="spinner"
            locale={i18n.language}
            themeVariant={theme.name}
            onValueChange={(_, date) => setWheel({ ...wheel, value: date })}
            style={styles.wheel}
          />
          <Button title={t('common.done')} onPress={() => choose(wheel.value)} />
        </Sheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  face: {
    flex: 1,
    minHeight: TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    paddingHorizontal: space.m,
  },
  wheel: { alignSelf: 'center' },
});
