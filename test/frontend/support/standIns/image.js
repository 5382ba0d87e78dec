import { useEffect, useEffectEvent } from 'react';
import { View } from 'react-native';

/** Fetches nothing, and reports at once that it has loaded. */
export function Image({ onLoad, ...props }) {
  const arrive = useEffectEvent(() => onLoad?.());
  useEffect(() => void arrive(), []);
  return <View {...props} />;
}

Image.clearDiskCache = async () => true;
