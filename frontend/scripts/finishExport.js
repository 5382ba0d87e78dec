import { join } from 'node:path';
import { compressExport } from './compressExport.js';
import { writeServiceWorker } from './writeServiceWorker.js';

const WEB_EXPORT = join(import.meta.dirname, '../dist');

await writeServiceWorker(WEB_EXPORT);
await compressExport(WEB_EXPORT);
