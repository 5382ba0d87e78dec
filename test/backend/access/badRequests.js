import * as fc from 'fast-check';
import { z } from 'zod';
import { BROKEN_CURSORS, FORGED_CURSORS, formsOf, oddValues, wrongValues } from './badValues.js';

const fieldsOf = (schema) =>
  schema
    ? Object.entries(
        formsOf(z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any' }))[0].properties,
      )
    : [];

// An address holds only well-formed text, in which a blank value is no value.
const isText = (value) => typeof value === 'string' && value !== '' && value.isWellFormed();
const fitsAnAddress = (value, { type }) =>
  typeof value === 'number' ? type !== 'string' : [value].flat().every(isText);

function withParameter(request, contract, name, value) {
  const url = new URL(request.target, 'http://localhost');
  const at = contract.path.split('/').indexOf(`:${name}`);
  return {
    ...request,
    target: url.pathname.split('/').with(at, encodeURIComponent(value)).join('/') + url.search,
  };
}

function withQuery(request, name, value) {
  const url = new URL(request.target, 'http://localhost');
  url.searchParams.delete(name);
  for (const part of [value].flat()) url.searchParams.append(name, part);
  return { ...request, target: url.pathname + url.search };
}

/** Each field of a request, with a way to `put` a value there. That gives false if it cannot be sent. */
function slotsOf(contract, request) {
  const slots = (schema, put) =>
    fieldsOf(schema).map(([name, field]) => ({
      name,
      field,
      put: (value) => put(name, value, field),
    }));
  const searching = contract.query?.shape.q && withQuery(request, 'q', 'plan');
  const inQueryOf = (base) => (name, value, field) =>
    fitsAnAddress(value, field) && withQuery(base, name, value);
  return [
    ...slots(
      contract.params,
      (name, value, field) =>
        fitsAnAddress(value, field) && withParameter(request, contract, name, value),
    ),
    ...slots(contract.query, inQueryOf(request)),
    ...slots(searching && contract.query, inQueryOf(searching)).filter(
      ({ name }) => name === 'cursor',
    ),
    ...slots(contract.body, (name, value) => ({
      ...request,
      body: { ...request.body, [name]: value },
    })),
  ];
}

function wrongAsAWhole(contract, request) {
  const isHttp = request.method !== 'EMIT';
  const bodies = [
    [],
    'text',
    ...(isHttp
      ? [Buffer.from('{"a":'), { ...request.body, padding: 'a'.repeat(512 * 1024) }]
      : [null]),
  ];
  const takesKey = contract.status === 201 && contract.access !== 'public';
  return [
    ...(contract.body ? bodies.map((body) => ({ ...request, body })) : []),
    contract.params && { ...request, target: contract.path.replace(/:\w+/g, '%ED%A0%80') },
    takesKey && { ...request, headers: { 'idempotency-key': 'k'.repeat(3000) } },
  ];
}

/** An arbitrary of a good request spoilt in every way: lists of the `wrong` and of the merely `odd`. */
export function spoilt(contract, request) {
  const slots = slotsOf(contract, request);
  const eachWith = (valuesFor, cursors) =>
    fc.tuple(
      ...slots.flatMap(({ name, field, put }) =>
        [...valuesFor(field), ...(name === 'cursor' ? cursors : [])].map((values) =>
          values.map(put),
        ),
      ),
    );
  return fc.record({
    wrong: eachWith(wrongValues, BROKEN_CURSORS).map((requests) =>
      [...requests, ...wrongAsAWhole(contract, request)].filter(Boolean),
    ),
    odd: eachWith(oddValues, FORGED_CURSORS).map((requests) => requests.filter(Boolean)),
  });
}
