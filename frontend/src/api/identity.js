import { addEndpoints, invalidateEveryTag, patch, post } from '.';
import { onLive, renewOn } from './live';

export const identityApi = addEndpoints(['Me'], (build) => {
  const posting = (url, options) =>
    build.mutation({ query: (data) => ({ ...post(url, data), ...options }) });
  return {
    me: build.query({ query: () => '/me', providesTags: ['Me'] }),
    changeAccount: build.mutation({ query: (changes) => patch('/me', changes) }),
    signUp: posting('/auth/signup', { opensSession: true }),
    signIn: posting('/auth/signin', { opensSession: true }),
    askForReset: posting('/auth/reset', { anonymous: true }),
    resetPassword: posting('/auth/reset/confirm', { opensSession: true }),
    changePassword: posting('/auth/password'),
    askToConfirmAddress: posting('/auth/email/code'),
    confirmAddress: posting('/auth/email/confirm'),
    askToChangeAddress: posting('/auth/email/change'),
    changeAddress: posting('/auth/email/change/confirm'),
  };
});

renewOn(['account:changed'], ['Me']);

// What a moderator did to the member's content may show on any screen.
onLive(['notification:new'], ({ type }, { dispatch }) => {
  if (type === 'moderation') dispatch(invalidateEveryTag);
});

export const {
  useMeQuery,
  useSignUpMutation,
  useSignInMutation,
  useAskForResetMutation,
  useResetPasswordMutation,
  useChangePasswordMutation,
  useAskToConfirmAddressMutation,
  useConfirmAddressMutation,
  useAskToChangeAddressMutation,
  useChangeAddressMutation,
} = identityApi;
