import { byId } from '@chalkbridge/rules/fields';
import { answerInput, followView, threadView, upvoteView } from '@chalkbridge/rules/forum';

export function reactionRoutes(routes, reactions) {
  function onAndOff(path, [on, off], returns, set) {
    routes.put(path, { summary: on, params: byId, returns }, ({ member, params }) =>
      set(member, params.id, true),
    );
    routes.delete(path, { summary: off, params: byId, returns }, ({ member, params }) =>
      set(member, params.id, false),
    );
  }

  onAndOff(
    '/threads/:id/upvote',
    ['Upvote a thread', 'Take back my upvote of a thread'],
    upvoteView,
    reactions.upvoteThread,
  );

  onAndOff(
    '/replies/:id/upvote',
    ['Upvote a reply', 'Take back my upvote of a reply'],
    upvoteView,
    reactions.upvoteReply,
  );

  onAndOff(
    '/threads/:id/follow',
    ['Follow a thread', 'Stop following a thread'],
    followView,
    reactions.follow,
  );

  routes.put(
    '/threads/:id/answer',
    {
      summary: 'Choose the best answer to my thread, or none',
      params: byId,
      body: answerInput,
      returns: threadView,
    },
    ({ member, params, body }) => reactions.chooseAnswer(member, params.id, body.replyId),
  );
}
