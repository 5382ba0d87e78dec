import { cleanPost, refuseBody } from '../../platform/richText.js';

const NEW_POST = { bodyHtml: '', pictureKeys: [], mentionIds: [], voiceKey: null };

const keysOf = ({ pictureKeys, voiceKey }) => [...pictureKeys, voiceKey].filter(Boolean);
const notAmong = (others) => (id) => !others.includes(id);

export function createBodies({ files }) {
  /**
   * Cleans what a member wrote, takes the files that it newly holds and removes those that it lost.
   * `stored` is the post being edited, which supplies whatever `input` leaves out.
   */
  async function accept(member, input, { stored = NEW_POST, hidden } = {}) {
    const { voiceKey = stored.voiceKey, bodyHtml: html = stored.bodyHtml } = input;
    const { text, excerpt, isBlank, ...body } = cleanPost(html);
    if (isBlank && !voiceKey) throw refuseBody({ code: 'required' });
    const columns = { ...body, voiceKey };

    for (const key of body.pictureKeys.filter(notAmong(stored.pictureKeys)).toSorted())
      await files.take(member, key, 'picture', 'bodyHtml');
    if (voiceKey && voiceKey !== stored.voiceKey) await files.take(member, voiceKey, 'voice');
    await files.remove(keysOf(stored).filter(notAmong(keysOf(columns))));
    if (hidden) await files.setHidden(keysOf(columns), true);

    const newlyMentioned = body.mentionIds.filter(notAmong(stored.mentionIds));
    return { columns, text, excerpt, newlyMentioned };
  }

  return { accept };
}
