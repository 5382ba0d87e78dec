import { parseCookie } from 'cookie';
import { Refusal } from '../../platform/refusal.js';
import { IDLE_SESSION_MS } from './sessions.js';

const COOKIE = 'chalkbridge_refresh';

/**
 * Wraps handlers that take or give a `refreshToken`. Phones and programs carry it in JSON;
 * the web app carries it in a cookie that its scripts cannot read.
 */
export function createTokenCarrier({ settings, extraOrigins }, sessions) {
  const origins = [settings.publicUrl, ...extraOrigins];
  const cookie = {
    httpOnly: true,
    sameSite: 'strict',
    secure: settings.publicUrl.startsWith('https:'),
    path: '/auth',
  };

  const carry = (handler) => async (input) => {
    const { request, response, body } = input;
    if (request.headers['x-client'] !== 'web')
      return handler({ ...input, refreshToken: body.refreshToken ?? '' });
    if (!origins.includes(request.headers.origin)) throw new Refusal('foreign_origin');

    const current = parseCookie(request.headers.cookie ?? '')[COOKIE] ?? '';
    const { refreshToken, ...answer } = (await handler({ ...input, refreshToken: current })) ?? {};
    if (refreshToken) response.cookie(COOKIE, refreshToken, { ...cookie, maxAge: IDLE_SESSION_MS });
    else response.clearCookie(COOKIE, cookie);
    return answer;
  };

  /** For a new sign-in. It ends the one whose cookie it overwrites, which nobody could end afterwards. */
  const carryNew = (open) =>
    carry(async ({ refreshToken, ...input }) => {
      const answer = await open(input);
      if (refreshToken) await sessions.close(refreshToken);
      return answer;
    });

  return { carry, carryNew };
}
