import { createContext, use, useEffect, useMemo, useRef, useState } from 'react';

const AT_MOST_EVERY_MS = 60_000;

const LinkRenewalContext = createContext({ renew() {} });

/** Signed links expire, so a picture that fails asks again for the `query` that brought its link. */
export function LinkRenewal({ query: { refetch, isFetching, isUninitialized }, children }) {
  const askedAt = useRef(0);
  const [stage, setStage] = useState();

  // A refetch is dropped while another fetch is under way, such as that of the next page.
  useEffect(() => {
    if (stage !== 'wanted' || isFetching || isUninitialized) return;
    setStage('fetching');
    refetch().then(() => setStage(undefined));
  }, [stage, isFetching, isUninitialized, refetch]);

  const renewal = useMemo(
    () => ({
      isRenewing: Boolean(stage),
      renew({ insist = false } = {}) {
        if (!insist && Date.now() - askedAt.current < AT_MOST_EVERY_MS) return;
        askedAt.current = Date.now();
        setStage('wanted');
      },
    }),
    [stage],
  );
  return <LinkRenewalContext value={renewal}>{children}</LinkRenewalContext>;
}

export const useLinkRenewal = () => use(LinkRenewalContext);
