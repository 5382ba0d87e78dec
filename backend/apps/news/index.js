import { newsCard } from '@chalkbridge/rules/news';
import { createAnnouncer } from './announcer.js';
import { createEditorService } from './editorService.js';
import { memberData } from './memberData.js';
import { notificationKinds } from './notificationKinds.js';
import { createNewsPresenter } from './presenter.js';
import { createReaderService } from './readerService.js';
import { createReviewService } from './reviewService.js';
import { newsRoutes } from './routes.js';

export function createNews(context) {
  const presenter = createNewsPresenter(context);
  const announcer = createAnnouncer(context);
  const reader = createReaderService(context, presenter);
  const editor = createEditorService(context, presenter, announcer);
  const service = { reader, editor, review: createReviewService(context, presenter, announcer) };
  newsRoutes(context.routes, service);
  return {
    service,
    feedSections: { news: { card: newsCard, list: reader.listForHome } },
    searchKinds: { news: { card: newsCard, page: reader.list } },
    notificationKinds,
    memberData: memberData(context, editor),
    tasks: { remindOfEvent: announcer.remind },
  };
}
