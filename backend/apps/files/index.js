import { createLinks } from './links.js';
import { fileRoutes } from './routes.js';
import { createFileService } from './service.js';
import { createUploadService } from './uploadService.js';

export { fileFacts } from './queries.js';

export function createFiles(context) {
  const links = createLinks(context);
  const { sweep, removeAllOf, ...files } = createFileService(context, links);
  const uploads = createUploadService(context, links, files);
  fileRoutes(context.routes, files, uploads);
  const presentClip = (clip, options) =>
    clip && { ...clip, url: links.linkTo(clip.fileKey, options) };
  return {
    service: { ...files, uploads, linkTo: links.linkTo, presentClip },
    memberData: { files: { erase: removeAllOf } },
    tasks: {
      sweepFiles: sweep,
      async eraseFiles({ fileKeys }) {
        for (const fileKey of fileKeys) await context.fileStore.removeFolder(fileKey);
      },
    },
    recurring: { sweepFiles: '*/15 * * * *' },
  };
}
