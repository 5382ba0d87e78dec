import { constants, getPriority, setPriority } from 'node:os';
import { documentRow } from '../../search/index.js';
import { startWatchdog } from './limits.js';

// Each library is slow to load, and a file needs only one.
const READERS = {
  pdf: () => import('./pdf.js'),
  docx: () => import('./docx.js'),
  pptx: () => import('./pptx.js'),
};

/** A reader gives `{ contents, totalPages, pages, pictures }`, with pictures' bytes by name. */
async function readFile(format, bytes) {
  try {
    const reading = await (await READERS[format]()).read(bytes);
    if (reading.pages.length > 0) return reading;
    return { contents: reading.contents, problem: reading.totalPages > 0 ? 'tooHeavy' : 'empty' };
  } catch (error) {
    return {
      problem: error.name === 'PasswordException' ? 'password' : 'unreadable',
      cause: error.message,
    };
  }
}

// On Linux a priority belongs to one thread and those that it starts later, so the watchdog keeps its own.
startWatchdog();
setPriority(Math.max(getPriority(), constants.priority.PRIORITY_BELOW_NORMAL));

process.on('message', async ({ id, format, bytes, kind, fields, contents }) => {
  const reading = bytes ? await readFile(format, bytes) : {};
  const searchRow = documentRow(kind, id, { ...fields, contents: reading.contents ?? contents });
  process.send({ ...reading, searchRow });
});
