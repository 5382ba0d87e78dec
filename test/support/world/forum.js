const plainBody = (author, name) => ({ bodyHtml: author.compose(`${name}.body`) });

/** With a reading, a picture, a mention and a voice clip. */
async function fullBody(author, name, mentioned) {
  const picture = await author.store(`${name}.picture`, 'picture');
  return {
    bodyHtml: `${author.compose(`${name}.body`)}
      <p><span data-mention="${mentioned.id}"></span> <ruby>漢字<rt>${author.sayInHtml(`${name}.reading`)}</rt></ruby></p>
      <img data-picture="${picture}" alt="${author.sayInHtml(`${name}.pictureDescription`)}">`,
    voiceKey: await author.store(`${name}.clip`, 'voice'),
  };
}

async function startThread(author, name, body) {
  const fields = { title: author.say(`${name}.title`), tags: [author.say(`${name}.tag`)] };
  return (await author.post('/threads', { ...fields, ...body, language: 'en' })).id;
}

/** One member asks and the other answers. Each upvotes the other, and the answer is chosen. */
async function converse(asker, threadName, answerer, replyName) {
  const thread = await startThread(asker, threadName, await fullBody(asker, threadName, answerer));
  const path = `/threads/${thread}`;
  const reply = await answerer.post(`${path}/replies`, await fullBody(answerer, replyName, asker));
  await answerer.put(`${path}/upvote`);
  await answerer.put(`${path}/follow`);
  await asker.put(`/replies/${reply.id}/upvote`);
  await asker.put(`${path}/answer`, { replyId: reply.id });
  return { [threadName]: thread, [replyName]: reply.id };
}

export const addForum = async ({ owner, colleague }) => ({
  ...(await converse(owner, 'thread', colleague, 'otherReply')),
  ...(await converse(colleague, 'otherThread', owner, 'reply')),
  hiddenThread: await startThread(owner, 'hiddenThread', plainBody(owner, 'hiddenThread')),
});
