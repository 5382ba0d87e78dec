import {
  accountView,
  addressChangeInput,
  codeInput,
  passwordChangeInput,
  resetConfirmInput,
  resetInput,
  signInView,
} from '@chalkbridge/rules/identity';

// Keeping an account safe needs neither a profile nor good standing.
const OWN_ACCOUNT = { access: 'account', whileSuspended: true };

export function securityRoutes(routes, { passwords, addresses, carrier }) {
  routes.post(
    '/auth/reset',
    {
      summary: 'Mail a reset code, if the address has an account',
      access: 'public',
      body: resetInput,
    },
    ({ body, request }) => passwords.askForReset(body.email, request.ip),
  );

  routes.post(
    '/auth/reset/confirm',
    {
      summary: 'Set a new password with a mailed code, and sign in',
      access: 'public',
      body: resetConfirmInput,
      returns: signInView,
    },
    carrier.carryNew(({ body, request }) => passwords.reset(body, request.ip)),
  );

  routes.post(
    '/auth/password',
    {
      summary: 'Change my password and end my other sign-ins',
      ...OWN_ACCOUNT,
      body: passwordChangeInput,
    },
    ({ member, body, request }) => passwords.change(member, body, request.ip),
  );

  routes.post(
    '/auth/email/code',
    { summary: 'Mail me another confirmation code', ...OWN_ACCOUNT },
    ({ member }) => addresses.askToConfirm(member),
  );

  routes.post(
    '/auth/email/confirm',
    { summary: 'Confirm my address', ...OWN_ACCOUNT, body: codeInput, returns: accountView },
    ({ member, body }) => addresses.confirm(member, body.code),
  );

  routes.post(
    '/auth/email/change',
    { summary: 'Mail a code to my new address', ...OWN_ACCOUNT, body: addressChangeInput },
    ({ member, body, request }) => addresses.askToChange(member, body, request.ip),
  );

  routes.post(
    '/auth/email/change/confirm',
    { summary: 'Move to my new address', ...OWN_ACCOUNT, body: codeInput, returns: accountView },
    ({ member, body }) => addresses.change(member, body.code),
  );
}
