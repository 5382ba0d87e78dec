import { createAppLinks } from './appLinks/index.js';
import { createCards } from './cards/index.js';
import { createChat } from './chat/index.js';
import { createFeed } from './feed/index.js';
import { createFiles } from './files/index.js';
import { createForum } from './forum/index.js';
import { createIdentity } from './identity/index.js';
import { createImpact } from './impact/index.js';
import { createJobs } from './jobs/index.js';
import { createLibrary } from './library/index.js';
import { createMail } from './mail/index.js';
import { createModeration } from './moderation/index.js';
import { createNetwork } from './network/index.js';
import { createNews } from './news/index.js';
import { createNotifications } from './notifications/index.js';
import { createPreviews } from './previews/index.js';
import { createPrivacy } from './privacy/index.js';
import { createProfiles } from './profiles/index.js';
import { createSearch } from './search/index.js';
import { createWorkshops } from './workshops/index.js';

// Each domain is handed the services of those above it, which rules out cycles.
const DOMAINS = {
  search: createSearch,
  mail: createMail,
  files: createFiles,
  previews: createPreviews,
  profiles: createProfiles,
  identity: createIdentity,
  notifications: createNotifications,
  network: createNetwork,
  chat: createChat,
  cards: createCards,
  feed: createFeed,
  impact: createImpact,
  forum: createForum,
  library: createLibrary,
  workshops: createWorkshops,
  jobs: createJobs,
  news: createNews,
  moderation: createModeration,
  privacy: createPrivacy,
  appLinks: createAppLinks,
};

/**
 * A domain gives back its `service` and its declarations, such as `tasks` or `notificationKinds`.
 * `declared(name)` merges one declaration across all domains. That is how a shared mechanism learns
 * of the domains below it, so it is called while serving, not while the domains are being made.
 */
export function createDomains(platform) {
  const services = {};
  const declarations = {};
  const declared = (name) => declarations[name] ?? {};

  for (const [name, create] of Object.entries(DOMAINS)) {
    const { service, ...own } = create({ ...platform, ...services, declared });
    services[name] = service;
    for (const [kind, entries] of Object.entries(own))
      declarations[kind] = { ...declared(kind), ...entries };
  }
  return { services, declared };
}
