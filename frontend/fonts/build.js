// Lists the font files that a browser uses: Inter by alphabet, and only the icons that the app names.
import { globSync, readFileSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import subsetFont from 'subset-font';

const require = createRequire(import.meta.url);
const here = (path) => join(import.meta.dirname, path);

const INTER = { 400: 'Inter_400Regular', 600: 'Inter_600SemiBold', 700: 'Inter_700Bold' };
const IONICONS = '@react-native-vector-icons/ionicons';
const ICON_FILE = './icons.generated.woff2';

function namedIcons() {
  const source = globSync(here('../src/**/*.js'))
    .map((file) => readFileSync(file, 'utf8'))
    .join();
  const strings = new Set(source.match(/(?<=['"])[a-z-]+(?=['"])/g));
  // Tabs and notifications add "-outline" to a name themselves.
  return Object.entries(require(`${IONICONS}/glyphmaps/Ionicons.json`))
    .filter(([name]) => strings.has(name) || strings.has(name.replace(/-outline$/, '')))
    .map(([, codePoint]) => String.fromCodePoint(codePoint))
    .join('');
}

const face = (family, file, descriptors) =>
  `['${family}', require('${file}'), ${JSON.stringify(descriptors)}]`;

function facesOfInter([weight, family]) {
  const css = readFileSync(require.resolve(`@fontsource/inter/${weight}.css`), 'utf8');
  return [...css.matchAll(/url\(\.(\S+\.woff2)\).*?unicode-range: (.*?);/gs)].map(
    ([, file, unicodeRange]) =>
      face(family, `@fontsource/inter${file}`, { weight, unicodeRange, display: 'swap' }),
  );
}

const allIcons = readFileSync(require.resolve(`${IONICONS}/fonts/Ionicons.ttf`));
writeFileSync(here(ICON_FILE), await subsetFont(allIcons, namedIcons(), { targetFormat: 'woff2' }));

const faces = [
  ...Object.entries(INTER).flatMap(facesOfInter),
  face('Ionicons', ICON_FILE, { display: 'block' }),
];
writeFileSync(here('faces.generated.js'), `export default [\n${faces.join(',\n')}\n];\n`);
