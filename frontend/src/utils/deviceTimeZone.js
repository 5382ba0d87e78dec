import { isTimeZone } from '@chalkbridge/rules/timeZones';
import { getCalendars } from 'expo-localization';

/** Undefined when the device names no real zone, which must not stop anyone from signing in. */
export const deviceTimeZone = () =>
  getCalendars()
    .map((calendar) => calendar.timeZone)
    .find(isTimeZone);
