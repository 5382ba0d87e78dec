import { Readable } from 'node:stream';
import { formatOfName } from '@chalkbridge/rules/files';
import { uploadInput } from '@chalkbridge/rules/library';
import { ENGLISH_MATERIALS } from './content/englishMaterials.js';
import { OTHER_MATERIALS } from './content/otherMaterials.js';
import { PEOPLE } from './content/people.js';
import { writeDocx } from './documents/docx.js';
import { writePdf } from './documents/pdf.js';
import { writePptx } from './documents/pptx.js';

const WRITERS = { pdf: writePdf, docx: writeDocx, pptx: writePptx };

/** Writes `sections`, each `{ heading, lines?, table? }`, as the file named and uploads it. */
export async function uploadDocument({ services, members }, { by, sections, ...details }) {
  const bytes = await WRITERS[formatOfName(details.fileName)]({
    title: details.title,
    byline: `${PEOPLE[by].displayName} (fictional demo member)`,
    sections,
  });
  const { id } = await services.library.beginUpload(
    members[by],
    uploadInput.parse({ language: 'en', sizeBytes: bytes.length, ...details }),
  );
  await services.files.uploads.receive(id, { chunks: Readable.from([bytes]).iterator() });
  return services.library.confirmUpload(members[by], id);
}

export const libraryEvents = [ENGLISH_MATERIALS, OTHER_MATERIALS]
  .flatMap(Object.entries)
  .map(([key, { daysAgo, ...material }]) => ({
    daysAgo,
    async happen(demo) {
      demo.resources[key] = await uploadDocument(demo, material);
    },
  }));
