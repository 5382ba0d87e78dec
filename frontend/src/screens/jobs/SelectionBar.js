import { useTranslation } from 'react-i18next';
import IconButton from '../../components/ui/IconButton';
import Row from '../../components/ui/Row';
import Text from '../../components/ui/Text';
import { themedStyles } from '../../context/ThemeContext';
import useRoomForText from '../../hooks/useRoomForText';
import { space } from '../../styles/tokens';
import SetStatusButton from './SetStatusButton';

export default function SelectionBar({ jobId, ids, onClear }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Row wrap style={styles.bar}>
      <IconButton icon="close" label={t('applications.clearSelection')} onPress={onClear} />
      <Text variant="label" role="status" style={useRoomForText(80)}>
        {t('applications.selected', { count: ids.length })}
      </Text>
      <SetStatusButton
        jobId={jobId}
        ids={ids}
        label={t('applications.setStatusOfSelected')}
        onChanged={onClear}
      />
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: {
    justifyContent: 'flex-end',
    padding: space.s,
    paddingEnd: space.m,
    borderTopWidth: 1,
    borderTopColor: colors.hairline,
    backgroundColor: colors.card,
  },
}));
