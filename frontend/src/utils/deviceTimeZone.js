import { timeZone } from '@chalkbridge/rules/fields';
import { getCalendars } from 'expo-localization';

/** Undefined when the device names no real zone, which must not stop anyone from signing in. */
export const deviceTimeZone = () => timeZone.safeParse(getCalendars()[0]?.timeZone).data;
