import { hash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { copyFile, mkdir, readdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import zlib from 'node:zlib';

const TEXT_FILE = /\.(js|css|html|svg)$/;

const brotli = promisify(zlib.brotliCompress);
const gzip = promisify(zlib.gzip);

// Brotli's best level takes seconds a megabyte, so the last build's results are kept, by content.
const KEPT = join(import.meta.dirname, '../.expo/brotli');

async function compress(file) {
  const bytes = await readFile(file);
  const name = hash('sha256', bytes);
  const kept = join(KEPT, name);
  if (!existsSync(kept)) {
    // Moved when whole, so that an interrupted build leaves no half for the next to reuse.
    await writeFile(`${file}.br`, await brotli(bytes));
    await rename(`${file}.br`, kept);
  }
  await copyFile(kept, `${file}.br`);
  await writeFile(`${file}.gz`, await gzip(bytes, { level: 9 }));
  return name;
}

/** Writes a .br and a .gz beside each text file, for the server to send as they are. */
export async function compressExport(folder) {
  await mkdir(KEPT, { recursive: true });
  const files = (await readdir(folder, { recursive: true })).filter((file) => TEXT_FILE.test(file));
  const inUse = await Promise.all(files.map((file) => compress(join(folder, file))));
  for (const name of await readdir(KEPT)) if (!inUse.includes(name)) await rm(join(KEPT, name));
}
