import path from 'node:path';
import { z } from 'zod';

const required = z.string({ error: 'is missing' });
const address = (protocol, example) =>
  required.pipe(z.url({ protocol, error: `must look like ${example}` }));

const environment = z
  .object({
    DATABASE_URL: required.regex(
      /^postgres(ql)?:\/\//,
      'must look like postgres://user:password@host/database',
    ),
    TOKEN_SECRET: required.refine(
      (secret) => secret.length >= 32 && new Set(secret).size >= 10,
      'is weak: use 32 or more random characters, such as the output of `openssl rand -hex 32`',
    ),
    PUBLIC_URL: address(/^https?$/, 'https://chalkbridge.example'),
    SMTP_URL: address(/^smtps?$/, 'smtps://user:password@host'),
    MAIL_FROM: required.regex(/\S@\S/, 'must hold an e-mail address'),
    CONTACT_EMAIL: z.string().optional(),
    HOST: z.string().default('127.0.0.1'),
    PORT: z.coerce.number({ error: 'must be a number' }).int().min(0).max(65535).default(4000),
    FILES_DIR: z.string().default('data/files'),
    TRUST_PROXY: z.string().optional(),
    LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  })
  .refine((env) => env.TRUST_PROXY || !/^https:/i.test(env.PUBLIC_URL), {
    path: ['TRUST_PROXY'],
    error: "is missing: behind https, every member would share the proxy's rate limit",
    when: () => true,
  });

export class SettingsError extends Error {}

export function readSettings(variables) {
  const given = Object.entries(variables).filter(([, value]) => value?.trim());
  const { data: env, error } = environment.safeParse(Object.fromEntries(given));
  if (error)
    throw new SettingsError(
      error.issues.map((issue) => `${issue.path[0]} ${issue.message}`).join('\n'),
    );
  return {
    databaseUrl: env.DATABASE_URL,
    tokenSecret: env.TOKEN_SECRET,
    publicUrl: new URL(env.PUBLIC_URL).origin,
    smtpUrl: env.SMTP_URL,
    mailFrom: env.MAIL_FROM,
    contactEmail: env.CONTACT_EMAIL ?? env.MAIL_FROM.match(/[^\s<]+@[^\s>]+/)[0],
    host: env.HOST,
    port: env.PORT,
    filesDir: path.resolve(env.FILES_DIR),
    trustProxy: /^\d+$/.test(env.TRUST_PROXY)
      ? Number(env.TRUST_PROXY)
      : (env.TRUST_PROXY ?? false),
    logLevel: env.LOG_LEVEL,
  };
}
