export const report = (member, targetType, targetId, reason = 'Against the rules') =>
  member.post('/reports', { targetType, targetId, reason });

/** Reports something and hides it. Gives the report. */
export async function hide(moderator, targetType, targetId, reporter = moderator) {
  const { id } = await report(reporter, targetType, targetId);
  return moderator.post(`/reports/${id}/hide`);
}

/** `terms` may hold a `reason` and an `until`. */
export async function suspend(moderator, member, terms) {
  const { id } = await report(moderator, 'profile', member.id);
  return moderator.post(`/reports/${id}/suspend`, terms);
}
