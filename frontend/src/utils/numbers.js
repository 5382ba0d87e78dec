import i18n from '../locales';

export const formatNumber = (number, options) => number?.toLocaleString(i18n.language, options);
