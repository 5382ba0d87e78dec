import { DELETED_MEMBER } from '@chalkbridge/rules/richText';

const UNSUBSCRIBE = { en: 'To stop notification e-mails:', vi: 'Để ngừng nhận email thông báo:' };

/** One letter carries every kind: the kind gives the words, and this adds the way to unsubscribe. */
export function notificationLetters({ declared }, notifications, choices) {
  async function load({ notificationId }, recipient) {
    const notification = await notifications.find(notificationId);
    if (!notification) return undefined;
    const { mail, toggle } = declared('notificationKinds')[notification.type];
    if (mail.afterMinutes && notification.read) return undefined;
    if (!(await choices.wantsMailAbout(recipient.id, toggle))) return undefined;

    const link = choices.unsubscribeLink(recipient);
    const headers = {
      'List-Unsubscribe': `<${link}>`,
      'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click',
    };
    return { notification, mail, link, headers };
  }

  const writeIn =
    (locale) =>
    ({ notification, mail, link }, tools) => {
      const actorName = notification.actor?.displayName ?? DELETED_MEMBER[locale];
      const facts = { ...notification.subject, refId: notification.refId, actorName };
      const { subject, paragraphs } = mail[locale](facts, tools);
      return { subject, paragraphs: [...paragraphs, `${UNSUBSCRIBE[locale]}\n${link}`] };
    };

  return { notification: { load, en: writeIn('en'), vi: writeIn('vi') } };
}
