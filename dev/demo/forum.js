import { replyInput, threadInput } from '@chalkbridge/rules/forum';
import { THREADS_IN_ENGLISH } from './content/threadsInEnglish.js';
import { THREADS_IN_VIETNAMESE } from './content/threadsInVietnamese.js';

function threadEvents([key, { by, daysAgo, replies = [], upvotes = [], ...thread }]) {
  const start = {
    daysAgo,
    async happen({ services, members, threads }) {
      threads[key] = await services.forum.threads.start(members[by], threadInput.parse(thread));
    },
  };
  const reply = ([name, hoursLater, bodyHtml]) => ({
    daysAgo: daysAgo - hoursLater / 24,
    happen: ({ services, members, threads }) =>
      services.forum.replies.add(members[name], threads[key].id, replyInput.parse({ bodyHtml })),
  });
  const upvote = (name) => ({
    daysAgo: daysAgo * 0.9,
    happen: ({ services, members, threads }) =>
      services.forum.reactions.upvoteThread(members[name], threads[key].id, true),
  });
  return [start, ...replies.map(reply), ...upvotes.map(upvote)];
}

export const forumEvents = [THREADS_IN_ENGLISH, THREADS_IN_VIETNAMESE]
  .flatMap(Object.entries)
  .flatMap(threadEvents);
