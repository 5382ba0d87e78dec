import { fork } from 'node:child_process';
import { once } from 'node:events';

/**
 * Hands one job to a process of its own, which is given none of the server's settings and takes
 * its memory with it. Gives its `answer`, if it sent one, and how it ended.
 */
export async function askChildProcess(entry, job, { args = [], execArgv = [], ...limits }) {
  const child = fork(entry, args, {
    env: {},
    execArgv,
    serialization: 'advanced',
    stdio: ['ignore', 'ignore', 'ignore', 'ipc'],
    killSignal: 'SIGKILL',
    ...limits,
  });
  let answer;
  child.once('message', (message) => {
    answer = message;
    child.kill('SIGKILL');
  });
  try {
    // Sending fails only when the process has ended, and how it ended says more.
    child.send(job, () => {});

    const [code, endedBy] = await once(child, 'exit');
    return { answer, ending: endedBy ?? `exit ${code}` };
  } finally {
    child.kill('SIGKILL');
  }
}
