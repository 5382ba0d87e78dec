import { z } from 'zod';
import { licence, proficiency, skill, SKILLS, textbook, unit } from './catalogue.js';
import {
  id,
  language,
  level,
  levels,
  line,
  oneOf,
  paragraphs,
  searchText,
  setOf,
  tags,
} from './fields.js';
import { fileClaim, fileView, FORMATS_FOR } from './files.js';
import { pageQuery } from './paging.js';
import { personView } from './profiles.js';
import { passageView } from './search.js';

export const RESOURCE_TYPES = ['lessonPlan', 'lecture', 'video', 'reference'];
export const RESOURCE_SORTS = ['newest', 'rating', 'downloads'];
export const MAX_RESOURCE_TITLE = 150;
export const MAX_STARS = 5;

const type = oneOf(RESOURCE_TYPES);
const description = paragraphs({ max: 5000 });
const skills = setOf(skill, { max: SKILLS.length });

const resourceFields = z.object({
  title: line({ min: 1, max: MAX_RESOURCE_TITLE }),
  description,
  type,
  language,
  levels,
  tags,
  proficiency: proficiency.nullish(),
  skills,
  textbook: textbook.nullish(),
  unit: unit.nullish(),
  licence,
});

export const resourceInput = resourceFields.extend({
  description: description.default(''),
  levels: levels.default([]),
  tags: tags.default([]),
  skills: skills.default([]),
  licence: licence.default('classroom'),
});
export const resourceChanges = resourceFields.partial();

export const uploadInput = z.discriminatedUnion('purpose', [
  fileClaim.extend({ purpose: z.literal('resource').default('resource'), ...resourceInput.shape }),
  fileClaim.extend({ purpose: z.enum(Object.keys(FORMATS_FOR)).exclude(['resource']) }),
]);

export const resourceQuery = pageQuery.extend({
  q: searchText.optional(),
  type: type.optional(),
  language: language.optional(),
  level: level.optional(),
  proficiency: proficiency.optional(),
  skill: skill.optional(),
  textbook: textbook.optional(),
  unit: unit.optional(),
  ownerId: id.optional(),
  // Without keywords, relevance is newest first.
  sort: oneOf(['relevance', ...RESOURCE_SORTS]).default('relevance'),
});

export const ratingInput = z.object({ stars: z.int().min(1).max(MAX_STARS) });

const average = { ratingAvg: z.number(), ratingCount: z.number() };
export const ratingView = z.object({ ...average, myStars: z.number().nullable() });

export const resourceCard = fileView.extend({
  id: z.string(),
  ownerId: z.string(),
  owner: personView.nullable(),
  title: z.string(),
  type: z.string(),
  language: z.string(),
  levels: z.array(z.string()),
  tags: z.array(z.string()),
  proficiency: z.string().nullable(),
  textbook: z.string().nullable(),
  unit: z.string().nullable(),
  ...average,
  downloadCount: z.number(),
  status: z.enum(['uploading', 'ready', 'hidden']),
  hidden: z.boolean(),
  createdAt: z.string(),
  thumbnailUrl: z.string().nullable(),
  passage: passageView.nullish(),
});

export const resourceView = resourceCard.extend({
  ...ratingView.shape,
  description: z.string(),
  skills: z.array(z.string()),
  licence: z.string(),
  commentCount: z.number(),
  saved: z.boolean(),
  editedAt: z.string().nullable(),
  downloadUrl: z.string().nullable(),
});

const commentFields = z.object({ text: paragraphs({ min: 1, max: 2000 }), taught: z.boolean() });
export const commentInput = commentFields.extend({ taught: z.boolean().default(false) });
export const commentChanges = commentFields.partial();

export const commentView = z.object({
  id: z.string(),
  resourceId: z.string(),
  authorId: z.string(),
  author: personView.nullable(),
  text: z.string(),
  taught: z.boolean(),
  hidden: z.boolean(),
  createdAt: z.string(),
  editedAt: z.string().nullable(),
});
