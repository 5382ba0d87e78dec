/** A phone build talks to the server at PUBLIC_URL, and opens that server's links under /app/. */
export default function withServer({ config }) {
  if (!process.env.PUBLIC_URL) return config;
  const { origin, protocol, hostname } = new URL(process.env.PUBLIC_URL);
  const served = { ...config, extra: { ...config.extra, serverUrl: origin } };
  if (protocol !== 'https:') return served;

  const appLinks = {
    action: 'VIEW',
    autoVerify: true,
    category: ['BROWSABLE', 'DEFAULT'],
    data: [{ scheme: 'https', host: hostname, pathPrefix: '/app/' }],
  };
  return {
    ...served,
    ios: { ...config.ios, associatedDomains: [`applinks:${hostname}`] },
    android: { ...config.android, intentFilters: [appLinks] },
  };
}
