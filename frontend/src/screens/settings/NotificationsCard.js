import { useTranslation } from 'react-i18next';
import { Linking, Platform, View } from 'react-native';
import {
  useChangeNotificationSettingsMutation,
  useNotificationSettingsQuery,
} from '../../api/notifications';
import { AwaitingData } from '../../components/lists/queryState';
import Card from '../../components/ui/Card';
import MenuRow from '../../components/ui/MenuRow';
import SwitchRow from '../../components/ui/SwitchRow';
import { themedStyles } from '../../context/ThemeContext';
import useMember from '../../hooks/useMember';
import useQuickWrite from '../../hooks/useQuickWrite';
import useWriteBlock from '../../hooks/useWriteBlock';

function SettingRow({ toChanges, ...props }) {
  const block = useWriteBlock();
  const [change, { isLoading }] = useQuickWrite(useChangeNotificationSettingsMutation());

  const save = (value) => change(toChanges(value));

  // Held while saving, or two quick taps could reach the server in the wrong order.
  return <SwitchRow onChange={save} disabled={block || isLoading} {...props} />;
}

export default function NotificationsCard() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { emailConfirmed } = useMember();
  const query = useNotificationSettingsQuery();
  const settings = query.data;
  return (
    <Card title={t('notifications.title')}>
      {settings ? (
        <>
          <View>
            {Object.entries(settings.toggles).map(([toggle, isOn]) => (
              <SettingRow
                key={toggle}
                title={t(`notifications.toggles.${toggle}`)}
                value={isOn}
                toChanges={(value) => ({ toggles: { [toggle]: value } })}
              />
            ))}
          </View>
          <View style={styles.rule} />
          <SettingRow
            title={t('notifications.mail')}
            detail={t(emailConfirmed ? 'notifications.mailHint' : 'notifications.mailNeedsAddress')}
            value={settings.mail}
            toChanges={(mail) => ({ mail })}
          />
        </>
      ) : (
        <AwaitingData query={query} />
      )}
      {Platform.OS !== 'web' && (
        <MenuRow
          title={t('notifications.onThisPhone')}
          detail={t('notifications.onThisPhoneHint')}
          onPress={() => Linking.openSettings()}
        />
      )}
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  rule: { height: 1, backgroundColor: colors.hairline },
}));
