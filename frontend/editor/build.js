import { createHash } from 'node:crypto';
import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { build } from 'esbuild';

const here = (path) => join(import.meta.dirname, path);

async function bundle(entry) {
  const { outputFiles } = await build({
    entryPoints: [here(entry)],
    bundle: true,
    minify: true,
    write: false,
    target: ['chrome90', 'safari15'],
    loader: { '.woff2': 'binary' },
  });
  return outputFiles[0].text;
}

const [script, style] = await Promise.all([bundle('page.js'), bundle('page.css')]);
const scriptHash = `'sha256-${createHash('sha256').update(script).digest('base64')}'`;

// The page's own policy keeps anything pasted into it from running. The only pictures that it
// draws are those whose addresses the app gives it, on whichever server the app uses.
const page = `<!doctype html><html><head><meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; script-src ${scriptHash}; style-src 'unsafe-inline'; img-src http: https:">
<meta name="viewport" content="width=device-width, initial-scale=1">
<style>${style}</style></head><body><div id="editor"></div><script>${script}</script></body></html>`;

await writeFile(here('page.generated.js'), `export default ${JSON.stringify(page)};\n`);

// A srcdoc frame inherits the web app's policy, which must therefore list this script.
await mkdir(here('../public'), { recursive: true });
await writeFile(here('../public/script-hashes.json'), `${JSON.stringify([scriptHash])}\n`);
