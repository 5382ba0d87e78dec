import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Card from '../../components/ui/Card';
import MenuRow from '../../components/ui/MenuRow';

const ROWS = [
  { screen: 'PrivacyNotice', title: 'privacy.notice', icon: 'lock-closed-outline' },
  { screen: 'DownloadData', title: 'archive.title', icon: 'download-outline' },
  { screen: 'DeleteAccount', title: 'deletion.title', icon: 'trash-outline', destructive: true },
];

export default function PrivacyCard() {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  return (
    <Card title={t('privacy.title')}>
      {ROWS.map(({ screen, title, ...props }) => (
        <MenuRow key={screen} title={t(title)} onPress={() => navigate(screen)} {...props} />
      ))}
    </Card>
  );
}
