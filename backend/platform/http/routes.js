import compression from 'compression';
import express from 'express';
import { z } from 'zod';
import { found, validated } from '../refusal.js';
import { createOncePerKey, idempotencyKey } from './idempotency.js';
import { sendJson } from './sendJson.js';

const METHODS = ['get', 'post', 'put', 'patch', 'delete'];
const compress = compression();
const readJson = express.json({ limit: '512kb' });

export const bearerToken = (request) =>
  request.headers.authorization?.match(/^Bearer +(\S+)$/i)?.[1];

const firstWordOf = (path) => path.split('/', 2)[1]?.toLowerCase();

// `?level=` means the same as no level.
const withoutBlanks = (query) =>
  Object.fromEntries(Object.entries(query).filter(([, value]) => value !== ''));

/** Drops every field that the contract does not name. Some schemas are whole only once all domains are. */
function asJson(route, result) {
  if (!route.returns) return undefined;
  route.compiled ??= z.compile(route.returns);
  return JSON.stringify(route.compiled.parse(result));
}

/**
 * `routes.post(path, contract, handler)` turns a contract into checks and an OpenAPI entry.
 *
 * A contract holds a `summary`; zod schemas for `params`, `query`, `body` and `returns`; a `status`;
 * and what the gate reads. With no `returns` the answer is 204. A 201 honours `Idempotency-Key`.
 * Where its answer shows or depends on what another member may hide or delete, `reread(member, id)`
 * answers a repeat, and no copy is kept.
 * A route that names the media type that it `produces` writes the response itself.
 */
export function createRoutes({ db, admit }) {
  // A router tries its routes one by one, so each first word of a path has its own.
  const routers = new Map();
  const declared = [];

  async function createOnce(route, handler, input, key) {
    const { member, request } = input;
    let answer;
    const repeated = await createOncePerKey(
      db,
      { memberId: member.id, key, path: request.path },
      async () => {
        const created = await handler(input);
        answer = asJson(route, created);
        return route.reread ? created.id : answer;
      },
    );
    if (!repeated) return answer;
    return route.reread
      ? asJson(route, await route.reread(member, repeated.answer))
      : repeated.answer;
  }

  const serve = (route, handler) => async (request, response) => {
    const member = await admit(bearerToken(request), route);
    const input = {
      member,
      params: route.params && found(route.params.safeParse(request.params).data),
      query: route.query && validated(route.query, withoutBlanks(request.query)),
      body: route.body && validated(route.body, request.body ?? {}),
      request,
      response,
    };
    response.setHeader('Cache-Control', 'no-store');
    if (route.produces) return handler(input);

    const key = member && route.status === 201 && idempotencyKey(request);
    const json = key
      ? await createOnce(route, handler, input, key)
      : asJson(route, await handler(input));
    response.status(route.status);
    return json ? sendJson(request, response, json) : response.end();
  };

  const declare = (method) => (path, contract, handler) => {
    const status = contract.returns || contract.produces ? 200 : 204;
    const route = { method, path, status, writes: method !== 'get', ...contract };
    declared.push(route);
    const before = [route.body && readJson, route.produces && compress].filter(Boolean);
    const word = firstWordOf(path);
    if (!routers.has(word)) routers.set(word, express.Router());
    routers.get(word)[method](path, before, serve(route, handler));
  };

  function router(request, response, next) {
    const chosen = routers.get(firstWordOf(request.path));
    return chosen ? chosen(request, response, next) : next();
  }

  return {
    router,
    declared,
    ...Object.fromEntries(METHODS.map((method) => [method, declare(method)])),
  };
}
