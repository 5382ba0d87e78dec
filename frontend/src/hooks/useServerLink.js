import { useCallback } from 'react';
import { useStore } from 'react-redux';

/** Points a signed link at the address by which this device reaches the server. */
export default function useServerLink() {
  const { serverUrl } = useStore().services;
  return useCallback((url) => url && url.replace(/^https?:\/\/[^/]+/, serverUrl), [serverUrl]);
}
