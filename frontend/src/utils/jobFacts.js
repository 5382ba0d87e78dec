import i18n from '../locales';
import { countryName } from './names';

export const locationOf = ({ city, country }) =>
  [city, countryName(country)].filter(Boolean).join(', ');

function shapeOfPay(min, max) {
  if (!min) return 'upTo';
  if (!max) return 'from';
  return min === max ? 'exact' : 'range';
}

/** "15,000,000–20,000,000 VND a month", or undefined when the job names no pay. */
export function describePay({ payMin: min, payMax: max, payCurrency: currency, payPeriod }) {
  if (!min && !max) return undefined;
  const rate = i18n.t(`jobs.payRates.${payPeriod}`, { currency });
  const minimumFractionDigits = min % 1 || max % 1 ? 2 : 0;
  return i18n.t(`jobs.payShapes.${shapeOfPay(min, max)}`, {
    min,
    max,
    rate,
    minimumFractionDigits,
  });
}

export const countApplicants = ({ applicantCounts }) =>
  Object.values(applicantCounts ?? {}).reduce((sum, count) => sum + count, 0);
