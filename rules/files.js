import { z } from 'zod';
import { characters, id } from './fields.js';

export * from './fileFormats.js';

// Folders, control characters, and the marks that make "fdp.exe" read as "exe.pdf".
const NOT_IN_A_NAME = /^.*[/\\]|[\p{Cc}\u202a-\u202e\u2066-\u2069]/gsu;

export const fileClaim = z.object({
  fileName: characters({ min: 1, max: 255 }, (name) => name.replace(NOT_IN_A_NAME, '').trim()),
  mimeType: characters({ max: 255 }).nullish(),
  sizeBytes: z.int().min(0),
  durationMs: z.int32().min(1).nullish(),
});

export const fileKey = id;

/** In a form, a file on the device that is still to be sent. */
export const chosenFile = z.custom(Boolean, 'file_required');

export const uploadTicket = z.object({ id: z.string(), uploadUrl: z.string() });

export const fileView = z.object({
  fileKey: z.string(),
  fileName: z.string(),
  mimeType: z.string(),
  sizeBytes: z.number(),
});

/** Only a picture has a width and a height, and only a recording a duration. */
export const confirmedFile = fileView.extend({
  url: z.string(),
  width: z.number().nullable(),
  height: z.number().nullable(),
  durationMs: z.number().nullable(),
});
