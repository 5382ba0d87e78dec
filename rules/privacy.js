import { z } from 'zod';
import { currentPassword } from './identity.js';

export const deletionInput = z.object({
  password: currentPassword,
  erasePosts: z.boolean().default(false),
});

export const archiveView = z.object({
  downloadUrl: z.string(),
  fileName: z.string(),
  fileCount: z.number(),
  sizeBytes: z.number().describe('Of the stored files. The zip is a little larger.'),
});

export const contactView = z.object({ contactEmail: z.string() });
