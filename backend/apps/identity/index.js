import { identityRoutes } from './routes.js';
import { createAccountService } from './service.js';
import { createSessions } from './sessions.js';

export function createIdentity(context) {
  const sessions = createSessions(context);
  const accounts = createAccountService(context, sessions);
  identityRoutes(context, accounts);
  return { service: { ...accounts, authenticate: sessions.authenticate } };
}
