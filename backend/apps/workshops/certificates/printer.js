import { askChildProcess } from '../../../platform/childProcess.js';
import { Refusal } from '../../../platform/refusal.js';

const PRESS = new URL('press.js', import.meta.url);
const MAX_WAITING = 40;
const TIME_LIMIT_MS = 60_000;

/** Draws one certificate at a time, away from the thread that answers requests. */
export function createPrinter() {
  let turn = Promise.resolve();
  let waiting = 0;

  return async function print(sheet) {
    if (waiting === MAX_WAITING) throw new Refusal('unavailable', { retryAfterSeconds: 10 });
    waiting += 1;
    const printing = turn.then(() => askChildProcess(PRESS, sheet, { timeout: TIME_LIMIT_MS }));
    turn = Promise.allSettled([printing]).then(() => (waiting -= 1));
    const { answer, ending } = await printing;
    if (!answer) throw new Error(`Drawing a certificate ended with ${ending}.`);
    return answer;
  };
}
