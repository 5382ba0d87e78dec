import { Image } from 'react-native';

const MARK = require('../../../assets/logo.png');

/** The mark alone. It stands beside the name, so screen readers skip it. */
export default function Logo({ size = 64 }) {
  return <Image aria-hidden source={MARK} style={{ width: size, height: size }} />;
}
