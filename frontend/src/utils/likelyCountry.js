import { COUNTRY_CODES } from '@chalkbridge/rules/vocabulary';

// Asia/Bangkok is left out, because Windows gives it to Hanoi too.
const COUNTRY_OF_ZONE = {
  'Asia/Ho_Chi_Minh': 'VN',
  'Asia/Saigon': 'VN',
  'Asia/Tokyo': 'JP',
  'Asia/Seoul': 'KR',
  'Asia/Shanghai': 'CN',
  'Asia/Taipei': 'TW',
  'Asia/Manila': 'PH',
};

/** The clock says where a member lives, while their languages may only say where they come from. */
export function likelyCountry(timeZone, locales) {
  // Devices all over the world are left on American English.
  const isTelling = (region) => region !== 'US' || timeZone?.startsWith('America/');
  const regions = locales.map(({ regionCode }) => regionCode).filter(isTelling);
  return COUNTRY_OF_ZONE[timeZone] ?? regions.find((code) => COUNTRY_CODES.includes(code)) ?? null;
}
