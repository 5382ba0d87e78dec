import { hasStarted } from '@chalkbridge/rules/workshops';
import i18n from '../locales';
import { languageNames } from './names';
import { formatAs, formatTime } from './time';

/** The offset on that date, which summer time may make different from today's. */
export const zoneAt = (iso) => formatAs(iso, 'O');

export const weekdayOf = ({ startsAt }) => formatAs(startsAt, 'EEEE');

export const hoursOf = ({ startsAt, endsAt }) => `${formatTime(startsAt)}–${formatTime(endsAt)}`;

export const languagesOf = ({ languages }) =>
  languageNames(languages) || i18n.t('workshops.allLanguages');

/** Nothing once the waiting list can no longer move. */
export const queueOf = (workshop) =>
  workshop.waitingCount > 0 &&
  workshop.status === 'scheduled' &&
  !hasStarted(workshop) &&
  i18n.t('workshops.waiting', { count: workshop.waitingCount });
