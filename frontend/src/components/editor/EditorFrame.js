import { useImperativeHandle, useRef, useState } from 'react';
import { WebView } from 'react-native-webview';
import { useTheme } from '../../context/ThemeContext';

const isEditorPage = ({ url }) => url === 'about:blank';

export default function EditorFrame({ ref, html, onMessage }) {
  const { colors } = useTheme();
  const webView = useRef();
  // A phone short of memory ends a WebView's process, and only a new WebView draws again.
  const [life, setLife] = useState(0);
  const revive = () => setLife(life + 1);

  useImperativeHandle(ref, () => ({
    post: (message) => webView.current?.postMessage(message),
    focus: () => webView.current?.requestFocus(),
  }));

  return (
    <WebView
      key={life}
      ref={webView}
      source={{ html }}
      // An address outside this list would be handed to the phone's browser instead of refused.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={isEditorPage}
      onMessage={({ nativeEvent }) => onMessage(nativeEvent.data)}
      onContentProcessDidTerminate={revive}
      onRenderProcessGone={revive}
      keyboardDisplayRequiresUserAction={false}
      automaticallyAdjustContentInsets={false}
      nestedScrollEnabled
      bounces={false}
      textZoom={100}
      style={{ backgroundColor: colors.card }}
    />
  );
}
