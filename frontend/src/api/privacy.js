import { addEndpoints } from '.';

export const { useArchiveQuery, useContactQuery } = addEndpoints([], (build) => ({
  archive: build.query({ query: () => '/me/archive' }),
  contact: build.query({ query: () => ({ url: '/privacy/contact', anonymous: true }) }),
}));
