import { firstCharacters } from '@chalkbridge/rules/fields';
import { formatOfName, withoutExtension } from '@chalkbridge/rules/files';
import { MAX_RESOURCE_TITLE } from '@chalkbridge/rules/library';

const LIKELY_TYPES = { pptx: 'lecture', mp4: 'video', mov: 'video' };

/** What a file's name says about its resource. With no file, these are the form's starting values. */
export function suggestionsFor(fileName = '') {
  const words = withoutExtension(fileName.normalize('NFC'))
    .replace(/[_\s]+/g, ' ')
    .trim();
  return {
    title: firstCharacters(words, MAX_RESOURCE_TITLE),
    type: LIKELY_TYPES[formatOfName(fileName)] ?? 'lessonPlan',
  };
}
