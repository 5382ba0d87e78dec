import { replyInput } from '@chalkbridge/rules/forum';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAddReplyMutation, useEditReplyMutation } from '../../api/forum';
import RichTextField from '../../components/editor/RichTextField';
import DiscardDraftButton from '../../components/forms/DiscardDraftButton';
import SubmitButton from '../../components/forms/SubmitButton';
import VoiceField from '../../components/forms/VoiceField';
import Column from '../../components/ui/Column';
import IconButton from '../../components/ui/IconButton';
import Row from '../../components/ui/Row';
import Text from '../../components/ui/Text';
import usePostForm from './usePostForm';

export default function ReplyForm({ reply, draft, participants, onAdded, onClose }) {
  const { t } = useTranslation();
  const [addReply] = useAddReplyMutation();
  const [editReply] = useEditReplyMutation();
  const label = t(reply.id ? 'forum.editReply' : 'forum.yourReply');

  const form = usePostForm({
    schema: replyInput,
    post: reply,
    draft,
    async onSubmit(fields) {
      if (reply.id) await editReply({ ...reply, ...fields }).unwrap();
      else onAdded(await addReply({ ...reply, ...fields }).unwrap());
      onClose();
    },
  });

  return (
    <View>
      <Row gap="xs">
        <Column grow>
          <Text variant="label">{label}</Text>
        </Column>
        <DiscardDraftButton draft={draft} size="small" onDiscarded={onClose} />
        <IconButton
          icon="chevron-down"
          tone="secondary"
          label={t('forum.closeReply')}
          onPress={onClose}
        />
      </Row>
      <Column>
        <RichTextField
          form={form}
          name="bodyHtml"
          label={label}
          size="small"
          hideLabel
          autoFocus
          withEmbeds
          nearby={participants}
        />
        <VoiceField form={form} name="voice" />
        <SubmitButton form={form} title={t(reply.id ? 'common.save' : 'forum.reply')} />
      </Column>
    </View>
  );
}
