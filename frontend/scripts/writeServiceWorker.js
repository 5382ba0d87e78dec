import { join } from 'node:path';
import { build } from 'esbuild';
import { getManifest } from 'workbox-build';

const FILE_NAME = 'service-worker.js';

/** Bundles the worker into a web export, with the list of that export's files. */
export async function writeServiceWorker(folder) {
  const { manifestEntries, warnings } = await getManifest({
    globDirectory: folder,
    // Inter's other alphabets are fetched only by members who meet them.
    globPatterns: [
      '{index.html,logo.svg}',
      '_expo/**/*.{js,css}',
      'assets/**/*.png',
      'assets/**/{icons,inter-latin-?00,inter-vietnamese}*.woff2',
    ],
    dontCacheBustURLsMatching: /[0-9a-f]{32}/,
    maximumFileSizeToCacheInBytes: 5_000_000,
  });
  if (warnings.length > 0) throw new Error(warnings.join('\n'));

  await build({
    entryPoints: [join(import.meta.dirname, '../serviceWorker.js')],
    outfile: join(folder, FILE_NAME),
    bundle: true,
    minify: true,
    target: ['chrome90', 'safari15'],
    define: { 'self.__WB_MANIFEST': JSON.stringify(manifestEntries) },
  });
}
