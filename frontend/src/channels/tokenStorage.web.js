let tokensInMemory = null;

/** The server keeps the refresh token in an HttpOnly cookie, and the access token never leaves memory. */
export const tokenStorage = {
  requestOptions: { withCredentials: true, headers: { 'X-Client': 'web' } },
  load: async () => tokensInMemory,
  async save(tokens) {
    tokensInMemory = tokens;
  },
  async clear() {
    tokensInMemory = null;
  },
};
