import { hash, randomBytes } from 'node:crypto';
import { createSigner, createVerifier } from 'fast-jwt';
import { batched } from '../../platform/database/batching.js';
import { Refusal } from '../../platform/refusal.js';
import { REFRESHES } from './limits.js';
import { isSuspended } from './presenter.js';
import {
  deleteSession,
  deleteSessionsIdleSince,
  deleteSessionsOf,
  deleteTokensSpentBefore,
  findSignedInMembers,
  insertRefreshToken,
  insertSession,
  lockSessionOfToken,
  markTokenUsed,
} from './sessionQueries.js';

const ACCESS_TOKEN_MS = 15 * 60_000;
export const IDLE_SESSION_MS = 90 * 24 * 3_600_000;

const digest = (token) => hash('sha256', token, 'buffer');

export function createSessions({ db, settings, signer, realtime, rateLimits }) {
  const signAccessToken = createSigner({ key: settings.tokenSecret, expiresIn: ACCESS_TOKEN_MS });
  const verifyAccessToken = createVerifier({ key: settings.tokenSecret, algorithms: ['HS256'] });
  const findSignedInMember = batched('sessionId', (ids) => findSignedInMembers(db, ids));

  function readClaims(token) {
    try {
      return verifyAccessToken(token);
    } catch {
      throw new Refusal('unauthenticated');
    }
  }

  /** Gives the `member` that every handler receives. */
  async function authenticate(token) {
    const claims = readClaims(token);
    const member = await findSignedInMember(claims.sid);
    if (!member) throw new Refusal('unauthenticated');
    return { ...member, suspended: isSuspended(member), tokenExpiresAt: claims.exp * 1000 };
  }

  async function issue(tx, session, generation, refreshToken) {
    await insertRefreshToken(tx, { hash: digest(refreshToken), sessionId: session.id, generation });
    return {
      userId: session.userId,
      refreshToken,
      accessToken: signAccessToken({ sub: session.userId, sid: session.id }),
    };
  }

  async function end(tx, session) {
    await deleteSession(tx, session.id);
    realtime.endSessions([session.id]);
  }

  const open = (userId) =>
    db.transaction(async (tx) =>
      issue(tx, await insertSession(tx, userId), 1, randomBytes(32).toString('base64url')),
    );

  async function rotate(refreshToken) {
    const tokens = await db.transaction(async (tx) => {
      const session = await lockSessionOfToken(tx, digest(refreshToken));
      if (!session) return undefined;
      const successorWasUsed = session.generation < session.usedGeneration;
      if (successorWasUsed || Date.now() - Date.parse(session.usedAt) > IDLE_SESSION_MS)
        return end(tx, session);
      await rateLimits.spend(REFRESHES, session.id);
      await markTokenUsed(tx, session.id, session.generation);
      // A token always has the same successor, so a second tab or a retry gets what the first got.
      return issue(tx, session, session.generation + 1, signer.sign('refresh', refreshToken));
    });
    if (!tokens) throw new Refusal('unauthenticated');
    return tokens;
  }

  const close = (refreshToken) =>
    db.transaction(async (tx) => {
      const session = await lockSessionOfToken(tx, digest(refreshToken));
      if (session) await end(tx, session);
    });

  async function signOut({ refreshToken, accessToken }) {
    if (refreshToken) await close(refreshToken);
    else if (accessToken) await end(db, { id: readClaims(accessToken).sid });
  }

  async function endAll(userId, keptSessionId = null) {
    const ended = await deleteSessionsOf(db, userId, keptSessionId);
    realtime.endSessions(ended.map((session) => session.id));
  }

  async function sweep() {
    const longAgo = new Date(Date.now() - IDLE_SESSION_MS);
    await deleteSessionsIdleSince(db, longAgo);
    await deleteTokensSpentBefore(db, longAgo);
  }

  return { authenticate, findSignedInMember, open, rotate, close, signOut, endAll, sweep };
}
