import axios from 'axios';
import { tokenStorage } from '../channels/tokenStorage';
import { randomUUID } from '../channels/uuid';
import { createTokenKeeper } from './tokenKeeper';

const TIMEOUT_MS = 15_000;

// A request for a file gets its refusal as bytes too.
const refusalIn = ({ data, headers }) =>
  data instanceof ArrayBuffer && headers['content-type']?.includes('json')
    ? JSON.parse(new TextDecoder().decode(data))
    : data;

function describeFailure({ response, code }) {
  if (!response) return { code: code === 'ETIMEDOUT' ? 'timeout' : 'unreachable' };
  const refusal = refusalIn(response);
  return { status: response.status, code: refusal?.code ?? 'unavailable', fields: refusal?.fields };
}

/**
 * The one way to the server. A request is `{ url, method?, params?, data?, anonymous?, opensSession? }`,
 * and fails with `{ code, status?, fields? }`.
 */
export function createClient({ serverUrl, onReachable, onRenewed, onExpired }) {
  const http = axios.create({
    baseURL: serverUrl,
    timeout: TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
    ...tokenStorage.requestOptions,
  });
  const unansweredKeys = new Map();
  const tokens = createTokenKeeper({ send, onRenewed, onExpired });
  let signInCount = 0;

  async function send(config, token) {
    try {
      const { data } = await http({
        ...config,
        headers: { ...config.headers, Authorization: token && `Bearer ${token}` },
      });
      onReachable(true);
      return data;
    } catch (error) {
      const failure = describeFailure(error);
      if (failure.code !== 'timeout') onReachable(failure.code !== 'unreachable');
      throw failure;
    }
  }

  async function sendSignedIn(config) {
    const startedUnder = signInCount;
    const token = await tokens.accessToken();
    try {
      return await send(config, token);
    } catch (failure) {
      // One account's request is never repeated in the name of the next.
      if (failure.code !== 'unauthenticated' || startedUnder !== signInCount) throw failure;
      return send(config, await tokens.renew());
    }
  }

  // A post that got no answer may have been stored, so trying it again carries the same key.
  async function postOnce(config, sender = sendSignedIn) {
    const content = JSON.stringify([config.url, config.data]);
    const key = unansweredKeys.get(content) ?? randomUUID();
    unansweredKeys.set(content, key);
    const answer = await sender({ ...config, headers: { 'Idempotency-Key': key } });
    unansweredKeys.delete(content);
    return answer;
  }

  function request({ anonymous, opensSession, ...config }) {
    if (opensSession) return tokens.inTurn(() => postOnce(config, send));
    if (anonymous) return send(config);
    return config.method === 'post' ? postOnce(config) : sendSignedIn(config);
  }

  function keepTokens(answer) {
    signInCount += 1;
    unansweredKeys.clear();
    return tokens.keep(answer);
  }

  return {
    request,
    keepTokens,
    accessToken: tokens.accessToken,
    renewToken: tokens.renew,
    abandonSession: tokens.abandon,
    endAbandonedSession: () => tokens.inTurn(),
  };
}
