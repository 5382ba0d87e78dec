import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFeedback } from '../../context/FeedbackContext';
import useWriteBlock from '../../hooks/useWriteBlock';
import { describeError } from '../../utils/describeError';
import IconButton from '../ui/IconButton';
import MenuRow from '../ui/MenuRow';
import Notice from '../ui/Notice';
import Sheet from './Sheet';

/**
 * The "more" button and its menu. An action is `{ title, icon, onPress, destructive?, readOnly? }`;
 * falsy entries are left out. If `onPress` rejects, the member is told why.
 */
export default function ActionMenu({ label, actions, faint }) {
  const { t } = useTranslation();
  const { toast } = useFeedback();
  const block = useWriteBlock();
  const [open, setOpen] = useState(false);
  const offered = actions.filter(Boolean);
  const title = label ?? t('common.more');

  async function choose(action) {
    setOpen(false);
    try {
      await action.onPress();
    } catch (error) {
      toast(describeError(error));
    }
  }

  if (offered.length === 0) return null;
  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        tone={faint ? 'border' : 'secondary'}
        size={faint ? 16 : 20}
        label={title}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Sheet title={title} onClose={() => setOpen(false)}>
          {block && offered.some((action) => !action.readOnly) && (
            <Notice tone="warning" message={block} />
          )}
          {offered.map(({ readOnly, ...action }) => (
            <MenuRow
              key={action.title}
              {...action}
              trailing={null}
              disabled={block && !readOnly}
              onPress={() => choose(action)}
            />
          ))}
        </Sheet>
      )}
    </>
  );
}
