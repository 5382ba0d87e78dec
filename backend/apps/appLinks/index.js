import { z } from 'zod';
import { found } from '../../platform/refusal.js';

const STATEMENTS = [
  {
    path: '/.well-known/apple-app-site-association',
    summary: "Which iOS app may open this server's links",
    phone: 'ios',
    state: ({ appId }) => ({
      applinks: { details: [{ appIDs: [appId], components: [{ '/': '/app/*' }] }] },
    }),
  },
  {
    path: '/.well-known/assetlinks.json',
    summary: "Which Android app may open this server's links",
    phone: 'android',
    state: ({ packageName, fingerprints }) => [
      {
        relation: ['delegate_permission/common.handle_all_urls'],
        target: {
          namespace: 'android_app',
          package_name: packageName,
          sha256_cert_fingerprints: fingerprints,
        },
      },
    ],
  },
];

/** A phone opens an https link in an app only when the link's server vouches for that app. */
export function createAppLinks({ routes, settings }) {
  for (const { path, summary, phone, state } of STATEMENTS) {
    routes.get(path, { summary, access: 'public', returns: z.unknown() }, () =>
      state(found(settings.phoneApps[phone])),
    );
  }
  return {};
}
