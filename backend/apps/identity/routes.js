import {
  accountChanges,
  accountView,
  refreshInput,
  signInInput,
  signInView,
  signUpInput,
} from '@chalkbridge/rules/identity';
import { idempotencyKey } from '../../platform/http/idempotency.js';
import { bearerToken } from '../../platform/http/routes.js';

export function identityRoutes(routes, { accounts, carrier }) {
  routes.post(
    '/auth/signup',
    {
      summary: 'Create an account and accept the terms',
      access: 'public',
      body: signUpInput,
      status: 201,
      returns: signInView,
    },
    carrier.carryNew(({ body, request }) =>
      accounts.signUp(body, request.ip, idempotencyKey(request)),
    ),
  );

  routes.post(
    '/auth/signin',
    { summary: 'Sign in', access: 'public', body: signInInput, returns: signInView },
    carrier.carryNew(({ body, request }) => accounts.signIn(body, request.ip)),
  );

  routes.post(
    '/auth/refresh',
    {
      summary: 'Exchange a refresh token for new tokens',
      access: 'public',
      body: refreshInput,
      returns: signInView,
    },
    carrier.carry(({ refreshToken }) => accounts.refresh(refreshToken)),
  );

  routes.post(
    '/auth/signout',
    {
      summary: 'End the sign-in of this refresh token, or else of the access token',
      access: 'public',
      body: refreshInput,
    },
    carrier.carry(({ refreshToken, request }) =>
      accounts.signOut({ refreshToken, accessToken: bearerToken(request) }),
    ),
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
