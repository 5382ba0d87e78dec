async function startThread(author, name, fields) {
  const thread = await author.post('/threads', {
    title: author.say(`${name}.title`),
    bodyHtml: author.compose(`${name}.body`),
    tags: [author.say(`${name}.tag`)],
    language: 'en',
    ...fields,
  });
  return thread.id;
}

async function replyTo(thread, author, name) {
  const body = { bodyHtml: author.compose(`${name}.body`) };
  return (await author.post(`/threads/${thread}/replies`, body)).id;
}

export async function addForum({ owner, colleague }) {
  const thread = await startThread(owner, 'thread');
  const otherThread = await startThread(colleague, 'otherThread');
  const reply = await replyTo(otherThread, owner, 'reply');
  const otherReply = await replyTo(thread, colleague, 'otherReply');
  await owner.put(`/threads/${otherThread}/upvote`);
  await colleague.put(`/threads/${thread}/upvote`);
  const hiddenThread = await startThread(owner, 'hiddenThread');
  return { thread, otherThread, reply, otherReply, hiddenThread };
}
