import {
  COUNTRY_CODES,
  LANGUAGE_CODES,
  LEVELS,
  USUAL_COUNTRIES,
  USUAL_LANGUAGES,
} from '@chalkbridge/rules/vocabulary';
import englishLanguages from 'cldr-localenames-full/main/en/languages.json';
import englishCountries from 'cldr-localenames-full/main/en/territories.json';
import vietnameseLanguages from 'cldr-localenames-full/main/vi/languages.json';
import vietnameseCountries from 'cldr-localenames-full/main/vi/territories.json';
import i18n from '../locales';

function vocabulary(kind, tables, codes, usual) {
  const nameOf = (code) => tables[i18n.language].main[i18n.language].localeDisplayNames[kind][code];
  const sorted = {};

  function sortOptions() {
    const { compare } = new Intl.Collator(i18n.language);
    const others = codes
      .filter((code) => !usual.includes(code))
      .sort((one, other) => compare(nameOf(one), nameOf(other)));
    return [...usual, ...others].map((value) => ({ value, label: nameOf(value) }));
  }
  return [nameOf, () => (sorted[i18n.language] ??= sortOptions())];
}

export const [languageName, languageOptions] = vocabulary(
  'languages',
  { en: englishLanguages, vi: vietnameseLanguages },
  LANGUAGE_CODES,
  USUAL_LANGUAGES,
);
export const languageNames = (codes) => codes.map(languageName).join(', ');

export const [countryName, countryOptions] = vocabulary(
  'territories',
  { en: englishCountries, vi: vietnameseCountries },
  COUNTRY_CODES,
  USUAL_COUNTRIES,
);

/** Options for a picker or chips, labelled by the strings under `prefix`. */
export const optionsOf = (values, prefix) =>
  values.map((value) => ({ value, label: i18n.t(`${prefix}.${value}`) }));

export const levelOptions = () => optionsOf(LEVELS, 'levels');

export function personName(person) {
  if (!person) return i18n.t('common.deletedMember');
  const { displayName, nameHidden } = person;
  return nameHidden ? i18n.t('common.hiddenMember', { number: displayName }) : displayName;
}

const fold = (text) =>
  text.toLowerCase().normalize('NFD').replace(/\p{M}/gu, '').replaceAll('đ', 'd');

/** Whether each typed word is in the name, with or without its accents. */
export const isNamed = ({ displayName }, typed) =>
  fold(typed)
    .split(' ')
    .every((word) => fold(displayName).includes(word));

/** "Japanese · Secondary", leaving out what is missing. */
export const dotted = (...parts) => parts.filter(Boolean).join(' · ');

/** Nothing for a limited profile. */
export const roleAndCountry = ({ accountType, country }) =>
  accountType && dotted(i18n.t(`accountTypes.${accountType}`), countryName(country));
