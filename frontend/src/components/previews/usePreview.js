import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useDispatch } from 'react-redux';
import { api } from '../../api';
import { usePreviewInfiniteQuery } from '../../api/previews';
import { usableData } from '../lists/queryState';

const ASK_EVERY_MS = 2500;

/** Gives `{ query, preview }`, and keeps asking for as long as the preview is being made. */
export default function usePreview(id) {
  const dispatch = useDispatch();
  const isFocused = useIsFocused();
  const [isWaiting, setWaiting] = useState(false);
  const query = usePreviewInfiniteQuery(id, {
    pollingInterval: isWaiting && isFocused ? ASK_EVERY_MS : 0,
    skipPollingIfUnfocused: true,
  });
  const preview = usableData(query)?.pages[0];
  const status = preview?.status;

  useEffect(() => {
    // Its card can now have a thumbnail.
    if (isWaiting && status === 'ready') dispatch(api.util.invalidateTags(['Resources']));
    setWaiting(status === 'waiting');
  }, [dispatch, isWaiting, status]);

  return { query, preview };
}
