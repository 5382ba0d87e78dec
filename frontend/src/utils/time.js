import { format } from 'date-fns/format';
import { formatDistanceToNowStrict } from 'date-fns/formatDistanceToNowStrict';
import { enGB } from 'date-fns/locale/en-GB';
import { vi } from 'date-fns/locale/vi';
import { parseISO } from 'date-fns/parseISO';
import i18n from '../locales';
import { MINUTE_MS, WEEK_MS } from './durations';
import { dotted } from './names';

const STYLES = {
  en: { locale: enGB, date: 'd MMM yyyy', month: 'MMM yyyy' },
  vi: { locale: vi, date: 'dd/MM/yyyy', month: 'MM/yyyy' },
};
const style = () => STYLES[i18n.language];

/** An instant shows in local time. A bare date is read as a local day, so it never shifts. */
export const formatAs = (iso, pattern) =>
  format(parseISO(iso), pattern, { locale: style().locale });

export const formatDate = (iso) => formatAs(iso, style().date);
export const formatMonth = (iso) => formatAs(iso, style().month);
export const formatTime = (iso) => formatAs(iso, 'HH:mm');
export const formatDateTime = (iso) => `${formatDate(iso)}, ${formatTime(iso)}`;

export function timeAgo(iso) {
  const age = Date.now() - Date.parse(iso);
  if (age < MINUTE_MS) return i18n.t('common.justNow');
  if (age > WEEK_MS) return formatDate(iso);
  return formatDistanceToNowStrict(iso, { addSuffix: true, locale: style().locale });
}

/** "2 hours ago · Edited" */
export const whenWritten = ({ createdAt, editedAt }) =>
  dotted(timeAgo(createdAt), editedAt && i18n.t('forum.edited'));
