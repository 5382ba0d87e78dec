// Home's cards use this file, so it must not import zod.

export const SCALES = {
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
