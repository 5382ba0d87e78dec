import { createAddressService } from './addressService.js';
import { createClosing } from './closing.js';
import { createCodes } from './codes.js';
import { identityLetters } from './letters.js';
import { createPasswordCheck } from './passwordCheck.js';
import { createPasswordService } from './passwordService.js';
import { recordsOf } from './queries.js';
import { identityRoutes } from './routes.js';
import { securityRoutes } from './securityRoutes.js';
import { createAccountService } from './service.js';
import { createSessions } from './sessions.js';
import { createSuspensions } from './suspensions.js';
import { termsRoutes } from './termsRoutes.js';
import { createTokenCarrier } from './tokenCarrier.js';

export { findPreferences, lockMember, moderatorsBut } from './queries.js';
export { grantModerator, revokeModerator, RoleError } from './roleService.js';

export function createIdentity(context) {
  const sessions = createSessions(context);
  const codes = createCodes(context);
  const parts = { sessions, codes, passwordCheck: createPasswordCheck(context) };
  const accounts = createAccountService(context, parts);
  const passwords = createPasswordService(context, { ...parts, accounts });
  const addresses = createAddressService(context, { ...parts, accounts });
  const carrier = createTokenCarrier(context, sessions);
  const { endIfOver, ...suspensions } = createSuspensions(context);

  identityRoutes(context.routes, { accounts, carrier });
  securityRoutes(context.routes, { passwords, addresses, carrier });
  termsRoutes(context);

  return {
    service: {
      ...accounts,
      authenticate: sessions.authenticate,
      findSignedInMember: sessions.findSignedInMember,
      closeAccount: createClosing(context, { ...parts, accounts }),
      suspensions,
    },
    letters: identityLetters(context, codes),
    memberData: { identity: { records: recordsOf } },
    tasks: { sweepSessions: sessions.sweep, sweepCodes: codes.sweep, endSuspension: endIfOver },
    recurring: { sweepSessions: '23 20 * * *', sweepCodes: '23 * * * *' },
  };
}
