import { keepUnsentFile, readUnsentFile, removeKeptFile } from '../../channels/keptFiles';
import { randomUUID } from '../../channels/uuid';

/** A take is a recording that has yet to be uploaded. Its `copy` names it in the device's storage. */

/** On a full device the take gets no copy, and can still be uploaded. */
export async function keepTake(userId, take) {
  const { fileName, mimeType, sizeBytes } = take;
  const copy = { userId, fileKey: randomUUID(), fileName, mimeType, sizeBytes };
  return keepUnsentFile(copy, take).then(
    () => ({ ...take, copy }),
    () => take,
  );
}

/** What a draft holds of a take. */
export const draftOfTake = ({ copy, durationMs }) => ({ copy, durationMs });

export const reopenTake = async (draft) => ({
  ...draft,
  ...draft.copy,
  ...(await readUnsentFile(draft.copy)),
});

export const dropTake = (take) => take?.copy && removeKeptFile(take.copy);
