import { useTranslation } from 'react-i18next';
import Button from '../ui/Button';
import Text from '../ui/Text';
import Sheet from './Sheet';

export default function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  destructive,
  onAnswer,
}) {
  const { t } = useTranslation();
  return (
    <Sheet title={title} onClose={() => onAnswer(false)}>
      <Text variant="reading">{message}</Text>
      <Button
        title={confirmLabel}
        variant={destructive ? 'danger' : 'primary'}
        onPress={() => onAnswer(true)}
      />
      <Button
        title={cancelLabel ?? t('common.cancel')}
        variant="plain"
        onPress={() => onAnswer(false)}
      />
    </Sheet>
  );
}
