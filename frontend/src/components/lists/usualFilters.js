import i18n from '../../locales';
import { countryOptions, languageOptions, levelOptions, optionsOf } from '../../utils/names';

const filterBy = (name, options) => () => ({
  name,
  label: i18n.t(`common.${name}`),
  options: options(),
});

export const languageFilter = filterBy('language', languageOptions);
export const levelFilter = filterBy('level', levelOptions);
export const countryFilter = filterBy('country', countryOptions);

/** The first of `orders` is the standard one, until words are searched for. `area` holds the strings. */
export function sortFilter(area, orders, q) {
  const offered = q ? ['relevance', ...orders] : orders;
  return {
    name: 'sort',
    icon: 'swap-vertical',
    label: i18n.t(`${area}.sort`),
    options: optionsOf(offered, `${area}.sorts`),
    standard: offered[0],
  };
}
