import { randomUUID } from 'node:crypto';
import { makePdf } from '../sampleFiles.js';
import { upload } from '../uploads.js';

const SCRIPT = 'window.top.hasRun=true';
const SCRIPTS = `<script>${SCRIPT}</script><svg onload="${SCRIPT}"></svg><iframe srcdoc="<script>${SCRIPT}</script>"></iframe>
  <p onclick="${SCRIPT}"><a href="javascript:${SCRIPT}">Press here</a><img src="x" onerror="${SCRIPT}"></p>`;
const EXTENSIONS = { photo: 'jpg', picture: 'jpg', voice: 'm4a' };

const escaped = (text) => text.replace(/[&<>"]/g, (sign) => `&#${sign.charCodeAt(0)};`);

/** Lets a member write text and files that can be traced back to their labels. */
export function asWriter(member, { words, files }, dress) {
  function say(label) {
    const word = `zq${100 + words.length}x`;
    words.push({ label, word, author: member });
    return dress(word);
  }

  async function store(label, purpose, fields) {
    const extension = EXTENSIONS[purpose] ?? 'pdf';
    const { fileKey } = await upload(member, {
      purpose,
      fileName: `${say(`${label}Name`)}.${extension}`,
      bytes: extension === 'pdf' ? await makePdf([say(`${label}Contents`)]) : undefined,
      ...fields,
    });
    files.push({ label, fileKey, author: member });
    return fileKey;
  }

  const sayInHtml = (label) => escaped(say(label));
  const compose = (label) => `<p>${sayInHtml(label)}</p>${SCRIPTS}`;
  return Object.assign(member, { say, sayInHtml, compose, store });
}

/**
 * Sends an Idempotency-Key as the app does, and keeps the member's `creations` to be sent again.
 * Gives the way to stop.
 */
export function recordCreations(member) {
  const { send } = member;
  member.creations = [];
  member.send = async (method, target, body) => {
    const headers = { 'idempotency-key': randomUUID() };
    const answer = await send(method, target, body, headers);
    const request = { method, target, body, headers };
    if (answer.status === 201) member.creations.push({ request, id: answer.body.id });
    return answer;
  };
  return () => (member.send = send);
}
