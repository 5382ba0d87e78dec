export const UNIQUE_VIOLATION = '23505';
export const DEADLOCK = '40P01';
/** Raised by a trigger for a write that names a member who has just deleted their account. */
export const MEMBER_HAS_LEFT = 'P0002';

/**
 * Cascades and triggers take locks in orders of their own, so two writes can meet head on.
 * PostgreSQL then undoes one of them, which can simply run again.
 */
export const retryingDeadlock = (attempt) =>
  attempt().catch((error) => (error.code === DEADLOCK ? attempt() : Promise.reject(error)));
