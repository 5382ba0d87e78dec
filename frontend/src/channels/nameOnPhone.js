import { firstCharacters } from '@chalkbridge/rules/fields';
import { withoutExtension } from '@chalkbridge/rules/files';

// expo-file-system leaves these unescaped, and Android refuses a file's address that holds one.
const STAND_INS = { '[': '(', ']': ')', '|': '-', '^': '-' };

// Sixty characters stay within a file system's 255 bytes in any script.
const LONGEST = 60;

export function nameOnPhone(fileName) {
  const stem = withoutExtension(fileName);
  const fitting = firstCharacters(stem, LONGEST).replace(/[[\]|^]/g, (mark) => STAND_INS[mark]);
  return fitting + fileName.slice(stem.length);
}
