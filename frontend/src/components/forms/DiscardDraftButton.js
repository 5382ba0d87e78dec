import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { useFeedback } from '../../context/FeedbackContext';
import { draftDropped } from '../../store/drafts';
import Button from '../ui/Button';

/** Shows while a form's `draft` exists, and drops it after a question. */
export default function DiscardDraftButton({ draft, onDiscarded, ...props }) {
  const { t } = useTranslation();
  const { confirm } = useFeedback();
  const dispatch = useDispatch();
  const exists = useSelector((state) => draft in state.drafts);

  async function discard() {
    const confirmed = await confirm({
      title: t('editor.draft.discard'),
      message: t('editor.draft.warning'),
      confirmLabel: t('editor.draft.confirm'),
      cancelLabel: t('editor.draft.keep'),
      destructive: true,
    });
    if (!confirmed) return;
    dispatch(draftDropped(draft));
    onDiscarded();
  }

  if (!exists) return null;
  return <Button title={t('editor.draft.discard')} variant="plain" onPress={discard} {...props} />;
}
