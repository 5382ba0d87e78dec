const itself =
  (screen) =>
  ({ targetId }) => [screen, { id: targetId }];
const itsParent =
  (screen) =>
  ({ parentId }) =>
    parentId && [screen, { id: parentId }];

const PLACES = {
  thread: itself('Thread'),
  reply: ({ targetId, parentId }) => parentId && ['Thread', { id: parentId, replyId: targetId }],
  resource: itself('Resource'),
  comment: itsParent('ResourceComments'),
  collection: itself('Collection'),
  profile: itself('Profile'),
  message: itsParent('Conversation'),
  job: itself('Job'),
  workshop: itself('Workshop'),
};

/** The screen and params that show `{ targetType, targetId, parentId }`, if any do. */
export const placeOf = (target) => PLACES[target.targetType]?.(target) ?? undefined;
