import { z } from 'zod';
import { language, line, oneOf, searchText } from './fields.js';
import { SCALES } from './proficiencies.js';

export { proficienciesFor, proficiencyName } from './proficiencies.js';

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
