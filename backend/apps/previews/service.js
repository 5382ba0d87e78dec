import { buffer } from 'node:stream/consumers';
import { formatOfType, FORMATS } from '@chalkbridge/rules/files';
import { mapPage } from '../../platform/database/paging.js';
import { found } from '../../platform/refusal.js';
import { runCapped } from './cappedProcess.js';
import { THUMBNAIL } from './parts.js';
import * as queries from './queries.js';

// What can be tokenised within a request without holding up the others.
const OPENING_LENGTH = 20_000;

export function createPreviewService({ db, log, files, search, scheduler }, presentPage) {
  /** `search.index` for a thing that shares its file's id. The file's contents join it once read. */
  async function index(kind, { id, mimeType }, fields) {
    const format = formatOfType(mimeType);
    if (FORMATS[format].kind !== 'document') return search.index(kind, id, fields);
    return db.transaction(async (tx) => {
      const { status, opening } = await queries.saveSearchFields(
        tx,
        id,
        { format, kind, fields },
        OPENING_LENGTH,
      );
      await search.index(kind, id, { ...fields, contents: opening });
      if (status === 'waiting' || opening.length >= OPENING_LENGTH)
        await scheduler.enqueue(
          'preparePreview',
          { id },
          { key: `preview:${id}`, keepEarlier: true },
        );
    });
  }

  /** `file` is `{ id, hidden }`, of something that the viewer may see. */
  async function read(file, query) {
    const preview = found(await queries.findPreview(db, file.id));
    const pages = await queries.pagePages(db, file.id, query);
    return { ...preview, ...mapPage(pages, (page) => presentPage(file, page)) };
  }

  async function keepReading(id, { problem, contents, totalPages, pages = [], pictures = {} }) {
    await queries.insertPages(db, id, pages);
    await queries.updatePreview(db, id, {
      status: problem ? 'unavailable' : 'ready',
      problem,
      contents,
      totalPages,
      pageCount: pages.length,
      hasThumbnail: THUMBNAIL in pictures,
    });
  }

  async function prepare({ id }, { abortSignal }) {
    const source = await queries.findSource(db, id);
    if (!source) return;
    const bytes = source.status === 'waiting' && (await buffer(await files.read(id)));
    const { searchRow, cause, ...reading } = await runCapped(
      { ...source, id, bytes },
      { signal: abortSignal },
    );
    if (reading.problem) log.info({ id, problem: reading.problem, cause }, 'a file has no preview');

    for (const [name, picture] of Object.entries(reading.pictures ?? {}))
      await files.addDerived(id, { name, mimeType: FORMATS.webp.mimeType, bytes: picture });
    await db.transaction(async (tx) => {
      const preview = await queries.lockPreview(tx, id, source.fields);
      if (preview?.status === 'waiting') await keepReading(id, reading);
      // An edit made meanwhile has queued this task again.
      if (preview?.hasSameFields && searchRow) await search.indexRow(searchRow);
    });
  }

  return { index, read, prepare };
}
