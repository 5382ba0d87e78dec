import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { inspect } from 'node:util';
import * as fc from 'fast-check';
import { sql } from '../../../backend/platform/database/sql.js';
import { spoilt } from './badRequests.js';
import { perform, personNamed, requestFor } from './requests.js';
import { contractsOf, patternOf, rows } from './rows.js';
import { restore, server } from './world.js';

const SEED = Number(process.env.TEST_SEED ?? 20_260_314);

async function send(request, person) {
  const answer = await perform(request, person);
  if (answer.status !== 429) return answer;
  await server.db.run(sql`delete from rate_limits`);
  return perform(request, person);
}

// A file's name is tidied, as its owner did not type it.
const isOnlyUntidy = ({ body }) => body?.fileName?.includes?.('\0');

async function faultsIn({ wrong, odd }, person) {
  const faults = [];
  let hasWritten = false;
  for (const request of [...wrong, ...odd]) {
    const { status } = await send(request, person);
    const mayPass = odd.includes(request) || isOnlyUntidy(request);
    if (status >= 500 || status === 429 || (status < 400 && !mayPass))
      faults.push(
        `${status} for ${inspect(request, { maxStringLength: 100, breakLength: Infinity })}`,
      );
    hasWritten ||= status < 400 && request.method !== 'GET';
  }
  if (hasWritten) await restore();
  return faults;
}

describe('bad input', () => {
  for (const [at, contract] of contractsOf(server).entries()) {
    if (!contract.params && !contract.query && !contract.body) continue;

    test(`${contract.method} ${contract.target} refuses it, and never fails`, () => {
      // The request starts as one that succeeds, so that only the spoilt field can be the reason.
      const row = rows.find((one) => patternOf(one) === contract.pattern);
      const best = Math.min(...Object.values(row.expected));
      const person = personNamed(
        Object.keys(row.expected).find((name) => row.expected[name] === best),
      );
      const property = fc.asyncProperty(
        spoilt(contract, requestFor(row, person)),
        async (requests) => assert.deepEqual(await faultsIn(requests, person), []),
      );
      return (
        fc
          .assert(property, { seed: SEED + at, numRuns: 1, endOnFailure: true })
          // The whole counterexample is megabytes long, and the cause names its failing requests.
          .catch((error) => Promise.reject(error.cause ?? error))
      );
    });
  }
});
