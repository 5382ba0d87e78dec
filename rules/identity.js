import { z } from 'zod';
import { characters, oneOf, timeZone } from './fields.js';
import { profileView } from './profiles.js';
import { LOCALES } from './vocabulary.js';

// Text that is copied from a contact card or a chat brings invisible marks with it.
const asSeen = (text) => text.normalize('NFKC').replace(/\p{Cf}/gu, '');

export const email = characters({ min: 1, max: 254 }, (text) =>
  asSeen(text).trim().toLowerCase(),
).pipe(z.email());
export const newPassword = characters({ min: 8, max: 256 });
export const currentPassword = characters({ min: 1, max: 256 });

export const CODE_DIGITS = 8;
export const CODE_MINUTES = 15;

// A pasted code brings spaces, and a Japanese keyboard types full-width digits.
const code = characters({ min: 1, max: 64 }, (text) => asSeen(text).replace(/[\s-]/g, '')).refine(
  (text) => text.length === CODE_DIGITS && /^\d+$/.test(text),
  'bad_code',
);

const device = { locale: oneOf(LOCALES).optional(), timeZone: timeZone.optional() };

export const signUpInput = z.object({ email, password: newPassword, ...device });
export const signInInput = z.object({ email, password: currentPassword, ...device });
export const refreshInput = z.object({ refreshToken: characters({ max: 200 }).optional() });
export const accountChanges = z.object(device);
export const resetInput = z.object({ email });
export const resetConfirmInput = z.object({ email, code, password: newPassword });
export const passwordChangeInput = z.object({ currentPassword, newPassword });
export const addressChangeInput = z.object({ email, password: currentPassword });
export const codeInput = z.object({ code });

export const accountView = z.object({
  id: z.string(),
  email: z.string(),
  emailConfirmed: z.boolean(),
  role: z.enum(['member', 'moderator']),
  status: z.enum(['active', 'suspended']),
  suspension: z
    .object({
      reason: z.string().nullable(),
      until: z.string().nullable(),
      contactEmail: z.string(),
    })
    .nullable(),
  locale: z.enum(LOCALES),
  timeZone: z.string(),
  createdAt: z.string(),
  profile: profileView.nullable(),
});

export const signInView = z.object({
  accessToken: z.string(),
  refreshToken: z.string().optional(),
  user: accountView,
});
