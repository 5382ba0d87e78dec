import { createContext, use, useCallback, useRef } from 'react';

const AT_MOST_EVERY_MS = 60_000;

const LinkRenewalContext = createContext(() => {});

/** Signed links expire, so a picture that fails asks again for the `query` that brought its link. */
export function LinkRenewal({ query: { refetch }, children }) {
  const renewedAt = useRef(0);
  const renew = useCallback(
    ({ insist = false } = {}) => {
      if (!insist && Date.now() - renewedAt.current < AT_MOST_EVERY_MS) return;
      renewedAt.current = Date.now();
      refetch();
    },
    [refetch],
  );
  return <LinkRenewalContext value={renew}>{children}</LinkRenewalContext>;
}

export const useLinkRenewal = () => use(LinkRenewalContext);
