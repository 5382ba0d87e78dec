export const RIGHT_TO_LEFT_MARK = '\u200f';
const RIGHT_TO_LEFT = `${RIGHT_TO_LEFT_MARK}\u0590-\u08ff\ufb1d-\ufdcf\ufdf0-\ufdff\ufe70-\ufefc`;
const OPENS_RIGHT_TO_LEFT = new RegExp(`^\\P{L}*[${RIGHT_TO_LEFT}]`, 'u');

export const CJK = '\u3001-\u30ff\u3400-\u9fff\uf900-\ufaff\uff01-\uff9f\u{20000}-\u{323af}';
const KANA = /[\u3041-\u30fa]/;

/** A paragraph runs the way of its first letter. */
export const isRightToLeft = (text) => OPENS_RIGHT_TO_LEFT.test(text);

/** Japanese and Chinese draw some of the same characters differently, such as 直 and 骨. */
export function hanLanguageOf(text, subject) {
  if (KANA.test(text)) return 'ja';
  return ['ja', 'zh', 'ko'].includes(subject) ? subject : undefined;
}
