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

/** Sends each POST with an Idempotency-Key, as the app does. `creations` can then be sent again. */
export function withRetries(member) {
  const { send } = member;
  member.creations = [];
  member.send = async (method, path, body, headers) => {
    if (method !== 'POST' || headers) return send(method, path, body, headers);
    const request = [method, path, body, { 'idempotency-key': randomUUID() }];
    const answer = await send(...request);
    if (answer.status === 201) member.creations.push({ request, id: answer.body.id });
    return answer;
  };
  return member;
}
