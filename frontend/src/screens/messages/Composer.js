import { messageText } from '@chalkbridge/rules/chat';
import { check } from '@chalkbridge/rules/problems';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'react-redux';
import { randomUUID } from '../../channels/uuid';
import PickerProblem from '../../components/files/PickerProblem';
import TransferProgress from '../../components/files/TransferProgress';
import IconButton from '../../components/ui/IconButton';
import Notice from '../../components/ui/Notice';
import Row from '../../components/ui/Row';
import useVoiceRecorder from '../../components/voice/useVoiceRecorder';
import { themedStyles } from '../../context/ThemeContext';
import useRoomForText from '../../hooks/useRoomForText';
import { radius, space } from '../../styles/tokens';
import { describeError } from '../../utils/describeError';
import DraftEnclosures from './DraftEnclosures';
import MessageInput from './MessageInput';
import { TYPING_EVERY_MS } from './TypingLine';
import useAttaching from './useAttaching';
import useMessageDraft from './useMessageDraft';

const SOURCES = [
  { source: 'photos', icon: 'image-outline', label: 'chat.attachPicture' },
  { source: 'files', icon: 'attach-outline', label: 'chat.attachFile' },
];

const enclosing = (attachment) =>
  attachment && {
    attachmentKey: attachment.fileKey,
    preview: { attachment, attachmentUrl: attachment.url },
  };

export default function Composer({ conversationId }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { chat, messenger } = useStore().services;
  const [draft, change, clear] = useMessageDraft(conversationId);
  const { text, attachment, card } = draft;
  const attach = (file) => change({ attachment: file });
  const { choose, upload, problem } = useAttaching(attach);
  const recorder = useVoiceRecorder(attachment, attach);
  const roomToWrite = useRoomForText(160);
  const input = useRef();
  const typingToldAt = useRef(0);

  const { value: words, fields } = check(messageText, text);
  const isBusy = upload.isActive || recorder.isBusy;
  const canAttach = !attachment && !isBusy;
  const canSend = !fields && !isBusy && Boolean(words || attachment || card);

  function type(typed) {
    change({ text: typed });
    if (!typed || Date.now() - typingToldAt.current < TYPING_EVERY_MS) return;
    typingToldAt.current = Date.now();
    chat.signal('typing', { conversationId });
  }

  function send() {
    if (!canSend) return;
    messenger.queue({
      uuid: randomUUID(),
      conversationId,
      text: words,
      card,
      ...enclosing(attachment),
    });
    clear();
    recorder.reset();
    typingToldAt.current = 0;
    input.current.focus();
  }

  return (
    <>
      <PickerProblem problem={problem} />
      <TransferProgress transfer={upload} />
      <DraftEnclosures draft={draft} recorder={recorder} onChange={change} />
      {fields && <Notice tone="danger" message={describeError(fields.input)} />}
      <Row wrap style={styles.controls}>
        {canAttach &&
          SOURCES.map(({ source, icon, label }) => (
            <IconButton
              key={source}
              icon={icon}
              tone="primary"
              label={t(label)}
              onPress={() => choose(source)}
            />
          ))}
        {canAttach && !text && (
          <IconButton
            icon="mic-outline"
            tone="primary"
            label={t('voice.record')}
            onPress={recorder.start}
          />
        )}
        <Row style={[styles.controls, roomToWrite]}>
          <MessageInput ref={input} value={text} onChangeText={type} onSend={send} />
          <IconButton
            icon="send"
            size={20}
            tone="onPrimary"
            label={t('chat.send')}
            disabled={!canSend}
            onPress={send}
            style={styles.send}
          />
        </Row>
      </Row>
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  controls: { alignItems: 'flex-end', gap: 0 },
  send: { marginStart: space.s, borderRadius: radius.pill, backgroundColor: colors.primary },
}));
