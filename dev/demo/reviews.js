import { collectionInput } from '@chalkbridge/rules/collections';
import { commentInput } from '@chalkbridge/rules/library';
import { COLLECTIONS, REVIEWS } from './content/reviews.js';

const reviewing = ({ of, by, daysAgo, stars, saves, ...comment }) => ({
  daysAgo,
  async happen({ services, members, resources }) {
    const { reactions, comments } = services.library;
    const [member, { id }] = [members[by], resources[of]];
    await reactions.countDownload(member, id);
    if (stars) await reactions.rate(member, id, stars);
    if (saves) await reactions.save(member, id);
    if (comment.text) await comments.add(member, id, commentInput.parse(comment));
  },
});

const collecting = ({ by, daysAgo, holds, ...fields }) => ({
  daysAgo,
  happen: ({ services, members, resources }) =>
    services.library.collections.create(
      members[by],
      collectionInput.parse({ ...fields, resourceIds: holds.map((key) => resources[key].id) }),
    ),
});

export const reviewEvents = [...REVIEWS.map(reviewing), ...COLLECTIONS.map(collecting)];
