import { foundPerson } from '@chalkbridge/rules/network';
import { createDirectoryService } from './directoryService.js';
import { memberData } from './memberData.js';
import { notificationKinds } from './notificationKinds.js';
import { createPairService } from './pairService.js';
import { createNetworkPresenter } from './presenter.js';
import { profileParts } from './profileParts.js';
import { directoryRoutes, pairRoutes } from './routes.js';

export function createNetwork(context) {
  const pairs = createPairService(context);
  const directory = createDirectoryService(context, createNetworkPresenter(context));
  directoryRoutes(context.routes, directory);
  pairRoutes(context.routes, pairs);
  return {
    service: pairs,
    notificationKinds,
    profileParts,
    searchKinds: { people: { card: foundPerson, page: directory.findPeople } },
    memberData: memberData(context),
  };
}
