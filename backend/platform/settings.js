import { isIP } from 'node:net';
import path from 'node:path';
import { z } from 'zod';

const FINGERPRINT = /[\dA-F]{2}(?::[\dA-F]{2}){31}/gi;

const required = z.string({ error: 'is missing' });
const address = (protocol, example) =>
  required.pipe(z.url({ protocol, error: `must look like ${example}` }));

// Express would take "true" to mean every hop, and so believe any address that a client claims.
const PROXY_COUNTS = { true: '1', false: '0' };
const NAMED_RANGES = ['loopback', 'linklocal', 'uniquelocal'];
const isRange = (text) => NAMED_RANGES.includes(text) || isIP(text.split('/')[0]) > 0;

const proxies = z
  .string()
  .trim()
  .toLowerCase()
  .overwrite((text) => PROXY_COUNTS[text] ?? text)
  .refine(
    (text) => /^\d+$/.test(text) || text.split(/ *, */).every(isRange),
    'must be the number of proxies in front, or their addresses',
  );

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
    TRUST_PROXY: proxies.optional(),
    IOS_APP_ID: z
      .string()
      .regex(/^[A-Z\d]{10}\.\S+$/, 'must look like ABCDE12345.org.chalkbridge.app')
      .optional(),
    ANDROID_PACKAGE: z.string().default('org.chalkbridge.app'),
    ANDROID_CERT_SHA256: z
      .string()
      .regex(FINGERPRINT, 'must be 32 pairs, such as 14:6D:E9:…')
      .optional(),
    LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  })
  .refine((env) => env.TRUST_PROXY || !/^https:/i.test(env.PUBLIC_URL), {
    path: ['TRUST_PROXY'],
    error: "is missing: behind https, every member would share the proxy's rate limit",
    when: () => true,
  });

const s3Environment = z.object({
  S3_ENDPOINT: address(/^https?$/, 'https://s3.chalkbridge.example'),
  S3_BUCKET: required.regex(/^[\w.-]+$/, "must be a bucket's name"),
  S3_ACCESS_KEY_ID: required,
  S3_SECRET_ACCESS_KEY: required,
  S3_REGION: z.string().default('us-east-1'),
});

export class SettingsError extends Error {}

function read(schema, variables) {
  const given = Object.entries(variables).filter(([, value]) => value?.trim());
  const { data, error } = schema.safeParse(Object.fromEntries(given));
  if (error)
    throw new SettingsError(
      error.issues.map((issue) => `${issue.path[0]} ${issue.message}`).join('\n'),
    );
  return data;
}

/** One of them asks for all, so that a forgotten one never sends files to a local folder. */
export function readS3Settings(variables) {
  if (!Object.keys(s3Environment.shape).some((name) => variables[name]?.trim())) return undefined;
  const env = read(s3Environment, variables);
  return {
    endpoint: env.S3_ENDPOINT,
    bucket: env.S3_BUCKET,
    accessKeyId: env.S3_ACCESS_KEY_ID,
    secretAccessKey: env.S3_SECRET_ACCESS_KEY,
    region: env.S3_REGION,
  };
}

export function readSettings(variables) {
  const env = read(environment, variables);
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
    s3: readS3Settings(variables),
    trustProxy: /^\d+$/.test(env.TRUST_PROXY)
      ? Number(env.TRUST_PROXY)
      : (env.TRUST_PROXY ?? false),
    phoneApps: {
      ios: env.IOS_APP_ID && { appId: env.IOS_APP_ID },
      android: env.ANDROID_CERT_SHA256 && {
        packageName: env.ANDROID_PACKAGE,
        fingerprints: env.ANDROID_CERT_SHA256.toUpperCase().match(FINGERPRINT),
      },
    },
    logLevel: env.LOG_LEVEL,
  };
}
