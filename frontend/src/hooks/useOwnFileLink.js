import { useConfirmUploadMutation } from '../api/library';

/** Fetches a new link to an upload that is not sent yet. Confirming it again changes nothing. */
export default function useOwnFileLink() {
  const [confirm] = useConfirmUploadMutation();
  return async (fileKey) => (await confirm(fileKey).unwrap()).url;
}
