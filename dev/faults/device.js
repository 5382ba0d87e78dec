import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { createApiClient } from '../../test/support/apiClient.js';
import { connectSocket } from '../../test/support/members.js';

const RETRY_MS = 250;

const isPassing = (code) => code === 'unavailable' || /^too_many_/.test(code);

/**
 * A member's device behind a load balancer: each attempt reaches either server, and is repeated
 * until it gets a lasting answer. Some answers are dropped on purpose, as a weak signal would.
 */
export function createDevice({ servers, signal }, ledger, dice) {
  let socket;

  /** `attempt` gives the answer's body, and throws when there was none. */
  async function insist(what, attempt) {
    for (;;) {
      const answer = await attempt(dice.pick(servers.filter(({ url }) => url))).catch(() => ({
        code: 'unavailable',
      }));
      if (answer.code === 'server_error') ledger.serverErrors.push(what);
      else if (!isPassing(answer.code)) return answer;
      ledger.setbacks += 1;
      await sleep(RETRY_MS, undefined, { signal });
    }
  }

  async function deliver(what, attempt) {
    const answer = await insist(what, attempt);
    if (dice.oneIn(4) && !answer.code) await insist(what, attempt);
    ledger.answers += 1;
    return answer;
  }

  const device = {
    insist,
    clientFor: ({ url }) => createApiClient(url, device.accessToken),

    request(method, path, body) {
      const headers = { 'idempotency-key': randomUUID() };
      return deliver(
        `${method} ${path}`,
        async (server) => (await device.clientFor(server).send(method, path, body, headers)).body,
      );
    },

    emit: (event, payload) =>
      deliver(event, async (server) => {
        if (!socket?.connected) socket = await connectSocket(server, device);
        return socket.emitWithAck(event, payload);
      }),
  };
  return device;
}
