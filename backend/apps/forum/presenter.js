import { linkOptions, presentBody, withNames } from './embeds.js';

export function createForumPresenter({ profiles, files }) {
  const withAuthor = (post) => ({ ...post, author: profiles.presentPerson(post.author) });

  function withBody(post) {
    const voice = files.presentClip(post.voice, linkOptions(post.storedFiles?.[post.voiceKey]));
    return { ...post, bodyHtml: presentBody(files, post), voice };
  }

  const presentCard = (thread) => ({
    ...withAuthor(thread),
    excerpt: withNames(thread.excerpt, thread.mentioned),
    solved: thread.answerId !== null,
  });

  return {
    presentCard,
    presentThread: (thread) => withBody(presentCard(thread)),
    presentReply: (reply) => withBody(withAuthor(reply)),
  };
}
