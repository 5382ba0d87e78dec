import { readdirSync, readFileSync } from 'node:fs';

export const COLUMNS = [
  'signedOut',
  'stranger',
  'owner',
  'blocked',
  'suspended',
  'deleted',
  'moderator',
];

const FOLDER = new URL('rows/', import.meta.url);
const ROW = /^([A-Z]+) +(\S+)((?: +\d{3}){7})(?: +(\S.*))?$/;

/**
 * Each file in rows/ is one area's table. A row is a request, the status that each of the seven
 * people gets, and any body. `EMIT` sends a socket event, whose refusals count by their statuses.
 * `:name` stands for a person or thing of the world, or for one of the values in requests.js.
 * A heading names the people, and may put another of them, such as `school`, in the owner's place.
 */
function readTable(fileName) {
  const rows = [];
  let names;
  for (const line of readFileSync(new URL(fileName, FOLDER), 'utf8').split('\n')) {
    if (line.startsWith(' ')) names = line.trim().split(/ +/);
    else if (line && !line.startsWith('#')) {
      const [, method, target, statuses, body] = line.match(ROW) ?? [];
      if (!method) throw new Error(`${fileName} has a line that is not a row: ${line}`);
      const expected = statuses.match(/\d+/g).map((status, at) => [names[at], Number(status)]);
      rows.push({ method, target, body, expected: Object.fromEntries(expected) });
    }
  }
  return rows;
}

export const tables = Object.fromEntries(
  readdirSync(FOLDER).map((fileName) => [fileName.replace('.txt', ''), readTable(fileName)]),
);
export const rows = Object.values(tables).flat();

/** What a row has in common with its route or event, such as `GET /threads/:`. */
export const patternOf = ({ method, target }) =>
  `${method} ${target.split('?')[0].replace(/\/:\w+/g, '/:')}`;

/** The server's own routes and socket events, each with its `pattern`. */
export const contractsOf = (server) =>
  [
    ...server.routes.map((route) => ({
      ...route,
      method: route.method.toUpperCase(),
      target: route.path,
    })),
    ...server.socketEvents.map(({ name, payload }) => ({
      method: 'EMIT',
      target: name,
      body: payload,
    })),
  ].map((contract) => ({ ...contract, pattern: patternOf(contract) }));
