import { createThrowAwayDatabase } from '../../dev/localDatabase.js';

const checks = await Promise.allSettled([
  createThrowAwayDatabase().then((database) => database.drop()),
  import('./chromium.js'),
]);

const problems = checks.flatMap(({ reason }) => reason?.message ?? []);
if (problems.length > 0) {
  console.error(['The tests cannot run.', ...problems].join('\n'));
  process.exitCode = 1;
}
