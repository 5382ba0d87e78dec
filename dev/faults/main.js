import { randomInt } from 'node:crypto';
import { parseArgs } from 'node:util';
import { z } from 'zod';
import { runFaults } from './run.js';

const USAGE = `Usage: npm run faults -- [options]

  --seed N      decides the order of the faults and what members do (default: a new one)
  --rounds N    how often each fault strikes, up to 20 (default: 3)
  --pairs N     pairs of members, from 2 to 25 (default: 8)`;

const number = (min, max, fallback) => z.coerce.number().int().min(min).max(max).default(fallback);
const OPTIONS = z.object({
  seed: number(0, 2 ** 32, randomInt(1_000_000)),
  rounds: number(1, 20, 3),
  pairs: number(2, 25, 8),
});

function readOptions() {
  const names = Object.keys(OPTIONS.shape).map((name) => [name, { type: 'string' }]);
  try {
    return OPTIONS.parse(parseArgs({ options: Object.fromEntries(names) }).values);
  } catch {
    console.error(USAGE);
    process.exit(2);
  }
}

function printTable(headings, rows) {
  const widths = headings.map((heading, column) =>
    Math.max(heading.length, ...rows.map((row) => `${row[column]}`.length)),
  );
  console.log();
  for (const row of [headings, widths.map((width) => '-'.repeat(width)), ...rows])
    console.log(`| ${row.map((cell, column) => `${cell}`.padEnd(widths[column])).join(' | ')} |`);
}

const options = readOptions();
const interruption = new AbortController();
for (const name of ['SIGINT', 'SIGTERM']) process.on(name, () => interruption.abort());
console.log(`Seed ${options.seed}: two servers and ${options.pairs * 2} members.`);

const { signal } = interruption;
const { mishaps, checks } = await runFaults({ ...options, signal, announce: console.error }).catch(
  (error) => {
    console.error(signal.aborted ? 'Interrupted.' : `FAILED: ${error.message}`);
    process.exit(1);
  },
);
printTable(
  ['Fault', 'Seconds', 'Attempts that failed'],
  mishaps.map(({ name, seconds, setbacks }) => [name, seconds.toFixed(1), setbacks]),
);
printTable(
  ['Check', 'Examined', 'Wrong'],
  checks.map(({ name, examined, problems }) => [name, examined, problems.length]),
);
for (const { name, problems } of checks.filter((check) => check.problems.length > 0)) {
  console.error(`\nFAILED: ${name}\n${problems.slice(0, 5).join('\n')}`);
  process.exitCode = 1;
}
