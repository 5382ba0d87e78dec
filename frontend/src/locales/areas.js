import * as calendar from './calendar.js';
import * as applications from './applications.js';
import * as catalogue from './catalogue.js';
import * as chat from './chat.js';
import * as collections from './collections.js';
import * as common from './common.js';
import * as downloads from './downloads.js';
import * as editor from './editor.js';
import * as entry from './entry.js';
import * as files from './files.js';
import * as forum from './forum.js';
import * as impact from './impact.js';
import * as jobs from './jobs.js';
import * as library from './library.js';
import * as moderation from './moderation.js';
import * as network from './network.js';
import * as sharing from './sharing.js';
import * as shell from './shell.js';
import * as profile from './profile.js';
import * as reviews from './reviews.js';
import * as previews from './previews.js';
import * as search from './search.js';
import * as settings from './settings.js';
import * as voice from './voice.js';
import * as workshops from './workshops.js';
import * as news from './news.js';
import * as notifications from './notifications.js';
import * as privacy from './privacy.js';
import * as reporting from './reporting.js';

/** Each area exports `en` and `vi`. They are merged deeply, so an area adds its own `errors`. */
export const areas = [
  catalogue,
  chat,
  collections,
  common,
  calendar,
  downloads,
  editor,
  entry,
  files,
  forum,
  library,
  jobs,
  applications,
  reviews,
  previews,
  search,
  moderation,
  network,
  shell,
  profile,
  settings,
  impact,
  sharing,
  voice,
  workshops,
  news,
  notifications,
  privacy,
  reporting,
];
