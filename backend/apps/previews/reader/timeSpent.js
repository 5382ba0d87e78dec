const PATIENCE_WHEN_BUSY = 5;

/**
 * The reader gives way to all other work, so on a busy server the clock alone would cut an ordinary
 * file short for good. Time spent waiting for the processor therefore counts for less.
 */
export function timeSpentMs() {
  const { user, system } = process.cpuUsage();
  const [worked, passed] = [(user + system) / 1000, process.uptime() * 1000];
  return Math.max(Math.min(worked, passed), passed / PATIENCE_WHEN_BUSY);
}
