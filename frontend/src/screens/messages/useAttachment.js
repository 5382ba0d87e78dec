import { useLazyMessageQuery } from '../../api/chat';
import useOwnFileLink from '../../hooks/useOwnFileLink';

/** A message's file, and the function that fetches a new link to it. */
export default function useAttachment({ id, seq, attachment, attachmentKey, attachmentUrl }) {
  const [fetchMessage] = useLazyMessageQuery();
  const fetchOwnLink = useOwnFileLink();
  return {
    file: { ...attachment, fileKey: attachmentKey, url: attachmentUrl },
    fetchLink: async () =>
      seq ? (await fetchMessage(id).unwrap()).attachmentUrl : fetchOwnLink(attachmentKey),
  };
}
