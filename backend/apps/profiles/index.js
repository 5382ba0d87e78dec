import { contentKinds } from './contentKinds.js';
import { createEntryService } from './entryService.js';
import { memberData } from './memberData.js';
import { createProfilePresenter } from './presenter.js';
import { profileParts } from './profileParts.js';
import { entryRoutes, profileRoutes } from './routes.js';
import { createProfileService } from './service.js';

export { IS_PUBLIC, notHidden, profileShownTo } from './privacy.js';
export { person, personForModerators, shownName } from './queries.js';
export { PERSON_KIND, searchDocumentOf } from './searchDocument.js';

export function createProfiles(context) {
  const profiles = createProfileService(context, createProfilePresenter(context));
  const entries = createEntryService(context);
  profileRoutes(context.routes, profiles);
  entryRoutes(context.routes, entries);
  return {
    service: { ...profiles, entries },
    profileParts,
    contentKinds: contentKinds(context),
    memberData: memberData(context),
  };
}
