import { useEffect, useState } from 'react';
import { Linking } from 'react-native';

/** The last link that was opened before the member was let in. Being let in uses it up. */
export default function useWaitingLink(isLetIn) {
  const [url, setUrl] = useState(null);
  if (isLetIn && url) setUrl(null);

  useEffect(() => {
    Linking.getInitialURL().then(setUrl);
    const opened = Linking.addEventListener('url', (link) => setUrl(link.url));
    return () => opened.remove();
  }, []);

  return url;
}
