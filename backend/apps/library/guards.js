import { found, Refusal } from '../../platform/refusal.js';

export function ownedBy(member, thing) {
  const { ownerId, authorId } = found(thing);
  if ((ownerId ?? authorId) !== member.id) throw new Refusal('forbidden');
  return thing;
}
