import { View } from 'react-native';
import { themedStyles } from '../../context/ThemeContext';
import { radius } from '../../styles/tokens';
import MenuRow from './MenuRow';

/** A `MenuRow` that is on or off. The whole row is the control, so the switch is only drawn. */
export default function SwitchRow({ value, onChange, ...props }) {
  const styles = useStyles();
  return (
    <MenuRow
      role="switch"
      aria-checked={Boolean(value)}
      onPress={() => onChange(!value)}
      trailing={
        <View style={[styles.track, value && styles.on]}>
          <View style={styles.thumb} />
        </View>
      }
      {...props}
    />
  );
}

const useStyles = themedStyles((colors) => ({
  track: { width: 48, padding: 3, borderRadius: radius.pill, backgroundColor: colors.border },
  on: { alignItems: 'flex-end', backgroundColor: colors.primary },
  thumb: { width: 22, height: 22, borderRadius: radius.pill, backgroundColor: colors.card },
}));
