import { isModerator } from '@chalkbridge/rules/permissions';
import { Refusal } from './refusal.js';

const WRITES = { code: 'too_many_writes', times: 120, seconds: 60 };

/**
 * The checks that every route and socket event passes. A contract's `access` is one of:
 * - `public`: no sign-in
 * - `account`: any sign-in
 * - `member` (the default): any sign-in to read, and a profile to write
 * - `moderator`
 * A write is refused to a suspended member unless the contract says `whileSuspended`, and counts
 * against its `rateLimit`.
 */
export function createGate({ authenticate, rateLimits }) {
  return async function admit(
    token,
    { access = 'member', writes, whileSuspended, rateLimit = WRITES },
  ) {
    if (access === 'public') return undefined;
    const member = await authenticate(token);
    if (writes && member.suspended && !whileSuspended) throw new Refusal('suspended');
    if (access === 'moderator' && !isModerator(member)) throw new Refusal('forbidden');
    if (writes && access === 'member' && !member.accountType) throw new Refusal('profile_required');
    if (writes && rateLimit) await rateLimits.spend(rateLimit, member.id);
    return member;
  };
}
