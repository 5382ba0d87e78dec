import { useTranslation } from 'react-i18next';
import { useSelector, useStore } from 'react-redux';
import { useFeedback } from '../../context/FeedbackContext';
import { draftDropped } from '../../store/drafts';
import Button from '../ui/Button';
import { dropTake } from '../voice/takes';

/** Shows while a form's `draft` exists, and drops it after a question. */
export default function DiscardDraftButton({ draft, onDiscarded, ...props }) {
  const { t } = useTranslation();
  const { confirm } = useFeedback();
  const { dispatch, getState } = useStore();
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
    // A recording that was never uploaded lies on the device, outside the draft.
    dropTake(getState().drafts[draft]?.voice);
    dispatch(draftDropped(draft));
    onDiscarded();
  }

  if (!exists) return null;
  return <Button title={t('editor.draft.discard')} variant="plain" onPress={discard} {...props} />;
}
