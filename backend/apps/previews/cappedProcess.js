import { fork } from 'node:child_process';
import { once } from 'node:events';
import { MB } from '@chalkbridge/rules/files';

const READER = new URL('reader/main.js', import.meta.url);
const HEAP_MB = 320;
// From the watchdog, and from V8 when its heap is full.
const CUT_OFF = ['SIGKILL', 'SIGABRT', 'SIGTRAP'];
const TOLD_TO_STOP = ['SIGINT', 'SIGTERM', 'SIGHUP'];

/**
 * Reads a member's file in a process of its own, which is given none of the server's settings.
 * Whatever the file does to that process comes back as a `problem`; only an interruption throws.
 */
export async function runCapped(job, { signal, timeMs = 60_000, memoryBytes = 512 * MB }) {
  const child = fork(READER, [timeMs, memoryBytes], {
    env: {},
    execArgv: [`--max-old-space-size=${HEAP_MB}`, '--max-semi-space-size=4'],
    serialization: 'advanced',
    stdio: ['ignore', 'ignore', 'ignore', 'ipc'],
    killSignal: 'SIGKILL',
    signal,
  });
  let answer;
  child.once('message', (message) => {
    answer = message;
    child.kill('SIGKILL');
  });
  // Sending fails only when the process has ended, and how it ended says more.
  child.send(job, () => {});

  const [code, endedBy] = await once(child, 'exit');
  if (answer) return answer;
  if (TOLD_TO_STOP.includes(endedBy)) throw new Error(`The reader was stopped by ${endedBy}.`);
  return {
    problem: CUT_OFF.includes(endedBy) ? 'tooHeavy' : 'unreadable',
    cause: endedBy ?? `exit ${code}`,
  };
}
