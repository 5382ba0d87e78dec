const WORDS = {
  en: { deletedMember: 'Deleted member', unsubscribe: 'To stop notification e-mails:' },
  vi: { deletedMember: 'Thành viên đã xóa', unsubscribe: 'Để ngừng nhận email thông báo:' },
};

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
      const actorName = notification.actor?.displayName ?? WORDS[locale].deletedMember;
      const facts = { ...notification.subject, refId: notification.refId, actorName };
      const { subject, paragraphs } = mail[locale](facts, tools);
      return { subject, paragraphs: [...paragraphs, `${WORDS[locale].unsubscribe}\n${link}`] };
    };

  return { notification: { load, en: writeIn('en'), vi: writeIn('vi') } };
}
