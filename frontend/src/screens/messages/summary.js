import i18n from '../../locales';

export const isPicture = (attachment) => attachment?.width > 0;

/** A message in one line. */
export function summaryOf({ text, attachment }) {
  const attached = isPicture(attachment) ? i18n.t('chat.picture') : attachment?.fileName;
  return text.replace(/\s+/g, ' ').trim() || attached;
}
