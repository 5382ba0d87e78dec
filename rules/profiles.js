import { z } from 'zod';
import { country, id, languages, levels, line, oneOf, paragraphs, tags } from './fields.js';

export const ACCOUNT_TYPES = ['teacher', 'student', 'organisation', 'enthusiast'];
export const VISIBILITIES = ['public', 'connections'];

export const profileChanges = z
  .object({
    accountType: oneOf(ACCOUNT_TYPES),
    displayName: line({ min: 1, max: 80 }),
    country,
    languages: languages.min(1),
    levels,
    expertise: tags,
    bio: paragraphs({ max: 1000 }),
    studyProgramme: line({ max: 150 }).nullable(),
    visibility: oneOf(VISIBILITIES),
    photoKey: id.nullable(),
  })
  .partial();

export const profileInput = profileChanges.required({
  accountType: true,
  displayName: true,
  country: true,
  languages: true,
});

export const byUserId = z.object({ userId: id });

/** A member wherever they appear beside their content. Every member may see these fields. */
export const personView = z.object({
  userId: z.string(),
  displayName: z.string(),
  photoUrl: z.string().nullable(),
  nameHidden: z.boolean().optional(),
});

export const profileView = personView.extend({
  photoKey: z.string().nullable(),
  accountType: z.enum(ACCOUNT_TYPES),
  country: z.string(),
  languages: z.array(z.string()),
  levels: z.array(z.string()),
  expertise: z.array(z.string()),
  bio: z.string(),
  studyProgramme: z.string().nullable(),
  visibility: z.enum(VISIBILITIES),
  verified: z.boolean(),
  hidden: z.boolean(),
});

/** Someone's profile as the viewer may see it. A `limited` one has only name, photo and languages. */
export const profilePage = profileView.partial().extend({
  ...personView.shape,
  languages: profileView.shape.languages,
  limited: z.boolean(),
});

export const personCard = profilePage.omit({
  photoKey: true,
  bio: true,
  studyProgramme: true,
  visibility: true,
  hidden: true,
});
