export const hasPassed = (instant) => Date.parse(instant) <= Date.now();

/** The task that closes a job may run late, so the time decides too. */
export const statusOf = ({ status, closesAt }) => (hasPassed(closesAt) ? 'closed' : status);
