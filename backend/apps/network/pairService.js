import { found, Refusal } from '../../platform/refusal.js';
import * as queries from './pairQueries.js';
import { presentRelation } from './presenter.js';

const membersOf = ({ requesterId, addresseeId }) => [requesterId, addresseeId];

/**
 * Requests, connections and blocks. Domains declare `pairWatchers`, whose `connected`, `parted`,
 * `blocked` and `unblocked` are called with the two members' ids while the pair is locked.
 */
export function createPairService({ db, realtime, notifications, declared }) {
  function withPair([one, other], change) {
    if (one === other) throw new Refusal('not_another_member');
    return db.transaction(async (tx) => {
      found(await queries.lockPair(tx, one, other));
      realtime.tell([one, other], 'network:changed', {});
      return change();
    });
  }

  async function withConnection(member, id, change) {
    const current = async () => found(await queries.findConnection(db, member, id));
    // Read again under the lock, as the other member may have had their turn first.
    return withPair(membersOf(await current()), async () => change(await current()));
  }

  async function announce(change, memberIds) {
    for (const watcher of Object.values(declared('pairWatchers')))
      await watcher[change]?.(...memberIds);
  }

  const stopAsking = ({ id, addresseeId }) =>
    notifications.withdraw({ type: 'connectionRequest', refId: id, userIds: [addresseeId] });

  async function decline(id) {
    const request = await queries.declineRequest(db, id);
    await stopAsking(request);
    return request;
  }

  async function connect(id) {
    const connection = await queries.acceptRequest(db, id);
    await stopAsking(connection);
    await announce('connected', membersOf(connection));
    await notifications.notify([connection.requesterId], {
      type: 'connectionAccepted',
      refId: id,
      actorId: connection.addresseeId,
    });
    return connection;
  }

  async function part(memberIds) {
    const ended = await queries.deleteLiveConnection(db, ...memberIds);
    if (ended?.status === 'pending') await stopAsking(ended);
    if (ended?.status === 'accepted') await announce('parted', memberIds);
  }

  const ask = (member, addresseeId) =>
    withPair([member.id, addresseeId], async () => {
      const { relation, barred, viewerHidden } = await queries.findStanding(
        db,
        member,
        addresseeId,
      );
      const { connection, canAskFrom } = presentRelation(relation);
      if (viewerHidden) throw new Refusal('own_profile_hidden');
      if (barred) throw new Refusal('cannot_connect');
      if (connection?.status === 'accepted') throw new Refusal('already_connected');
      if (connection?.direction === 'incoming') return connect(connection.id);
      if (connection) throw new Refusal('request_pending');
      if (canAskFrom) throw new Refusal('declined_recently');

      const request = await queries.insertRequest(db, { requesterId: member.id, addresseeId });
      await notifications.notify([addresseeId], {
        type: 'connectionRequest',
        refId: request.id,
        actorId: member.id,
      });
      return request;
    });

  // Giving the same answer again is no fault: its first reply may have been lost.
  const answerWith = (status, answer) => (member, id) =>
    withConnection(member, id, (connection) => {
      if (connection.direction !== 'incoming') throw new Refusal('forbidden');
      if (connection.status === status) return connection;
      if (connection.status !== 'pending') throw new Refusal('request_answered');
      return answer(id);
    });

  const remove = (member, id) =>
    withConnection(member, id, async (connection) => {
      // The wait runs from a declined request, so that one stays.
      if (connection.status !== 'declined') await part(membersOf(connection));
    });

  const block = (member, blockedId) =>
    withPair([member.id, blockedId], async () => {
      await queries.insertBlock(db, { blockerId: member.id, blockedId });
      await part([member.id, blockedId]);
      await announce('blocked', [member.id, blockedId]);
    });

  const unblock = (member, blockedId) =>
    withPair([member.id, blockedId], async () => {
      await queries.deleteBlock(db, { blockerId: member.id, blockedId });
      await announce('unblocked', [member.id, blockedId]);
    });

  return {
    ask,
    accept: answerWith('accepted', connect),
    decline: answerWith('declined', decline),
    remove,
    block,
    unblock,
  };
}
