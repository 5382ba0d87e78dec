import { createContext, use, useMemo, useRef, useState } from 'react';

const AT_MOST_EVERY_MS = 60_000;

const LinkRenewalContext = createContext({ renew() {} });

/** Signed links expire, so a picture that fails asks again for the `query` that brought its link. */
export function LinkRenewal({ query: { refetch, isFetching, isUninitialized }, children }) {
  const askedAt = useRef(0);
  const [stage, setStage] = useState();
  // Asked while the next page is on its way, the renewal follows that page.
  const isRenewing = stage === 'asking' || (stage === 'asked' && isFetching);

  const renewal = useMemo(
    () => ({
      isRenewing,
      async renew({ insist = false } = {}) {
        if (isUninitialized) return;
        if (!insist && Date.now() - askedAt.current < AT_MOST_EVERY_MS) return;
        askedAt.current = Date.now();
        setStage('asking');
        await refetch();
        setStage('asked');
      },
    }),
    [isRenewing, isUninitialized, refetch],
  );
  return <LinkRenewalContext value={renewal}>{children}</LinkRenewalContext>;
}

export const useLinkRenewal = () => use(LinkRenewalContext);
