import { useTranslation } from 'react-i18next';
import ProgressBar from 'react-native-progress/Bar';
import { useTheme } from '../../context/ThemeContext';
import Button from '../ui/Button';
import Column from '../ui/Column';
import Row from '../ui/Row';
import Text from '../ui/Text';

/** The bar and the Cancel button of a `useUpload` or `useTransfer`, while it runs. */
export default function TransferProgress({ transfer, label }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  if (!transfer.isActive) return null;
  const title = label ?? t('files.uploading');
  const percent = Math.round(transfer.progress * 100);
  return (
    <Row gap="l" style={{ width: '100%' }}>
      <Column
        grow
        gap="xs"
        accessible
        role="progressbar"
        aria-label={title}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
      >
        <Row spread>
          <Text variant="label">{title}</Text>
          <Text tone="secondary">{percent}%</Text>
        </Row>
        <ProgressBar
          progress={transfer.progress}
          width={null}
          borderWidth={0}
          color={colors.primary}
          unfilledColor={colors.hairline}
        />
      </Column>
      <Button variant="outline" size="small" title={t('common.cancel')} onPress={transfer.cancel} />
    </Row>
  );
}
