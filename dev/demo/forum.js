import { replyInput, threadInput } from '@chalkbridge/rules/forum';
import sharp from 'sharp';
import { uploadClip } from './clips.js';
import { THREADS_IN_ENGLISH } from './content/threadsInEnglish.js';
import { THREADS_IN_VIETNAMESE } from './content/threadsInVietnamese.js';
import { THREADS_WITH_MEDIA } from './content/threadsWithMedia.js';
import { uploadBytes } from './uploads.js';

async function pictureTag(services, member, { drawing, description }) {
  const bytes = await sharp(Buffer.from(drawing)).png().toBuffer();
  const details = { purpose: 'picture', fileName: 'board.png' };
  const { fileKey } = await uploadBytes(services, member, bytes, details);
  return `<img data-picture="${fileKey}" alt="${description}">`;
}

async function compose({ services, members }, by, { bodyHtml, picture, clip, ...fields }) {
  const words = bodyHtml.replace(
    /@([a-z]+)/g,
    (_, name) => `<span data-mention="${members[name].id}"></span>`,
  );
  return {
    ...fields,
    bodyHtml: words + (picture ? await pictureTag(services, members[by], picture) : ''),
    voiceKey: clip && (await uploadClip(services, members[by], clip)),
  };
}

function threadEvents([
  key,
  { by, daysAgo, replies = [], upvotes = [], followers = [], ...thread },
]) {
  const start = {
    daysAgo,
    async happen(demo) {
      const {
        services: { forum },
        members,
        threads,
      } = demo;
      const input = threadInput.parse(await compose(demo, by, thread));
      threads[key] = await forum.threads.start(members[by], input);
      for (const name of followers)
        await forum.reactions.follow(members[name], threads[key].id, true);
    },
  };
  const reply = ([name, hoursLater, bodyHtml, { clip, isBest, upvotes: voters = [] } = {}]) => ({
    daysAgo: daysAgo - hoursLater / 24,
    async happen(demo) {
      const {
        services: { forum },
        members,
        threads,
      } = demo;
      const input = replyInput.parse(await compose(demo, name, { bodyHtml, clip }));
      const { id, threadId } = await forum.replies.add(members[name], threads[key].id, input);
      for (const voter of voters) await forum.reactions.upvoteReply(members[voter], id, true);
      if (isBest) await forum.reactions.chooseAnswer(members[by], threadId, id);
    },
  });
  const upvote = (name) => ({
    daysAgo: daysAgo * 0.9,
    happen: ({ services, members, threads }) =>
      services.forum.reactions.upvoteThread(members[name], threads[key].id, true),
  });
  return [start, ...replies.map(reply), ...upvotes.map(upvote)];
}

export const forumEvents = [THREADS_IN_ENGLISH, THREADS_IN_VIETNAMESE, THREADS_WITH_MEDIA]
  .flatMap(Object.entries)
  .flatMap(threadEvents);
