import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { REFUSALS } from '@chalkbridge/rules/refusals';
import { JOB } from '../../support/jobs.js';
import { hoursFromNow, workshopDetails } from '../../support/workshops.js';
import { people, server, things } from './world.js';

const TEXT = { title: 'Large classes', bodyHtml: '<p>What works?</p>' };
const VALUES = {
  newThread: { ...TEXT, language: 'en' },
  newArticle: { ...TEXT, kind: 'news' },
  newEvent: { ...TEXT, kind: 'event', eventStart: hoursFromNow(48) },
  newJob: JOB,
  newWorkshop: workshopDetails(),
  newUpload: { title: 'Plan', type: 'lessonPlan', language: 'en', fileName: 'a.pdf', sizeBytes: 9 },
  newProfile: { accountType: 'teacher', displayName: 'Lan', country: 'VN', languages: ['en'] },
  newExperience: { position: 'Teacher', institution: 'Chu Văn An', startDate: '2019-09-01' },
  newCertification: { name: 'CELTA', issuer: 'Cambridge', year: 2020 },
  newUuid: randomUUID(),
  threadType: 'thread',
  original: 'original',
};

const SIGNED_OUT = { email: 'nobody@example.com', password: 'no password', refreshToken: 'none' };

export const personNamed = (name) => (name === 'signedOut' ? SIGNED_OUT : people[name]);

/** A row's request as this person would make it. */
export function requestFor({ method, target, body }, person) {
  const own = {
    myEmail: person.email,
    myPassword: person.password,
    myRefreshToken: person.refreshToken,
    myResume: person.resumeKey ?? things.storedUpload,
  };
  const valueOf = (name) =>
    own[name] ?? VALUES[name] ?? things[name] ?? people[name]?.id ?? assert.fail(`No :${name}`);
  return {
    method,
    target: target.replace(/\B:(\w+)/g, (_, name) => valueOf(name)),
    body: body?.startsWith(':')
      ? valueOf(body.slice(1))
      : body && JSON.parse(body.replace(/":(\w+)"/g, (_, name) => JSON.stringify(valueOf(name)))),
  };
}

async function emit(person, event, payload) {
  let socket;
  try {
    socket = await server.connectSocket(person);
  } catch (refusal) {
    return { ok: false, code: refusal.message };
  }
  return socket.emitWithAck(event, payload).finally(() => socket.close());
}

/** Gives the `status`, a refusal's `code`, and as `text` all that the answer says. */
export async function perform({ method, target, body, headers }, person) {
  if (method === 'EMIT') {
    const answer = await emit(person, target, body);
    const [status] = answer.ok ? [200] : REFUSALS[answer.code];
    return { status, code: answer.code, text: JSON.stringify(answer) };
  }
  const response = await fetch(server.url + target, {
    method,
    body: Buffer.isBuffer(body) ? body : JSON.stringify(body),
    headers: {
      'accept-encoding': 'identity',
      'content-type': 'application/json',
      ...(person.accessToken && { authorization: `Bearer ${person.accessToken}` }),
      ...headers,
    },
  });
  const text = await response.text();
  return {
    status: response.status,
    code: text.match(/^\{"code":"(\w+)"/)?.[1],
    text: `${response.headers.get('content-disposition') ?? ''}${text}`,
  };
}
