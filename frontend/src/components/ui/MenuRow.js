import { StyleSheet, View } from 'react-native';
import { space, TOUCH_SIZE } from '../../styles/tokens';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

export default function MenuRow({
  icon,
  title,
  detail,
  destructive,
  trailing = <Icon name="chevron-forward" size={18} />,
  ...props
}) {
  return (
    <Touchable style={styles.row} {...props}>
      {icon && <Icon name={icon} size={22} tone={destructive ? 'danger' : 'secondary'} />}
      <View style={styles.words}>
        <Text variant="reading" tone={destructive ? 'danger' : 'text'}>
          {title}
        </Text>
        {Boolean(detail) && (
          <Text variant="meta" tone="secondary">
            {detail}
          </Text>
        )}
      </View>
      {trailing}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    // Room for the ground that it takes under a mouse.
    marginHorizontal: -space.s,
    paddingHorizontal: space.s,
  },
  words: { flex: 1, paddingVertical: space.xs },
});
