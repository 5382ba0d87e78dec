import { z } from 'zod';
import { id, line, paragraphs, setOf } from './fields.js';
import { resourceCard } from './library.js';
import { pageQuery } from './paging.js';
import { personView } from './profiles.js';

export const MAX_COLLECTION_SIZE = 100;

const description = paragraphs({ max: 1000 });
const resourceIds = setOf(id, { max: MAX_COLLECTION_SIZE });
const collectionFields = z.object({
  title: line({ min: 1, max: 150 }),
  description,
  shared: z.boolean(),
});

export const collectionInput = collectionFields.extend({
  description: description.default(''),
  shared: z.boolean().default(false),
  resourceIds: resourceIds.default([]),
});
export const collectionChanges = collectionFields.partial();
export const collectionOrder = z.object({ resourceIds });

export const collectionQuery = pageQuery.extend({
  ownerId: id.optional().describe('Without it, gives the shared collections that are not empty.'),
  resourceId: id.optional().describe('Adds `holds`: whether each has this resource.'),
});

const collection = z.object({
  id: z.string(),
  ownerId: z.string(),
  owner: personView.nullable(),
  title: z.string(),
  shared: z.boolean(),
  hidden: z.boolean(),
  createdAt: z.string(),
});

export const collectionCard = collection.extend({
  resourceCount: z.number(),
  firstTitles: z.array(z.string()),
  holds: z.boolean().optional(),
});

export const collectionView = collection.extend({
  description: z.string(),
  editedAt: z.string().nullable(),
  resources: z.array(resourceCard),
});
