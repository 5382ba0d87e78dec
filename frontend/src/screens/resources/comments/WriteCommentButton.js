import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../../components/ui/Button';
import CommentSheet from './CommentSheet';

export default function WriteCommentButton({ resourceId }) {
  const { t } = useTranslation();
  const [writing, setWriting] = useState(false);
  return (
    <>
      <Button
        variant="tinted"
        size="small"
        icon="create-outline"
        title={t('comments.write')}
        onPress={() => setWriting(true)}
      />
      {writing && <CommentSheet comment={{ resourceId }} onClose={() => setWriting(false)} />}
    </>
  );
}
