import { resourceCard } from '@chalkbridge/rules/library';
import { cardKinds } from './cardKinds.js';
import { collectionRoutes } from './collectionRoutes.js';
import { createCollectionService } from './collectionService.js';
import { commentRoutes } from './commentRoutes.js';
import { createCommentService } from './commentService.js';
import { contentKinds } from './contentKinds.js';
import { impactMeasures } from './impactMeasures.js';
import { memberData } from './memberData.js';
import { notificationKinds } from './notificationKinds.js';
import { createLibraryPresenter } from './presenter.js';
import { reactionRoutes } from './reactionRoutes.js';
import { createReactionService } from './reactionService.js';
import { resourceRoutes } from './routes.js';
import { createResourceService } from './service.js';

export function createLibrary(context) {
  const presenter = createLibraryPresenter(context);
  const resources = createResourceService(context, presenter);
  const reactions = createReactionService(context, presenter);
  const comments = createCommentService(context, presenter);
  const collections = createCollectionService(context, presenter);
  resourceRoutes(context.routes, resources);
  reactionRoutes(context.routes, reactions);
  commentRoutes(context.routes, comments);
  collectionRoutes(context.routes, collections);
  return {
    service: { ...resources, reactions, comments, collections },
    feedSections: { resources: { card: resourceCard, list: resources.listForHome } },
    searchKinds: { resources: { card: resourceCard, page: resources.list } },
    notificationKinds,
    cardKinds,
    impactMeasures,
    contentKinds: contentKinds(context),
    memberData: memberData(context),
  };
}
