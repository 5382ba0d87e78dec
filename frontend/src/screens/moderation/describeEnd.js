import i18n from '../../locales';
import { formatDateTime } from '../../utils/time';

export const describeEnd = (until) =>
  until
    ? i18n.t('moderation.until', { end: formatDateTime(until) })
    : i18n.t('moderation.periods.open');
