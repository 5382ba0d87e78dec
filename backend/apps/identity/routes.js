import {
  accountChanges,
  accountView,
  refreshInput,
  signInInput,
  signInView,
  signUpInput,
} from '@chalkbridge/rules/identity';
import { createTokenCarrier } from './tokenCarrier.js';

export function identityRoutes(context, accounts) {
  const { routes } = context;
  const carryToken = createTokenCarrier(context);

  routes.post(
    '/auth/signup',
    {
      summary: 'Create an account and accept the terms',
      access: 'public',
      body: signUpInput,
      status: 201,
      returns: signInView,
    },
    carryToken(({ body, request }) => accounts.signUp(body, request.ip)),
  );

  routes.post(
    '/auth/signin',
    { summary: 'Sign in', access: 'public', body: signInInput, returns: signInView },
    carryToken(({ body, request }) => accounts.signIn(body, request.ip)),
  );

  routes.post(
    '/auth/refresh',
    {
      summary: 'Exchange a refresh token for new tokens',
      access: 'public',
      body: refreshInput,
      returns: signInView,
    },
    carryToken(({ refreshToken }) => accounts.refresh(refreshToken)),
  );

  routes.post(
    '/auth/signout',
    { summary: 'End this sign-in', access: 'public', body: refreshInput },
    carryToken(({ refreshToken }) => accounts.signOut(refreshToken)),
  );

  routes.get('/me', { summary: 'My account and profile', returns: accountView }, ({ member }) =>
    accounts.readAccount(member.id),
  );

  routes.patch(
    '/me',
    {
      summary: 'Change my app language or time zone',
      access: 'account',
      body: accountChanges,
      returns: accountView,
    },
    ({ member, body }) => accounts.changeAccount(member.id, body),
  );
}
