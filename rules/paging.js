import { z } from 'zod';

export const PAGE_SIZE = 20;
export const MAX_PAGE_SIZE = 100;

export const pageQuery = z.object({
  cursor: z.string().max(1000).optional(),
  limit: z.coerce.number().int().min(1).max(MAX_PAGE_SIZE).default(PAGE_SIZE),
});

export const pageOf = (item) =>
  z.object({ items: z.array(item), nextCursor: z.string().nullable() });
