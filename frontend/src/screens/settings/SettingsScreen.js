import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import LocaleSwitch from '../../components/account/LocaleSwitch';
import Card from '../../components/ui/Card';
import MenuRow from '../../components/ui/MenuRow';
import Screen from '../../components/ui/Screen';
import Segments from '../../components/ui/Segments';
import Text from '../../components/ui/Text';
import useSignOut from '../../hooks/useSignOut';
import { preferencesChanged } from '../../store/preferences';
import { optionsOf } from '../../utils/names';
import AccountCard from './AccountCard';
import NotificationsCard from './NotificationsCard';
import PrivacyCard from './PrivacyCard';

const THEMES = ['system', 'light', 'dark'];

export default function SettingsScreen({ navigation }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const signOut = useSignOut();
  const theme = useSelector((state) => state.preferences.theme);
  return (
    <Screen>
      <Card title={t('settings.appLanguage')}>
        <LocaleSwitch />
        <Text variant="meta" tone="secondary">
          {t('settings.appLanguageHint')}
        </Text>
      </Card>
      <Card title={t('settings.theme')}>
        <Segments
          isSetting
          label={t('settings.theme')}
          options={optionsOf(THEMES, 'settings.themes')}
          value={theme}
          onChange={(chosen) => dispatch(preferencesChanged({ theme: chosen }))}
        />
      </Card>
      <NotificationsCard />
      <AccountCard />
      <PrivacyCard />
      <Card>
        <MenuRow
          icon="reader-outline"
          title={t('entry.rules')}
          onPress={() => navigation.navigate('CommunityRules')}
        />
        <MenuRow
          destructive
          icon="log-out-outline"
          title={t('settings.signOut')}
          trailing={null}
          onPress={signOut}
        />
      </Card>
    </Screen>
  );
}
