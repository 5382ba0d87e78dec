import { isToday } from 'date-fns/isToday';
import { isYesterday } from 'date-fns/isYesterday';
import i18n from '../../locales';
import { formatDate, formatTime } from '../../utils/time';

export function dayName(iso) {
  if (isToday(iso)) return i18n.t('chat.today');
  return isYesterday(iso) ? i18n.t('chat.yesterday') : formatDate(iso);
}

export const shortMoment = (iso) => (isToday(iso) ? formatTime(iso) : dayName(iso));
