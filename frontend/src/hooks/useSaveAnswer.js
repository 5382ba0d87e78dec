import { firstCharacters } from '@chalkbridge/rules/fields';
import { useStore } from 'react-redux';
import { saveBytes } from '../channels/fileTransfer';

const MIME_TYPES = {
  csv: 'text/csv',
  ics: 'text/calendar',
  pdf: 'application/pdf',
  zip: 'application/zip',
};

// Sixty characters stay within a file system's 255 bytes in any script.
const asFileName = (name) =>
  firstCharacters(name.replace(/[^\p{L}\p{M}\p{N}-]+/gu, ' '), 60).trim() || 'Chalkbridge';

/**
 * Gives `save({ url, name, format })`, which asks a signed-in route for a file and saves or shares
 * it. `name` may be any text. It fails as a request does.
 */
export default function useSaveAnswer() {
  const { client } = useStore().services;
  return async ({ url, name, format }) => {
    const bytes = await client.request({ url, responseType: 'arraybuffer', timeout: 0 });
    await saveBytes(new Uint8Array(bytes), {
      fileName: `${asFileName(name)}.${format}`,
      mimeType: MIME_TYPES[format],
    }).catch(() => Promise.reject({ code: 'download_failed' }));
  };
}
