import { z } from 'zod';
import { pageOf } from './paging.js';

const PREVIEW_PROBLEMS = ['password', 'tooHeavy', 'unreadable', 'empty'];

const drawing = z.object({
  url: z.string(),
  zoomUrl: z.string(),
  width: z.number(),
  height: z.number(),
  text: z.string(),
});

/** A PDF's page is a `drawing`. A slide, or a stretch of a Word document, is `html`. */
const previewPage = z.object({
  number: z.number(),
  drawing: drawing.nullable(),
  html: z.string().nullable(),
});

/** The file has `totalPages`, of which the preview holds the first `pageCount`. */
export const previewView = pageOf(previewPage).extend({
  status: z.enum(['waiting', 'ready', 'unavailable']),
  problem: z.enum(PREVIEW_PROBLEMS).nullable(),
  format: z.string(),
  pageCount: z.number(),
  totalPages: z.number(),
});
