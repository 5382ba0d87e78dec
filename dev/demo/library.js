import { formatOfName } from '@chalkbridge/rules/files';
import { ENGLISH_MATERIALS } from './content/englishMaterials.js';
import { OTHER_MATERIALS } from './content/otherMaterials.js';
import { PEOPLE } from './content/people.js';
import { writeDocx } from './documents/docx.js';
import { writePdf } from './documents/pdf.js';
import { writePptx } from './documents/pptx.js';
import { uploadBytes } from './uploads.js';

const WRITERS = { pdf: writePdf, docx: writeDocx, pptx: writePptx };

/** Writes `sections`, each `{ heading, lines?, table? }`, as the file named and uploads it. */
export async function uploadDocument({ services, members }, { by, sections, ...details }) {
  const bytes = await WRITERS[formatOfName(details.fileName)]({
    title: details.title,
    byline: `${PEOPLE[by].displayName} (fictional demo member)`,
    sections,
  });
  return uploadBytes(services, members[by], bytes, { language: 'en', ...details });
}

export const libraryEvents = [ENGLISH_MATERIALS, OTHER_MATERIALS]
  .flatMap(Object.entries)
  .map(([key, { daysAgo, ...material }]) => ({
    daysAgo,
    async happen(demo) {
      demo.resources[key] = await uploadDocument(demo, material);
    },
  }));
