export function tellApp(type, payload) {
  const message = JSON.stringify({ type, payload });
  if (window.ReactNativeWebView) window.ReactNativeWebView.postMessage(message);
  else window.parent.postMessage(message, '*');
}

export function listenToApp(handlers) {
  function receive({ source, data }) {
    // A WebView's messages have no source.
    if (source && source !== window.parent) return;
    const { type, payload } = JSON.parse(data);
    handlers[type](payload);
  }
  // Android sends to the document and iOS to the window; capturing hears both.
  window.addEventListener('message', receive, { capture: true });
}
