import { View } from 'react-native';
import { space } from '../../styles/tokens';

/** Children one above another. `gap` names a space token. */
export default function Column({ gap = 's', grow, style, ...props }) {
  return <View style={[{ gap: space[gap] }, grow && { flex: 1 }, style]} {...props} />;
}
