import { useEffect, useEffectEvent, useImperativeHandle } from 'react';
import { View } from 'react-native';

export const postedToPage = [];

export function WebView({ ref, ...props }) {
  useImperativeHandle(ref, () => ({
    postMessage: (data) => postedToPage.push(JSON.parse(data)),
    requestFocus() {},
  }));
  const editorStarts = useEffectEvent(() =>
    props.onMessage?.({ nativeEvent: { data: '{"type":"ready"}' } }),
  );
  useEffect(() => void editorStarts(), []);
  return <View testID="WebView" {...props} />;
}
