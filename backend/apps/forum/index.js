import { threadCard } from '@chalkbridge/rules/forum';
import { cardKinds } from './cardKinds.js';
import { contentKinds } from './contentKinds.js';
import { feedSections } from './feedSections.js';
import { memberData } from './memberData.js';
import { notificationKinds } from './notificationKinds.js';
import { createForumPresenter } from './presenter.js';
import { createReplyService } from './replyService.js';
import { replyRoutes, threadRoutes } from './routes.js';
import { createThreadSearch } from './threadSearch.js';
import { createThreadService } from './threadService.js';

export function createForum(context) {
  const presenter = createForumPresenter(context);
  const threadSearch = createThreadSearch(context);
  const threads = createThreadService(context, presenter, threadSearch);
  const replies = createReplyService(context, presenter, threadSearch);
  threadRoutes(context.routes, threads);
  replyRoutes(context.routes, replies);
  return {
    service: { threads, replies },
    searchKinds: { threads: { card: threadCard, page: threads.list } },
    feedSections: feedSections(context, presenter),
    notificationKinds,
    cardKinds,
    contentKinds: contentKinds(context, replies),
    memberData: memberData(context, threadSearch),
  };
}
