import { addEndpoints } from '.';

export const { useImpactQuery } = addEndpoints(['Resources'], (build) => ({
  impact: build.query({ query: () => '/me/impact', providesTags: ['Resources'] }),
}));
