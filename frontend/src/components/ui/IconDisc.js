import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { radius } from '../../styles/tokens';
import Icon from './Icon';

const FAINT = '1f';

export default function IconDisc({ name, tone = 'primary', size = 44, square }) {
  const backgroundColor = useTheme().colors[tone] + FAINT;
  return (
    <View
      style={[styles.disc, square && styles.square, { width: size, height: size, backgroundColor }]}
    >
      <Icon name={name} tone={tone} size={Math.round(size * 0.52)} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
  square: { borderRadius: radius.control },
});
