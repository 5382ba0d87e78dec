import { existsSync } from 'node:fs';
import path from 'node:path';

/**
 * A phone build talks to the server at PUBLIC_URL, and opens that server's links under /app/.
 * The web app needs no address. Expo does not say which of them it is building, but a phone build
 * has a native project: prebuild, Gradle and Xcode each read this file once that exists.
 */
export default function withServer({ config, projectRoot }) {
  if (!process.env.PUBLIC_URL?.startsWith('https://')) {
    if (!['android', 'ios'].some((name) => existsSync(path.join(projectRoot, name)))) return config;
    throw new Error(
      'A phone build needs its server. Put PUBLIC_URL=https://YOUR-SERVER in frontend/.env',
    );
  }

  const { origin, hostname } = new URL(process.env.PUBLIC_URL);
  const appLinks = {
    action: 'VIEW',
    autoVerify: true,
    category: ['BROWSABLE', 'DEFAULT'],
    data: [{ scheme: 'https', host: hostname, pathPrefix: '/app/' }],
  };
  return {
    ...config,
    extra: { ...config.extra, serverUrl: origin },
    ios: { ...config.ios, associatedDomains: [`applinks:${hostname}`] },
    android: { ...config.android, intentFilters: [appLinks] },
  };
}
