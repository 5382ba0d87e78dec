import { newsInput } from '@chalkbridge/rules/news';
import { NEWS_ITEMS } from './content/news.js';

const VIETNAM_OFFSET_HOURS = 7;

function asEvent({ inDays, hours, location }) {
  const [eventStart, eventEnd] = hours.map((hour) =>
    new Date(
      new Date().setUTCHours(inDays * 24 + hour - VIETNAM_OFFSET_HOURS, 0, 0, 0),
    ).toISOString(),
  );
  return { kind: 'event', eventStart, eventEnd, location };
}

export const newsEvents = NEWS_ITEMS.map(
  ({ daysAgo, by, event, awaitsReview, followers = [], ...words }) => ({
    daysAgo,
    async happen({ services: { news }, members }) {
      const input = newsInput.parse({ kind: 'news', ...words, ...(event && asEvent(event)) });
      const item = await news.editor.create(members[by], input);
      if (item.status === 'submitted' && !awaitsReview)
        await news.review.publish(members.moderator, item.id, item);
      for (const name of followers) await news.reader.setFollowing(members[name], item.id, true);
    },
  }),
);
