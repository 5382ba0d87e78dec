import { StyleSheet, View } from 'react-native';
import { space } from '../../styles/tokens';

/** Children side by side. `gap` names a space token; `spread` pushes the ends apart. */
export default function Row({ gap = 's', wrap, spread, top, grow, style, ...props }) {
  return (
    <View
      style={[
        styles.row,
        { gap: space[gap] },
        wrap && styles.wrap,
        spread && styles.spread,
        top && styles.top,
        grow && styles.grow,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
  top: { alignItems: 'flex-start' },
  grow: { flex: 1 },
});
