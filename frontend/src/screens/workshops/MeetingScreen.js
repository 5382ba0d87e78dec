import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { WebView } from 'react-native-webview';
import { useWorkshopQuery } from '../../api/workshops';
import { AwaitingData, usableData } from '../../components/lists/queryState';
import EmptyState from '../../components/ui/EmptyState';
import LockedState from '../../components/ui/LockedState';
import Screen from '../../components/ui/Screen';
import Spinner from '../../components/ui/Spinner';
import { useTheme } from '../../context/ThemeContext';
import OpenOutsideButton from './OpenOutsideButton';

function Cover({ children }) {
  const backgroundColor = useTheme().colors.background;
  return <View style={[StyleSheet.absoluteFill, { backgroundColor }]}>{children}</View>;
}

export default function MeetingScreen({ route }) {
  const { t } = useTranslation();
  const query = useWorkshopQuery(route.params.id);
  const [attempt, setAttempt] = useState(0);
  const retry = () => setAttempt(attempt + 1);
  // Unlike iOS, Android's WebView hands any page the app's own permissions without asking.
  const [mayRecord, setMayRecord] = useState(Platform.OS !== 'android');
  const workshop = usableData(query);

  if (!workshop) return <AwaitingData query={query} />;
  if (!workshop.joinUrl) return <LockedState message={t('workshops.noLink')} />;
  if (!mayRecord) {
    return (
      <Screen>
        <EmptyState
          icon="mic-outline"
          message={t('workshops.mayRecord', { site: new URL(workshop.joinUrl).host })}
          action={{ title: t('workshops.allowAndJoin'), onPress: () => setMayRecord(true) }}
        />
        <OpenOutsideButton url={workshop.joinUrl} />
      </Screen>
    );
  }
  return (
    <>
      <WebView
        key={attempt}
        source={{ uri: workshop.joinUrl }}
        allowsInlineMediaPlayback
        allowsFullscreenVideo
        mediaPlaybackRequiresUserAction={false}
        onContentProcessDidTerminate={retry}
        onRenderProcessGone={retry}
        startInLoadingState
        renderLoading={() => (
          <Cover>
            <Spinner />
          </Cover>
        )}
        renderError={() => (
          <Cover>
            <EmptyState
              icon="videocam-off-outline"
              message={t('workshops.notOpened')}
              action={{ title: t('common.retry'), onPress: retry }}
            />
          </Cover>
        )}
      />
      <OpenOutsideButton url={workshop.joinUrl} />
    </>
  );
}
