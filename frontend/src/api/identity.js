import { addEndpoints, patch, post } from '.';

export const identityApi = addEndpoints(['Me'], (build) => ({
  me: build.query({ query: () => '/me', providesTags: ['Me'] }),
  changeAccount: build.mutation({
    query: (changes) => patch('/me', changes),
    invalidatesTags: ['Me'],
  }),
  signIn: build.mutation({
    query: (login) => ({ ...post('/auth/signin', login), anonymous: true }),
  }),
}));

export const { useMeQuery, useChangeAccountMutation, useSignInMutation } = identityApi;
