import { hasStarted, statusNow } from '@chalkbridge/rules/workshops';
import { found, Refusal } from '../../platform/refusal.js';
import { findWorkshop, lockWorkshop } from './workshopQueries.js';

export async function visibleWorkshop(db, member, workshopId) {
  const workshop = await findWorkshop(db, member, workshopId);
  return found(workshop?.visible && workshop);
}

/** A statement that waited for the lock still sees the seats as they were, so the read comes after. */
export async function lockedWorkshop(db, member, workshopId) {
  await lockWorkshop(db, workshopId);
  return visibleWorkshop(db, member, workshopId);
}

export function scheduled(workshop) {
  const status = statusNow(workshop);
  if (status !== 'scheduled') throw new Refusal(`workshop_${status}`);
  return workshop;
}

export function notStarted(workshop) {
  if (hasStarted(scheduled(workshop))) throw new Refusal('workshop_started');
  return workshop;
}

export function openTo(member, workshop) {
  if (workshop.hostId === member.id) throw new Refusal('own_workshop');
  if (workshop.registered) throw new Refusal('already_registered');
  if (notStarted(workshop).paused) throw new Refusal('registration_paused');
  return workshop;
}
