import { NOTIFICATION_TOGGLES } from '@chalkbridge/rules/notifications';
import { found } from '../../platform/refusal.js';
import { findChoices, saveDevice, updateChoices } from './choiceQueries.js';

/** What a member wants to be told, and where. */
export function createChoiceService({ db, settings, signer }) {
  function present(member, { mutedToggles, wantsMail }) {
    const offered = Object.keys(NOTIFICATION_TOGGLES).filter((toggle) =>
      NOTIFICATION_TOGGLES[toggle](member),
    );
    return {
      toggles: Object.fromEntries(
        offered.map((toggle) => [toggle, !mutedToggles.includes(toggle)]),
      ),
      mail: wantsMail,
    };
  }

  async function change(member, { toggles = {}, mail }) {
    const setTo = (value) => Object.keys(toggles).filter((toggle) => toggles[toggle] === value);
    const changes = { mute: setTo(false), unmute: setTo(true), wantsMail: mail };
    return present(member, await updateChoices(db, member.id, changes));
  }

  async function wantsMailAbout(userId, toggle) {
    const { mutedToggles, wantsMail } = await findChoices(db, userId);
    return wantsMail && !mutedToggles.includes(toggle);
  }

  const checkUnsubscribeLink = ({ userId, proof }) =>
    found(signer.verify(proof, 'unsubscribe', userId));

  async function unsubscribe(link) {
    checkUnsubscribeLink(link);
    await updateChoices(db, link.userId, { wantsMail: false });
  }

  return {
    read: async (member) => present(member, await findChoices(db, member.id)),
    change,
    wantsMailAbout,
    registerDevice: (member, device) => saveDevice(db, member.sessionId, device),
    unsubscribeLink: ({ id, locale }) =>
      `${settings.publicUrl}/unsubscribe/${id}/${signer.sign('unsubscribe', id)}?locale=${locale}`,
    checkUnsubscribeLink,
    unsubscribe,
  };
}
