const itself =
  (screen) =>
  ({ targetId }) => [screen, { id: targetId }];

// A message has none, since its conversation stays closed to moderators.
const PLACES = {
  thread: itself('Thread'),
  reply: ({ targetId, parentId }) => parentId && ['Thread', { id: parentId, replyId: targetId }],
  resource: itself('Resource'),
  comment: ({ parentId }) => parentId && ['ResourceComments', { id: parentId }],
  collection: itself('Collection'),
  profile: itself('Profile'),
  job: itself('Job'),
  workshop: itself('Workshop'),
};

/** The screen and params that show `{ targetType, targetId, parentId }`, if any do. */
export const placeOf = (target) => PLACES[target.targetType]?.(target) ?? undefined;
