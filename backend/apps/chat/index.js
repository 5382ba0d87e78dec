import { z } from 'zod';
import { contentKinds } from './contentKinds.js';
import { conversationIdOf } from './conversationQueries.js';
import { createConversationService } from './conversationService.js';
import { memberData } from './memberData.js';
import { notificationKinds } from './notificationKinds.js';
import { createChatPresenter } from './presenter.js';
import { createReadingService } from './readingService.js';
import { chatRoutes } from './routes.js';
import { createSendingService } from './sendingService.js';
import { chatEvents } from './socketRoutes.js';

export function createChat(context) {
  const presenter = createChatPresenter(context);
  const conversations = createConversationService(context, presenter);
  const messages = {
    ...createSendingService(context, presenter, conversations),
    ...createReadingService(context, presenter),
  };
  chatRoutes(context.routes, conversations, messages);
  chatEvents(context.realtime, conversations, messages);
  return {
    service: { ...conversations, messages },
    notificationKinds,
    contentKinds: contentKinds(context, conversations, messages),
    memberData: memberData(context, conversations),
    pairWatchers: {
      chat: {
        connected: conversations.openForPair,
        parted: conversations.lockForPair,
        blocked: conversations.announceForPair,
        unblocked: conversations.announceForPair,
      },
    },
    profileParts: {
      conversationId: {
        view: z.string().nullable(),
        column: (viewer, member) => conversationIdOf(viewer.id, member),
        evenLimited: true,
      },
    },
  };
}
