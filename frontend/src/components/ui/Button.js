import { ActivityIndicator } from 'react-native';
import { themedStyles, useTheme } from '../../context/ThemeContext';
import { radius, space, TOUCH_SIZE } from '../../styles/tokens';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

const TONES = {
  primary: 'onPrimary',
  danger: 'onPrimary',
  outline: 'primary',
  tinted: 'primary',
  plain: 'primary',
};

export default function Button({
  title,
  icon,
  variant = 'primary',
  size = 'medium',
  loading,
  disabled,
  style,
  ...props
}) {
  const styles = useStyles();
  const { colors } = useTheme();
  const tone = TONES[variant];
  return (
    <Touchable
      disabled={disabled || loading}
      aria-busy={loading}
      style={[styles.button, styles[variant], styles[size], style]}
      {...props}
    >
      {loading && <ActivityIndicator color={colors[tone]} aria-hidden />}
      {icon && !loading && <Icon name={icon} tone={tone} size={size === 'small' ? 18 : 20} />}
      <Text variant={size === 'small' ? 'label' : 'title'} tone={tone} centred>
        {title}
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  button: {
    minHeight: TOUCH_SIZE,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.s,
    paddingVertical: space.s,
    borderRadius: radius.control,
  },
  medium: { paddingHorizontal: space.xl },
  small: { paddingHorizontal: space.m },
  primary: { backgroundColor: colors.primary },
  danger: { backgroundColor: colors.danger },
  outline: { borderWidth: 1, borderColor: colors.primary },
  tinted: { backgroundColor: colors.tint },
}));
