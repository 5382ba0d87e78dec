import { mkdir, open, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

/**
 * A file store in a folder. Every store has these three methods, over keys such as `42/original`.
 * Keys come from code, never from a member.
 */
export function createFolderStore({ filesDir }) {
  const pathOf = (key) => path.join(filesDir, key);

  return {
    /** `content` is a stream or a Buffer. A failed write may leave a part for `removeFolder`. */
    async write(key, content) {
      await mkdir(path.dirname(pathOf(key)), { recursive: true, mode: 0o700 });
      await writeFile(pathOf(key), content, { flush: true });
    },

    /** Resolves to a stream. `range` is `{ start, end }`, both included. */
    async read(key, range) {
      return (await open(pathOf(key))).createReadStream(range);
    },

    /** Removes every key under `folder/`, and succeeds when there is none. */
    removeFolder: (folder) => rm(pathOf(folder), { recursive: true, force: true }),
  };
}
