import { createFolderStore } from './folderStore.js';

export async function openFileStore(settings) {
  if (!settings.s3) return createFolderStore(settings);
  // A server that keeps its files in a folder never loads the SDK.
  const { openS3Store } = await import('./s3Store.js');
  return openS3Store(settings.s3);
}
