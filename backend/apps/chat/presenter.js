export function createChatPresenter({ files, profiles }) {
  const presentConversation = (conversation) => ({
    ...conversation,
    partner: profiles.presentPerson(conversation.partner),
    context: conversation.applicationId ? 'job' : 'connection',
    lastMessageAt: conversation.lastMessage?.sentAt ?? null,
  });

  /** Only its sender is ever given a hidden message. */
  const presentMessage = ({ recipientId, startsBurst, ...message }) => ({
    ...message,
    attachmentUrl:
      message.attachmentKey && files.linkTo(message.attachmentKey, { evenHidden: message.hidden }),
  });

  return { presentConversation, presentMessage };
}
