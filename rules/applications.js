import { z } from 'zod';
import { id, oneOf, paragraphs, searchText, setOf } from './fields.js';
import { fileKey, fileView } from './files.js';
import { pageQuery } from './paging.js';
import { personCard, personView } from './profiles.js';

/** The statuses that an organisation gives. */
export const REVIEW_STATUSES = ['viewed', 'shortlisted', 'hired', 'rejected'];
export const APPLICATION_STATUSES = ['submitted', ...REVIEW_STATUSES, 'withdrawn'];
export const MAX_REVIEWED_AT_ONCE = 200;

export const applicationInput = z.object({
  coverNote: paragraphs({ max: 2000 }).default(''),
  resumeKey: fileKey,
});

export const noteInput = z.object({ note: paragraphs({ max: 2000 }) });

/** The organisation sets `status` and `note`. The applicant withdraws or replaces the resume. */
export const applicationChanges = noteInput
  .extend({ status: oneOf([...REVIEW_STATUSES, 'withdrawn']), resumeKey: fileKey })
  .partial();

export const reviewInput = z.object({
  ids: setOf(id, { min: 1, max: MAX_REVIEWED_AT_ONCE }),
  status: oneOf(REVIEW_STATUSES),
});

export const reviewResult = z.object({ changedIds: z.array(z.string()) });

export const applicationQuery = pageQuery.extend({
  status: oneOf(APPLICATION_STATUSES).optional(),
});

export const applicantQuery = applicationQuery.extend({
  q: searchText.optional().describe('Words of a name or of an expertise, in any order.'),
});

/** Only the organisation gets `note`. `jobTitle` is null while the job is hidden from the reader. */
export const applicationCard = z.object({
  id: z.string(),
  jobId: z.string(),
  jobTitle: z.string().nullable(),
  orgId: z.string(),
  organisation: personView.nullable(),
  applicantId: z.string(),
  applicant: personCard,
  status: z.enum(APPLICATION_STATUSES),
  coverNote: z.string(),
  note: z.string().optional(),
  resumeKey: z.string().nullable(),
  resumeUrl: z.string().nullable(),
  createdAt: z.string(),
});

export const applicationView = applicationCard.extend({
  resume: fileView.nullable(),
  conversationId: z.string().nullable(),
});

export const lastResumeView = z.object({ resume: fileView.nullable() });
