/** A suspension with an end lifts by itself, with no task to wait for. */
export const isSuspended = ({ status, suspendedUntil }) =>
  status === 'suspended' && (!suspendedUntil || Date.parse(suspendedUntil) > Date.now());

export function presentAccount(user, profile, { contactEmail }) {
  const suspended = isSuspended(user);
  return {
    ...user,
    status: suspended ? 'suspended' : 'active',
    suspension: suspended
      ? { reason: user.suspensionReason, until: user.suspendedUntil, contactEmail }
      : null,
    profile,
  };
}
