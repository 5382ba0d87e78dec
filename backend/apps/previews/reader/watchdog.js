import { workerData } from 'node:worker_threads';
import { timeSpentMs } from './timeSpent.js';

const LOOK_EVERY_MS = 20;

// A heap limit alone would miss buffers and what native libraries allocate.
setInterval(() => {
  if (timeSpentMs() > workerData.timeMs || process.memoryUsage.rss() > workerData.memoryBytes)
    process.kill(process.pid, 'SIGKILL');
}, LOOK_EVERY_MS);
