import { commentInput } from '@chalkbridge/rules/library';
import { useTranslation } from 'react-i18next';
import { useSaveCommentMutation } from '../../../api/library';
import CheckField from '../../../components/forms/CheckField';
import DiscardDraftButton from '../../../components/forms/DiscardDraftButton';
import SubmitButton from '../../../components/forms/SubmitButton';
import TextField from '../../../components/forms/TextField';
import Sheet from '../../../components/modals/Sheet';
import useForm from '../../../hooks/useForm';

/** A new comment has only its `resourceId`. */
export default function CommentSheet({ comment, onClose }) {
  const { t } = useTranslation();
  const { id, resourceId, text = '', taught = false } = comment;
  const [saveComment] = useSaveCommentMutation();
  const draft = `comment:${resourceId}:${id ?? 'new'}`;
  const form = useForm({
    schema: commentInput,
    defaults: { text, taught },
    draft,
    onSubmit: (fields) =>
      saveComment({ id, resourceId, ...fields })
        .unwrap()
        .then(onClose),
  });
  return (
    <Sheet title={t(id ? 'comments.edit' : 'comments.write')} onClose={onClose}>
      <TextField
        form={form}
        name="text"
        label={t('comments.text')}
        placeholder={t('comments.prompt')}
        multiline
        autoFocus
      />
      <CheckField form={form} name="taught" label={t('comments.taught')} />
      <SubmitButton form={form} title={t(id ? 'library.saveChanges' : 'comments.post')} />
      <DiscardDraftButton draft={draft} onDiscarded={onClose} />
    </Sheet>
  );
}
