import { workerData } from 'node:worker_threads';

const LOOK_EVERY_MS = 20;

// A heap limit alone would miss buffers and what native libraries allocate.
setInterval(() => {
  if (
    process.uptime() * 1000 > workerData.timeMs ||
    process.memoryUsage.rss() > workerData.memoryBytes
  )
    process.kill(process.pid, 'SIGKILL');
}, LOOK_EVERY_MS);
