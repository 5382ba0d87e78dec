import assert from 'node:assert/strict';
import { makeMp4, makePdf, makePicture } from './sampleFiles.js';

const LESSON_PLAN = { title: 'Past simple warm-ups', type: 'lessonPlan', language: 'en' };
const USUAL_FILES = {
  photo: ['me.jpg', makePicture],
  picture: ['board.jpg', makePicture],
  voice: ['clip.m4a', makeMp4],
};

/** Gives `{ id, uploadUrl, bytes }`. Whatever is not given suits the `purpose`. */
export async function announceUpload(member, { bytes: given, ...fields } = {}) {
  const [fileName, make] = USUAL_FILES[fields.purpose] ?? ['plan.pdf', makePdf];
  const bytes = given ?? (await make());
  const claim = { ...LESSON_PLAN, fileName, sizeBytes: bytes.length, ...fields };
  return { ...(await member.post('/resources/upload-init', claim)), bytes };
}

/** Gives "204", or a refusal such as "413 file_too_large". `bytes` may be a stream. */
export async function sendBytes({ uploadUrl, bytes, signal }) {
  const response = await fetch(uploadUrl, { method: 'PUT', body: bytes, duplex: 'half', signal });
  return response.ok ? `${response.status}` : `${response.status} ${(await response.json()).code}`;
}

/** A whole upload. Gives the resource, or `{ fileKey, url }` for any other `purpose`. */
export async function upload(member, fields) {
  const ticket = await announceUpload(member, fields);
  assert.equal(await sendBytes(ticket), '204');
  return member.post(`/resources/${ticket.id}/confirm`);
}

export async function download(url, headers) {
  const response = await fetch(url, { headers });
  const bytes = Buffer.from(await response.arrayBuffer());
  return { status: response.status, headers: response.headers, bytes };
}
