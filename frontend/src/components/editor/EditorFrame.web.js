import { useEffectEvent, useImperativeHandle, useLayoutEffect, useRef } from 'react';

const FILL = { width: '100%', height: '100%', border: 0 };

export default function EditorFrame({ ref, html, title, onMessage }) {
  const frame = useRef();
  const receive = useEffectEvent(({ source, data }) => {
    if (source === frame.current.contentWindow) onMessage(data);
  });

  useImperativeHandle(ref, () => ({
    // A sandboxed page has no origin to name.
    post: (message) => frame.current.contentWindow?.postMessage(message, '*'),
    focus: () => document.activeElement !== frame.current && frame.current.focus(),
  }));

  useLayoutEffect(() => {
    const listener = (event) => receive(event);
    window.addEventListener('message', listener);
    return () => window.removeEventListener('message', listener);
  }, []);

  return <iframe ref={frame} title={title} sandbox="allow-scripts" srcDoc={html} style={FILL} />;
}
