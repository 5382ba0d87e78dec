import { useState } from 'react';
import { Platform, TextInput, View } from 'react-native';
import { themedStyles, useTheme } from '../../context/ThemeContext';
import { fonts, radius, space, TOUCH_SIZE } from '../../styles/tokens';
import Icon from './Icon';
import { directionOf } from './Text';

export default function Input({
  label,
  icon,
  trailing,
  invalid,
  multiline,
  onFocus,
  onBlur,
  style,
  ...props
}) {
  const styles = useInputStyles();
  const { colors } = useTheme();
  const [focused, setFocused] = useState(false);
  const track = (isFocused, handler) => (event) => {
    setFocused(isFocused);
    handler?.(event);
  };
  return (
    <View style={[styles.box, focused && styles.focused, invalid && styles.invalid]}>
      {icon && (
        <View style={styles.icon}>
          <Icon name={icon} />
        </View>
      )}
      <TextInput
        aria-label={label}
        aria-invalid={Boolean(invalid)}
        multiline={multiline}
        placeholderTextColor={colors.secondary}
        onFocus={track(true, onFocus)}
        onBlur={track(false, onBlur)}
        style={[styles.text, multiline && styles.multiline, directionOf(props.value ?? ''), style]}
        {...props}
      />
      {trailing}
    </View>
  );
}

export const useInputStyles = themedStyles((colors) => ({
  box: {
    minHeight: TOUCH_SIZE + 2,
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.control,
    backgroundColor: colors.card,
  },
  focused: {
    borderColor: colors.primary,
    outlineColor: colors.primary,
    outlineStyle: 'solid',
    outlineWidth: 1,
  },
  invalid: { borderColor: colors.danger, outlineColor: colors.danger },
  icon: { paddingStart: space.m },
  // The box shows the focus, so the browser's own outline is drawn at no width.
  text: {
    flex: 1,
    minWidth: 0,
    padding: space.m,
    fontFamily: fonts.regular,
    fontSize: 16,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
    ...Platform.select({ web: { textOverflow: 'ellipsis' } }),
  },
  multiline: { minHeight: 112, textAlignVertical: 'top' },
}));
