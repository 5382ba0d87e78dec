import { posix } from 'node:path';
import { strFromU8, unzipSync } from 'fflate';
import { parseDocument } from 'htmlparser2';
import { cleanDocument, readingOf } from './html.js';
import { miniatureOf, SLIDE } from './miniature.js';
import { addPicture, thumbnailOf } from './pictures.js';
import { all, outlineOf } from './slideOutline.js';

const NEEDED = /\.(xml|rels|jpe?g|jfif|png|gif|webp|tiff?)$/i;

function openPackage(bytes) {
  const entries = unzipSync(bytes, { filter: ({ name }) => NEEDED.test(name) });
  const bytesAt = (path) => entries[path?.slice(1)];
  const xmlAt = (path) =>
    parseDocument(bytesAt(path) ? strFromU8(bytesAt(path)) : '', { xmlMode: true });

  /** The paths that a part refers to, under each reference's id and under its type. */
  function targetsOf(path) {
    const { dir, base } = posix.parse(path);
    return new Map(
      all('Relationship', xmlAt(posix.join(dir, '_rels', `${base}.rels`))).flatMap(
        ({ attribs: { Id, Type, Target } }) =>
          [Id, posix.basename(Type)].map((key) => [key, posix.resolve(dir, Target)]),
      ),
    );
  }

  return { bytesAt, xmlAt, targetsOf };
}

export async function read(bytes) {
  const { bytesAt, xmlAt, targetsOf } = openPackage(bytes);
  const [pictures, shown] = [{}, new Map()];

  async function readSlide(path) {
    const [slide, targets] = [xmlAt(path), targetsOf(path)];
    for (const { attribs } of all('a:blip', all('p:pic', slide))) {
      const source = targets.get(attribs['r:embed']);
      if (!shown.has(source)) shown.set(source, await addPicture(pictures, bytesAt(source)));
    }
    const related = {
      picture: (id) => shown.get(targets.get(id)),
      xml: (id) => xmlAt(targets.get(id)),
    };
    return cleanDocument(outlineOf(slide, related), pictures);
  }

  const root = targetsOf('/');
  const deck = root.get('officeDocument');
  const slidePaths = targetsOf(deck);
  const slides = [];
  for (const { attribs } of all('p:sldId', xmlAt(deck)))
    slides.push(await readSlide(slidePaths.get(attribs['r:id'])));

  // PowerPoint saves a picture of the first slide, but not every program does.
  const cover = bytesAt(root.get('thumbnail'));
  const thumbnail = cover?.length && (await thumbnailOf(cover).catch(() => undefined));
  return readingOf(slides, pictures, thumbnail || (await miniatureOf(slides[0], pictures, SLIDE)));
}
