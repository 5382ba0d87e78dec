import { useRef } from 'react';
import {
  useAnnounceUploadMutation,
  useConfirmUploadMutation,
  useDeleteResourceMutation,
} from '../api/library';
import { sendFile } from '../channels/fileTransfer';
import useServerLink from './useServerLink';
import useTransfer from './useTransfer';

function refusalIn({ status, body }) {
  try {
    return { status, code: JSON.parse(body).code };
  } catch {
    return { status, code: 'unavailable' };
  }
}

/**
 * A transfer whose `send(file, fields)` resolves to the resource, or to `{ fileKey, url }` for any
 * other purpose. It fails with a refusal, which is `upload_cancelled` after `cancel`.
 */
export default function useUpload(purpose) {
  const [announce] = useAnnounceUploadMutation();
  const [confirm] = useConfirmUploadMutation();
  const [discard] = useDeleteResourceMutation();
  const toServer = useServerLink();
  const { run, ...transfer } = useTransfer();
  // When only the confirmation was lost, trying again neither sends nor shares the file twice.
  const unconfirmed = useRef();

  async function deliver(file, claim, controls) {
    const { id, uploadUrl } = await announce(claim).unwrap();
    const answer = await sendFile(file, toServer(uploadUrl), controls).catch(() => undefined);
    if (answer?.status < 300 && !controls.signal.aborted) return id;
    discard(id);
    if (controls.signal.aborted) throw { code: 'upload_cancelled' };
    throw answer ? refusalIn(answer) : { code: 'unreachable' };
  }

  const send = (file, fields) =>
    run(async (controls) => {
      const { uri, fileName, mimeType, sizeBytes } = file;
      const claim = { ...fields, purpose, fileName, mimeType, sizeBytes };
      const content = JSON.stringify([uri, claim]);
      const earlier = unconfirmed.current;
      unconfirmed.current = undefined;
      const isRetry = earlier?.content === content;
      if (earlier && !isRetry) discard(earlier.id);

      const id = isRetry ? earlier.id : await deliver(file, claim, controls);
      controls.onProgress(1);
      const { data, error } = await confirm(id);
      if (controls.signal.aborted) {
        discard(id);
        throw { code: 'upload_cancelled' };
      }
      if (!error) return data;
      if (error.code !== 'not_found') unconfirmed.current = { id, content };
      throw error;
    });

  return { ...transfer, send };
}
