import { REFUSALS } from '@chalkbridge/rules/refusals';
import { oneAtATime } from '../../utils/oneAtATime.js';
import { openShelf } from './outboxShelf.js';

const RETRY_SECONDS = 2;
const UNANSWERED = { ok: false, code: 'unavailable' };

function willPass({ code, retryAfterSeconds }) {
  const [status] = REFUSALS[code] ?? [];
  return retryAfterSeconds > 0 || [401, 429].includes(status) || status >= 500;
}

/**
 * Sends the queue one message at a time. A message leaves it only once the server has acknowledged
 * it, and always travels under the same uuid, so it is neither lost nor doubled.
 */
export function openOutbox({ storage, prefix, chat, onChange, onSent }) {
  const shelf = openShelf({ storage, prefix, onChange });
  let retry;
  let isClosed = false;

  /** Gives whether the next one may follow. */
  async function sendFirst() {
    const entry = shelf.next();
    if (!entry || isClosed || !chat.isOpen()) return false;
    const { place, queuedAt, preview, ...message } = entry;
    const answer = await chat.send('message:send', message).catch(() => UNANSWERED);
    if (isClosed) return false;

    if (answer.ok) {
      onSent(answer.message);
      await shelf.remove(entry.uuid);
    } else if (willPass(answer)) {
      retry = setTimeout(flush, (answer.retryAfterSeconds ?? RETRY_SECONDS) * 1000);
      return false;
    } else {
      await shelf.markRefused(entry, answer.fields?.text ?? { code: answer.code });
    }
    return true;
  }

  const flush = oneAtATime(async () => {
    clearTimeout(retry);
    await shelf.reload();
    while (await sendFirst());
  });

  const stops = [
    chat.on('connect', flush),
    // Another tab may close before it has sent what it queued.
    storage.onChangeElsewhere((key) => key?.startsWith(prefix) && shelf.reload().then(flush)),
  ];
  flush();

  return {
    /** `preview` holds what only this device needs to draw the message until it is sent. */
    queue({ refusal, ...message }) {
      const saving = shelf.add({ ...message, queuedAt: Date.now() });
      flush();
      return saving;
    },
    discard: shelf.remove,
    close() {
      isClosed = true;
      clearTimeout(retry);
      stops.forEach((stop) => stop());
    },
  };
}
