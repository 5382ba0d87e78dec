import { replyInput } from '@chalkbridge/rules/forum';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAddReplyMutation, useEditReplyMutation } from '../../api/forum';
import RichTextField from '../../components/editor/RichTextField';
import DiscardDraftButton from '../../components/forms/DiscardDraftButton';
import SubmitButton from '../../components/forms/SubmitButton';
import Column from '../../components/ui/Column';
import IconButton from '../../components/ui/IconButton';
import Row from '../../components/ui/Row';
import Text from '../../components/ui/Text';
import useForm from '../../hooks/useForm';

export default function ReplyForm({ reply, draft, onAdded, onClose }) {
  const { t } = useTranslation();
  const [addReply] = useAddReplyMutation();
  const [editReply] = useEditReplyMutation();
  const label = t(reply.id ? 'forum.editReply' : 'forum.yourReply');

  const form = useForm({
    schema: replyInput,
    defaults: { bodyHtml: reply.bodyHtml },
    draft,
    async onSubmit({ bodyHtml }) {
      if (reply.id) await editReply({ ...reply, bodyHtml }).unwrap();
      else onAdded(await addReply({ ...reply, bodyHtml }).unwrap());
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
        <RichTextField form={form} name="bodyHtml" label={label} size="small" hideLabel autoFocus />
        <SubmitButton form={form} title={t(reply.id ? 'common.save' : 'forum.reply')} />
      </Column>
    </View>
  );
}
