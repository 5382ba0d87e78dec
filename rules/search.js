import { z } from 'zod';

/** The words round a match, as written. Each highlight is a `[start, end]` to give to `slice`. */
export const passageView = z.object({
  text: z.string(),
  highlights: z.array(z.tuple([z.number(), z.number()])),
});
