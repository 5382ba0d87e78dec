import { proficienciesFor, proficiencyName } from '@chalkbridge/rules/proficiencies';
import i18n from '../locales';
import { dotted, languageName } from './names';
import { formatNumber } from './numbers';

export const TYPE_LOOKS = {
  lessonPlan: { icon: 'clipboard-outline', tone: 'primary' },
  lecture: { icon: 'easel-outline', tone: 'warning' },
  video: { icon: 'play-circle-outline', tone: 'info' },
  reference: { icon: 'book-outline', tone: 'success' },
};

/** "Japanese · JLPT N3 · University" */
export const audienceOf = ({ language, proficiency, levels }) =>
  dotted(
    languageName(language),
    proficiencyName(proficiency),
    levels.map((level) => i18n.t(`levels.${level}`)).join(', '),
  );

export const unitName = (unit) =>
  /^\d/.test(unit) ? i18n.t('catalogue.numberedUnit', { unit }) : unit;

/** "Global Success 10 · Unit 3" */
export const placeInBook = ({ textbook, unit }) => dotted(textbook, unit && unitName(unit));

export const proficiencyOptions = (languages) =>
  [...new Set(languages.flatMap(proficienciesFor))].map((value) => ({
    value,
    label: proficiencyName(value),
  }));

export const formatRating = (average) => formatNumber(average, { minimumFractionDigits: 1 });
