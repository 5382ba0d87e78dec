import i18n from '../../locales';

export const isPicture = (attachment) => attachment?.width > 0;
export const isClip = (attachment) => attachment?.durationMs > 0;

function nameOfEnclosure({ attachment, card }) {
  if (card) return i18n.t(`sharing.kinds.${card.kind}`);
  if (isClip(attachment)) return i18n.t('voice.clip');
  return isPicture(attachment) ? i18n.t('chat.picture') : attachment?.fileName;
}

/** A message in one line. */
export const summaryOf = (message) =>
  message.text.replace(/\s+/g, ' ').trim() || nameOfEnclosure(message);
