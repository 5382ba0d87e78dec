import i18n from '../../../locales';
import { dotted, languageName } from '../../../utils/names';
import { formatDate, formatDateTime } from '../../../utils/time';

/** How each kind of card looks, and its `facts` as one line. */
export const CARD_LOOKS = {
  resource: {
    icon: 'document-text-outline',
    tone: 'primary',
    describe: ({ type, language }) =>
      dotted(i18n.t(`library.types.${type}`), languageName(language)),
  },
  thread: {
    icon: 'chatbubbles-outline',
    tone: 'info',
    describe: ({ language, replyCount }) =>
      dotted(languageName(language), i18n.t('forum.replies', { count: replyCount })),
  },
  job: {
    icon: 'briefcase-outline',
    tone: 'success',
    describe: ({ language, closed, deadline }) =>
      dotted(
        languageName(language),
        closed ? i18n.t('jobs.closed') : i18n.t('jobs.applyBy', { date: formatDate(deadline) }),
      ),
  },
  workshop: {
    icon: 'easel-outline',
    tone: 'warning',
    describe: ({ cancelled, startsAt }) =>
      cancelled ? i18n.t('workshops.standings.cancelled') : formatDateTime(startsAt),
  },
};
