import { globSync, readFileSync } from 'node:fs';
import path from 'node:path';

const AREAS = path.join(import.meta.dirname, '../../../frontend/src/screens/*/index.js');
const ENTRY = /\{[^{}]*\bpath:[^{}]*\}/g;
const fieldsOf = (entry) => [...entry.matchAll(/(\w+): '([^']*)'/g)].map((match) => match.slice(1));

// Node cannot import the app's modules, so the screen table is read from their source.
const screens = globSync(AREAS)
  .sort()
  .flatMap((file) => readFileSync(file, 'utf8').match(ENTRY))
  .map((entry) => ({ stage: 'member', ...Object.fromEntries(fieldsOf(entry)) }));

const SUBJECT_OF_PART = { send: 'threads', report: 'threads' };
// A screen is opened by its subject's owner, except these, which offer more to a colleague.
const FOR_A_COLLEAGUE = ['Profile', 'Thread', 'Resource', 'Job', 'Apply', 'Workshop'];
const QUERIES = { Search: '?q=speaking' };

function stopAt(screen, subjects) {
  const [part] = screen.path.split('/');
  const subject = subjects[SUBJECT_OF_PART[part] ?? part];
  const address = screen.path
    .replace(/\/:\w+\?/, '')
    .replace(/:kind|:targetType/, 'thread')
    .replace(':id', subject?.id ?? ':id');
  if (address.includes(':')) throw new Error(`The tour has no subject for ${screen.path}.`);
  const owner = subject ?? subjects.conversations;
  const colleague = [subjects.people, subjects.conversations].find(
    ({ email }) => email !== owner.email,
  );
  const visitors = {
    member: FOR_A_COLLEAGUE.includes(screen.name) ? colleague : owner,
    onboarding: subjects.newcomer,
  };
  return {
    ...screen,
    address: address + (QUERIES[screen.name] ?? ''),
    visitor: visitors[screen.stage],
  };
}

/** Every screen of the app as `{ name, title, address, visitor }`, in one list for each visitor. */
export function stopsByVisitor(subjects) {
  const stops = screens.map((screen) => stopAt(screen, subjects));
  return [...Map.groupBy(stops, ({ visitor }) => visitor?.email).values()];
}
