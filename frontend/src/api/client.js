import axios from 'axios';
import { randomUUID } from 'expo-crypto';
import { tokenStorage } from '../channels/tokenStorage';

const TIMEOUT_MS = 15_000;

function describeFailure({ response, code }) {
  if (!response) return { code: code === 'ETIMEDOUT' ? 'timeout' : 'unreachable' };
  return {
    status: response.status,
    code: response.data?.code ?? 'unavailable',
    fields: response.data?.fields,
  };
}

/**
 * The one way to the server. A request is `{ url, method?, params?, data?, anonymous? }`, and
 * fails with `{ code, status?, fields? }`.
 */
export function createClient({ serverUrl, onReachable, onRenewed, onExpired }) {
  const http = axios.create({
    baseURL: serverUrl,
    timeout: TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
    ...tokenStorage.requestOptions,
  });
  const unansweredKeys = new Map();
  let tokens = tokenStorage.load().catch(() => null);
  let renewal;

  function keepTokens(answer) {
    tokens = answer && { accessToken: answer.accessToken, refreshToken: answer.refreshToken };
    return tokens ? tokenStorage.save(tokens) : tokenStorage.clear();
  }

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

  const postRefreshToken = async (url) =>
    send({ url, method: 'post', data: { refreshToken: (await tokens)?.refreshToken } });

  async function refresh() {
    const startedWith = tokens;
    try {
      const answer = await postRefreshToken('/auth/refresh');
      // The member may have signed out meanwhile, or another tab may have signed someone else in.
      if (tokens !== startedWith || !onRenewed(answer.user))
        throw { status: 401, code: 'unauthenticated' };
      await keepTokens(answer);
      return answer.accessToken;
    } catch (failure) {
      if (failure.status === 401 && tokens === startedWith) onExpired();
      throw failure;
    }
  }

  const renewToken = () => (renewal ??= refresh().finally(() => (renewal = undefined)));
  const accessToken = async () => (await tokens)?.accessToken ?? renewToken();

  async function sendSignedIn(config) {
    const token = await accessToken();
    try {
      return await send(config, token);
    } catch (failure) {
      if (failure.code !== 'unauthenticated') throw failure;
      return send(config, await renewToken());
    }
  }

  // A post that got no answer may have been stored, so trying it again carries the same key.
  async function postOnce(config) {
    const content = JSON.stringify([config.url, config.data]);
    const key = unansweredKeys.get(content) ?? randomUUID();
    unansweredKeys.set(content, key);
    const answer = await sendSignedIn({ ...config, headers: { 'Idempotency-Key': key } });
    unansweredKeys.delete(content);
    return answer;
  }

  function request({ anonymous, ...config }) {
    if (anonymous) return send(config);
    return config.method === 'post' ? postOnce(config) : sendSignedIn(config);
  }

  return {
    request,
    accessToken,
    renewToken,
    keepTokens,
    endSession: () => postRefreshToken('/auth/signout'),
  };
}
