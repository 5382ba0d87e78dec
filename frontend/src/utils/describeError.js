import i18n from '../locales';

/** The member's sentence for a refusal or a field's problem: anything with a `code`. */
export const describeError = ({ code, limit }) =>
  i18n.t([`errors.${code}`, 'errors.unexpected'], { limit });
