import { StyleSheet } from 'react-native';
import useWideScreen from '../../hooks/useWideScreen';
import Column from './Column';

/** A card's buttons: stacked at its full width on a phone, and side by side on a wide screen. */
export default function Actions({ style, ...props }) {
  return <Column style={[useWideScreen() && styles.sideBySide, style]} {...props} />;
}

const styles = StyleSheet.create({
  sideBySide: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-start' },
});
