import { z } from 'zod';
import {
  id,
  language,
  level,
  levels,
  line,
  oneOf,
  paragraphs,
  searchText,
  tags,
} from './fields.js';
import { fileClaim, fileView, FORMATS_FOR } from './files.js';
import { pageQuery } from './paging.js';
import { personView } from './profiles.js';

export const RESOURCE_TYPES = ['lessonPlan', 'lecture', 'video', 'reference'];
export const MAX_RESOURCE_TITLE = 150;

const type = oneOf(RESOURCE_TYPES);

export const resourceInput = z.object({
  title: line({ min: 1, max: MAX_RESOURCE_TITLE }),
  description: paragraphs({ max: 5000 }).default(''),
  type,
  language,
  levels: levels.default([]),
  tags: tags.default([]),
});

export const uploadInput = z.discriminatedUnion('purpose', [
  fileClaim.extend({ purpose: z.literal('resource').default('resource'), ...resourceInput.shape }),
  fileClaim.extend({ purpose: z.enum(Object.keys(FORMATS_FOR)).exclude(['resource']) }),
]);

export const resourceQuery = pageQuery.extend({
  q: searchText.optional(),
  type: type.optional(),
  language: language.optional(),
  level: level.optional(),
  ownerId: id.optional(),
});

export const resourceCard = fileView.extend({
  id: z.string(),
  ownerId: z.string(),
  owner: personView.nullable(),
  title: z.string(),
  type: z.string(),
  language: z.string(),
  levels: z.array(z.string()),
  tags: z.array(z.string()),
  status: z.enum(['uploading', 'ready', 'hidden']),
  hidden: z.boolean(),
  createdAt: z.string(),
});

export const resourceView = resourceCard.extend({
  description: z.string(),
  downloadUrl: z.string().nullable(),
});
