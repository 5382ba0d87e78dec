import { unzipSync } from 'fflate';
import { download } from '../../support/uploads.js';
import { hoursFromNow } from '../../support/workshops.js';
import { perform, requestFor } from './requests.js';
import { rows } from './rows.js';
import { people, server, things, words } from './world.js';

// A signed link opens for anyone who was given it, and the API's description holds no content.
const NOT_AN_ANSWER = /^\/(files|archives|openapi)\b/;
const READS = rows.filter(({ method, target }) => method === 'GET' && !NOT_AN_ANSWER.test(target));
const SEARCHES = server.routes.flatMap(({ path, query }) =>
  ['q', 'title'].filter((field) => query?.shape[field]).map((field) => `${path}?${field}=`),
);

const SEARCHABLE = /\.(title|body|expertise)$/;

const thingOf = (label) => label.split('.')[0];

/** `labelled(words, 'thread', 'job.title')` picks by whole labels, or by the things that they name. */
export const labelled = (list, ...names) =>
  list.filter(({ label }) => names.includes(label) || names.includes(thingOf(label)));

/** Each sight is `{ place, text }`. Gives lines such as "thread.title in /feed". */
export const sightings = (sights, wanted) =>
  wanted.flatMap(({ label, word }) =>
    sights.filter(({ text }) => text.includes(word)).map(({ place }) => `${label} in ${place}`),
  );

export const labelsSeen = (sights, wanted = words) =>
  wanted.filter((one) => sightings(sights, [one]).length > 0).map(({ label }) => label);

// A PDF spells its text in hexadecimal, with gaps for kerning.
const pdfText = (source) =>
  [...source.matchAll(/<([\da-f]+)>/g)].map(([, hex]) => Buffer.from(hex, 'hex')).join('');

export const readableIn = (bytes) =>
  [bytes, bytes.toString('utf16le'), pdfText(`${bytes}`)].join(' ');

export async function openArchive(member) {
  const { bytes } = await download((await member.get('/me/archive')).downloadUrl);
  return Object.entries(unzipSync(bytes)).map(([place, content]) => {
    const entry = Buffer.from(content);
    return { place, text: place.startsWith('files/') ? place + readableIn(entry) : `${entry}` };
  });
}

/** Each word goes into the one search box, and one word of each thing into every list's own too. */
function searchesFor(wanted) {
  const byThing = Object.values(Object.groupBy(wanted, ({ label }) => thingOf(label)));
  return [
    ...wanted.map(({ word }) => `/search?q=${word}`),
    ...byThing.flatMap((group) => {
      const { word } = group.find(({ label }) => SEARCHABLE.test(label)) ?? group[0];
      return SEARCHES.map((search) => search + word);
    }),
  ];
}

/** Every read of the access table, a search for each wanted word, each retry, and the member's zip. */
export async function lookEverywhere(member, wanted) {
  const requests = [
    ...READS.map((row) => requestFor(row, member)),
    ...searchesFor(wanted).map((target) => ({ method: 'GET', target })),
    ...member.creations.map(({ request }) => request),
  ];
  const sights = await openArchive(member);
  for (const request of requests)
    sights.push({ place: request.target, ...(await perform(request, member)) });
  return sights;
}

async function makeNews() {
  const { owner, school } = people;
  await owner.post(`/threads/${things.thread}/replies`, { bodyHtml: 'Any more ideas?' });
  await owner.patch(`/workshops/${things.workshop}`, { startsAt: hoursFromNow(80) });
  await school.patch(`/applications/${things.otherApplication}`, { status: 'hired' });
}

/** The mail and the socket events that reach a member while others act on their own things. */
export async function listenIn(member) {
  await server.finishTasks();
  const earlier = server.inbox.to(member.email).length;
  const sights = [];
  const socket = await server.connectSocket(member);
  socket.onAny((...event) => sights.push({ place: 'a socket event', text: JSON.stringify(event) }));
  await makeNews();
  await server.finishTasks();
  // An acknowledgement arrives after every event that was sent before it.
  await socket.emitWithAck('typing', {});
  socket.close();
  const mail = server.inbox.to(member.email).slice(earlier);
  return [...sights, ...mail.map(({ subject, text }) => ({ place: 'mail', text: subject + text }))];
}

export function linksIn(sights, files) {
  const links = sights.flatMap(
    ({ text }) => text.match(/http:[^"\\]+\/files\/\d+\/[^"\\]+/g) ?? [],
  );
  return [...new Set(links.map((link) => link.replaceAll('&amp;', '&')))].filter((link) =>
    files.some(({ fileKey }) => link.includes(`/files/${fileKey}/`)),
  );
}

export const statusesOf = (links) =>
  Promise.all(links.map(async (link) => (await download(link)).status));
