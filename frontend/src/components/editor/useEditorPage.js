import { useCallback, useEffect, useState } from 'react';

/** The editor's HTML is a large download, so it is fetched when a member starts writing. */
export default function useEditorPage() {
  const [page, setPage] = useState({});

  const load = useCallback(() => {
    setPage({});
    import('../../../editor/page.generated').then(
      (loaded) => setPage({ html: loaded.default }),
      () => setPage({ failed: true }),
    );
  }, []);

  useEffect(load, [load]);
  return { ...page, retry: load };
}
