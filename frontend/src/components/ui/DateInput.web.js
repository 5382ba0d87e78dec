import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';
import { View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { fonts, space, TOUCH_SIZE } from '../../styles/tokens';
import { toDateValue } from '../../utils/dateValue';
import { formatAs } from '../../utils/time';
import { useInputStyles } from './Input';

// With no maximum, a browser lets the year run to six digits.
const LAST_DAY = '2999-12-31';

export default function DateInput({ label, value, onChange, withTime, min, max, invalid }) {
  const input = useInputStyles();
  const { colors } = useTheme();
  // Set while focused. A time on its way to being typed may be one that the clocks skip.
  const [typed, setTyped] = useState();
  const asLocal = (iso) =>
    iso ? formatAs(iso, withTime ? "yyyy-MM-dd'T'HH:mm" : 'yyyy-MM-dd') : '';

  function type({ target }) {
    setTyped(target.value);
    const date = parseISO(target.value);
    onChange(Number.isNaN(date.getTime()) ? null : toDateValue(date, withTime));
  }

  function leave({ target }) {
    setTyped();
    // Unlike null, '' fails even an optional field's check, so half a date is not dropped unsaid.
    if (!target.value) onChange(target.validity.badInput ? '' : null);
  }

  return (
    <View style={[input.box, typed !== undefined && input.focused, invalid && input.invalid]}>
      <input
        type={withTime ? 'datetime-local' : 'date'}
        aria-label={label}
        aria-invalid={Boolean(invalid)}
        value={typed ?? asLocal(value)}
        min={asLocal(min)}
        max={asLocal(max || LAST_DAY)}
        onFocus={({ target }) => setTyped(target.value)}
        onChange={type}
        onBlur={leave}
        style={{
          ...BARE_INPUT,
          color: value || typed !== undefined ? colors.text : colors.secondary,
        }}
      />
    </View>
  );
}

const BARE_INPUT = {
  flex: 1,
  minWidth: 0,
  height: TOUCH_SIZE,
  padding: `0 ${space.m}px`,
  border: 0,
  outline: 0,
  background: 'none',
  font: `16px ${fonts.regular}`,
};
