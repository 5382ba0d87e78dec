import { z } from 'zod';
import { language, line, oneOf, searchText } from './fields.js';

export const SKILLS = [
  'listening',
  'speaking',
  'reading',
  'writing',
  'grammar',
  'vocabulary',
  'pronunciation',
  'culture',
];
export const LICENCES = ['classroom', 'ccBy', 'ccBySa', 'ccByNc', 'ccByNcSa', 'cc0'];

export const MAX_UNIT = 30;

const SCALES = {
  CEFR: ['Pre-A1', 'A1', 'A2', 'B1', 'B2', 'C1', 'C2'],
  JLPT: ['N5', 'N4', 'N3', 'N2', 'N1'],
  HSK: ['HSK1', 'HSK2', 'HSK3', 'HSK4', 'HSK5', 'HSK6', 'HSK7-9'],
  TOPIK: ['TOPIK1', 'TOPIK2', 'TOPIK3', 'TOPIK4', 'TOPIK5', 'TOPIK6'],
};
const OWN_SCALES = { ja: 'JLPT', zh: 'HSK', ko: 'TOPIK' };

export const proficienciesFor = (languageCode) => SCALES[OWN_SCALES[languageCode] ?? 'CEFR'];

/** "CEFR B1", "JLPT N4", "HSK 3": written alike in every app language. */
export function proficiencyName(grade) {
  const scale = Object.keys(SCALES).find((name) => SCALES[name].includes(grade));
  return scale && `${scale} ${grade.replace(scale, '')}`;
}

export const proficiency = oneOf(Object.values(SCALES).flat());
export const skill = oneOf(SKILLS);
export const licence = oneOf(LICENCES);
export const textbook = line({ max: 100 });

const NUMBERED_UNIT = /^(?:unit|lesson|bài|bai|第|제)? ?0*(\d+[a-z]?) ?[課课과]?$/i;

/** "Unit 03", "Bài 3" and "第３課" are all unit 3. Anything else, such as "Review 1", stays as typed. */
export const unit = line({ max: MAX_UNIT }).overwrite(
  (text) =>
    (text.length <= MAX_UNIT && text.normalize('NFKC').match(NUMBERED_UNIT)?.[1].toUpperCase()) ||
    text,
);

export const textbookQuery = z.object({ q: searchText.default(''), language: language.optional() });
export const textbookView = z.object({ name: z.string(), resourceCount: z.number() });
