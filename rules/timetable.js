// Home's cards use this file, so it must not import zod.

const USUAL_EVENT_MS = 3 * 3_600_000;

/** An event with no stated end counts as under way for a few hours. */
export const overAt = ({ eventStart, eventEnd }) =>
  new Date(eventEnd ?? Date.parse(eventStart) + USUAL_EVENT_MS);
export const isOver = (event) => overAt(event) <= new Date();

export const hasStarted = ({ startsAt }) => Date.parse(startsAt) <= Date.now();

/** The clock decides, so a late task or a saved copy never shows an ended session as scheduled. */
export const statusNow = ({ status, endsAt }) =>
  status === 'scheduled' && Date.parse(endsAt) <= Date.now() ? 'finished' : status;
