import { threadCard } from '@chalkbridge/rules/forum';
import { cardKinds } from './cardKinds.js';
import { createBodies } from './bodies.js';
import { contentKinds } from './contentKinds.js';
import { memberData } from './memberData.js';
import { bestAnswersBy } from './memberQueries.js';
import { notificationKinds } from './notificationKinds.js';
import { createForumPresenter } from './presenter.js';
import { reactionRoutes } from './reactionRoutes.js';
import { createReactionService } from './reactionService.js';
import { createReplyService } from './replyService.js';
import { replyRoutes, threadRoutes } from './routes.js';
import { createThreadSearch } from './threadSearch.js';
import { createThreadService } from './threadService.js';

export { presentBody } from './embeds.js';
export { mentioned, storedFiles } from './postColumns.js';

export function createForum(context) {
  const presenter = createForumPresenter(context);
  const threadSearch = createThreadSearch(context);
  const parts = { presenter, threadSearch, bodies: createBodies(context) };
  const threads = createThreadService(context, parts);
  const replies = createReplyService(context, parts);
  const reactions = createReactionService(context, threads);
  threadRoutes(context.routes, threads);
  replyRoutes(context.routes, replies);
  reactionRoutes(context.routes, reactions);
  return {
    service: { threads, replies, reactions },
    searchKinds: { threads: { card: threadCard, page: threads.list } },
    feedSections: { threads: { card: threadCard, list: threads.listForHome } },
    notificationKinds,
    cardKinds,
    impactMeasures: { bestAnswers: bestAnswersBy },
    contentKinds: contentKinds(context, threads, replies),
    memberData: memberData(context, threadSearch),
  };
}
