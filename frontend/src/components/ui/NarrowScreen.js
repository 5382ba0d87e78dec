import { StyleSheet } from 'react-native';
import Screen from './Screen';

/** For a short form, whose fields would look lost at reading width. */
export default function NarrowScreen({ style, ...props }) {
  return <Screen style={[styles.narrow, style]} {...props} />;
}

const styles = StyleSheet.create({ narrow: { maxWidth: 480 } });
