import { StyleSheet } from 'react-native';
import { TOUCH_SIZE } from '../../styles/tokens';
import CountBadge from './CountBadge';
import Icon from './Icon';
import Touchable from './Touchable';

export default function IconButton({ icon, tone = 'text', size = 24, count, style, ...props }) {
  return (
    <Touchable style={[iconButtonStyles.button, style]} {...props}>
      <Icon name={icon} tone={tone} size={size} />
      <CountBadge count={count} style={iconButtonStyles.count} />
    </Touchable>
  );
}

export const iconButtonStyles = StyleSheet.create({
  button: { width: TOUCH_SIZE, height: TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
  count: { position: 'absolute', top: 3, right: 1 },
});
