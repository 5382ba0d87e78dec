const QUARTER_HOUR_MS = 15 * 60_000;

/** The first instant after `day` in a zone. Days end on a quarter hour of UTC, also when clocks change. */
export function endOfDay(day, timeZone) {
  // Swedish writes dates as YYYY-MM-DD.
  const calendar = new Intl.DateTimeFormat('sv', { timeZone });
  let moment = Date.parse(day);
  while (calendar.format(moment) <= day) moment += QUARTER_HOUR_MS;
  return new Date(moment).toISOString();
}

export const hasPassed = (instant) => Date.parse(instant) <= Date.now();

/** The task that closes a job may run late, so the time decides too. */
export const statusOf = ({ status, closesAt }) => (hasPassed(closesAt) ? 'closed' : status);
