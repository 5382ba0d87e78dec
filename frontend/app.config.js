/** A phone build talks to the server at the PUBLIC_URL that it was built with. */
export default ({ config }) => ({
  ...config,
  extra: {
    ...config.extra,
    serverUrl: process.env.PUBLIC_URL && new URL(process.env.PUBLIC_URL).origin,
  },
});
