import { once } from 'node:events';
import http from 'node:http';
import { createDomains } from './apps/index.js';
import { createDatabase } from './platform/database/database.js';
import { prepareDatabase } from './platform/database/migrate.js';
import { drain } from './platform/draining.js';
import { createGate } from './platform/gate.js';
import { createHttpApp } from './platform/http/httpApp.js';
import { forgetOldAnswers } from './platform/http/idempotency.js';
import { operationRoutes } from './platform/http/operationRoutes.js';
import { createRoutes } from './platform/http/routes.js';
import { serveWebExport } from './platform/http/webApp.js';
import { createLog } from './platform/log.js';
import { createRateLimits } from './platform/rateLimits.js';
import { createRealtime } from './platform/realtime/realtime.js';
import { createScheduler } from './platform/scheduler.js';
import { createSigner } from './platform/signing.js';

const SILENCE_MS = 5 * 60_000;
// Longer than proxies keep an idle connection, or one would be reused just as it closes.
const KEEP_ALIVE_MS = 125_000;

/**
 * Puts the platform and the domains together. `purpose` is `production` or `development`;
 * `extraOrigins` are where the web app is served from besides PUBLIC_URL.
 */
export function createServer({
  settings,
  purpose,
  mailer,
  fileStore,
  extraOrigins = [],
  webApp = serveWebExport(settings),
  log = createLog(settings.logLevel),
}) {
  const db = createDatabase({ settings, log });
  const rateLimits = createRateLimits({ settings, log });
  const scheduler = createScheduler({ settings, log, db });
  const admit = createGate({
    rateLimits,
    authenticate: (token) => domains.services.identity.authenticate(token),
  });
  const routes = createRoutes({ db, admit });
  const realtime = createRealtime({ settings, db, log, admit });
  const signer = createSigner(settings.tokenSecret);
  const platform = {
    settings,
    log,
    db,
    rateLimits,
    scheduler,
    routes,
    realtime,
    signer,
    mailer,
    fileStore,
    extraOrigins,
  };

  const domains = createDomains(platform);
  operationRoutes(routes, platform);
  const httpServer = http.createServer(createHttpApp(platform, routes.router, webApp));
  // A video may take hours on a weak signal, so only silence ends a request.
  httpServer.requestTimeout = 0;
  httpServer.timeout = SILENCE_MS;
  httpServer.keepAliveTimeout = KEEP_ALIVE_MS;
  realtime.attach(httpServer);

  return {
    db,
    services: domains.services,
    routes: routes.declared,
    socketEvents: realtime.declared,

    async start() {
      await prepareDatabase(platform, purpose);
      await scheduler.start({
        tasks: { ...domains.declared('tasks'), forgetOldAnswers: () => forgetOldAnswers(db) },
        recurring: { ...domains.declared('recurring'), forgetOldAnswers: '7 * * * *' },
      });
      await realtime.start();
      await once(httpServer.listen(settings.port, settings.host), 'listening');
    },

    async stop() {
      await drain(httpServer, realtime);
      await scheduler.close();
      // Only now, since the last requests and tasks still tell members on other servers.
      await realtime.close();
      await Promise.all([rateLimits.close(), db.close()]);
    },
  };
}
