import { Image } from 'expo-image';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import { useLinkRenewal } from '../../context/LinkRenewalContext';
import useServerLink from '../../hooks/useServerLink';
import { selectOnline } from '../../store/connection';

// A phone keeps the picture whatever its link's signature, so it is fetched once and shows offline.
export const sourceOf = (uri) => uri && { uri, cacheKey: uri.split('?')[0] };

/**
 * A picture behind a signed link. When it fails, `renderFailure` takes its place until the
 * link is renewed or the connection returns.
 */
export default function SignedImage({ url, renderFailure, ...props }) {
  const toServer = useServerLink();
  const { renew, isRenewing } = useLinkRenewal();
  const attempt = `${url} ${useSelector(selectOnline)}`;
  const [failed, setFailed] = useState();

  function retry() {
    renew({ insist: true });
    setFailed(undefined);
  }

  function fail() {
    renew();
    setFailed(attempt);
  }

  if (failed === attempt) return renderFailure?.({ retry, isRenewing });
  if (failed) setFailed(undefined);
  return <Image source={sourceOf(toServer(url))} onError={fail} {...props} />;
}
