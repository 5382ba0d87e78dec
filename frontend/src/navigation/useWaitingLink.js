import { useEffect, useState } from 'react';
import { Linking } from 'react-native';

/** The last link that was opened before the member was let in. Being let in uses it up. */
export default function useWaitingLink(isLetIn) {
  const [url, setUrl] = useState(null);

  // In an effect, so that the render which lets the member in still has the link.
  useEffect(() => {
    if (isLetIn && url) setUrl(null);
  }, [isLetIn, url]);

  useEffect(() => {
    Linking.getInitialURL().then(setUrl);
    const opened = Linking.addEventListener('url', (link) => setUrl(link.url));
    return () => opened.remove();
  }, []);

  return url;
}
