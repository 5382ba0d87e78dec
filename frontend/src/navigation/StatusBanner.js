import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import Icon from '../components/ui/Icon';
import Row from '../components/ui/Row';
import Text from '../components/ui/Text';
import { themedStyles } from '../context/ThemeContext';
import useMember from '../hooks/useMember';
import { selectOnline } from '../store/connection';
import { space } from '../styles/tokens';

export default function StatusBanner() {
  const { t } = useTranslation();
  const styles = useStyles();
  const online = useSelector(selectOnline);
  const { profile } = useMember();
  if (online || !profile) return null;
  return (
    <Row role="status" style={styles.banner}>
      <Icon name="cloud-offline-outline" size={16} tone="text" />
      <Text variant="metaStrong">{t('common.offline')}</Text>
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  banner: {
    justifyContent: 'center',
    paddingHorizontal: space.l,
    paddingVertical: 6,
    backgroundColor: colors.chip,
  },
}));
