import EmptyState from './EmptyState';

/** In place of a screen that is not for this member. */
export default function LockedState({ message }) {
  return <EmptyState icon="lock-closed-outline" message={message} />;
}
