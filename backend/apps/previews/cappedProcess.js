import { MB } from '@chalkbridge/rules/files';
import { askChildProcess } from '../../platform/childProcess.js';

const READER = new URL('reader/main.js', import.meta.url);
const HEAP_MB = 320;
// From the watchdog, and from V8 when its heap is full.
const CUT_OFF = ['SIGKILL', 'SIGABRT', 'SIGTRAP'];
const TOLD_TO_STOP = ['SIGINT', 'SIGTERM', 'SIGHUP'];

/**
 * Reads a member's file in a process of its own.
 * Whatever the file does to that process comes back as a `problem`; only an interruption throws.
 */
export async function runCapped(job, { signal, timeMs = 60_000, memoryBytes = 512 * MB }) {
  const { answer, ending } = await askChildProcess(READER, job, {
    args: [timeMs, memoryBytes],
    execArgv: [`--max-old-space-size=${HEAP_MB}`, '--max-semi-space-size=4'],
    signal,
  });
  if (answer) return answer;
  if (TOLD_TO_STOP.includes(ending)) throw new Error(`The reader was stopped by ${ending}.`);
  return { problem: CUT_OFF.includes(ending) ? 'tooHeavy' : 'unreadable', cause: ending };
}
