import { tokenStorage } from '../channels/tokenStorage';

const SIGNED_OUT = { status: 401, code: 'unauthenticated' };

// A phone restored from a backup cannot decrypt what its keystore held.
const read = (slot) => slot.load().catch(() => null);

/** Holds this device's sign-in: opens it, renews it, and sees that it ends on the server too. */
export function createTokenKeeper({ send, onRenewed, onExpired }) {
  let tokens = read(tokenStorage.current);
  let lastTurn = Promise.resolve();
  let renewal;

  function keep(answer) {
    tokens = answer && { accessToken: answer.accessToken, refreshToken: answer.refreshToken };
    return tokens ? tokenStorage.current.save(tokens) : tokenStorage.current.clear();
  }

  const present = (url, held) =>
    send({ url, method: 'post', data: { refreshToken: held?.refreshToken } });

  async function endAbandoned() {
    const abandoned = await read(tokenStorage.abandoned);
    if (!abandoned) return;
    await present('/auth/signout', abandoned);
    await tokenStorage.abandoned.clear();
  }

  /** Calls that use or replace the refresh token go one at a time, after any sign-out still owed. */
  function inTurn(call) {
    const turn = lastTurn.then(() => tokenStorage.exclusively(() => endAbandoned().then(call)));
    lastTurn = turn.catch(() => {});
    return turn;
  }

  async function refresh() {
    const startedWith = tokens;
    try {
      const answer = await inTurn(async () => present('/auth/refresh', await startedWith));
      // The member may have signed out meanwhile, or another tab may have signed someone else in.
      if (tokens !== startedWith || !onRenewed(answer.user)) throw SIGNED_OUT;
      await keep(answer);
      return answer.accessToken;
    } catch (failure) {
      // Only our server's own refusal counts: a school's proxy can answer 401 too.
      if (failure.code === SIGNED_OUT.code && tokens === startedWith) onExpired();
      throw failure;
    }
  }

  const renew = () => (renewal ??= refresh().finally(() => (renewal = undefined)));

  return {
    keep,
    renew,
    inTurn,
    accessToken: async () => (await tokens)?.accessToken ?? renew(),
    abandon: async () =>
      tokenStorage.abandoned.save({ refreshToken: (await tokens)?.refreshToken }),
  };
}
