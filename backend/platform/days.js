const QUARTER_HOUR_MS = 15 * 60_000;

// Making a formatter costs far more than using one.
const calendars = new Map();

/** The date in a zone at an instant, as `YYYY-MM-DD`, which is how Swedish writes it. */
export function dayIn(timeZone, instant) {
  const key = timeZone.toLowerCase();
  if (!calendars.has(key)) calendars.set(key, new Intl.DateTimeFormat('sv', { timeZone }));
  return calendars.get(key).format(instant);
}

/** The first instant after `day` in a zone. Days end on a quarter hour of UTC, also when clocks change. */
export function endOfDay(day, timeZone) {
  let last = Date.parse(day);
  for (let step = 128 * QUARTER_HOUR_MS; step >= QUARTER_HOUR_MS; step /= 2)
    if (dayIn(timeZone, last + step) <= day) last += step;
  return new Date(last + QUARTER_HOUR_MS).toISOString();
}
