import {
  DarkTheme,
  DefaultTheme,
  findFocusedRoute,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useMemo, useState } from 'react';
import { View } from 'react-native';
import { useStore } from 'react-redux';
import { useMeQuery } from '../api/identity';
import { useFeedback } from '../context/FeedbackContext';
import { themedStyles, useTheme } from '../context/ThemeContext';
import useMember from '../hooks/useMember';
import useWideScreen from '../hooks/useWideScreen';
import { linkingAt, startOf } from './linking';
import RootStack from './RootStack';
import SideRail from './SideRail';
import usePreloadedScreens from './usePreloadedScreens';
import useWaitingLink from './useWaitingLink';

SplashScreen.preventAutoHideAsync();

function stageOf(member) {
  if (!member.id) return 'signedOut';
  return member.profile ? 'member' : 'onboarding';
}

function navigationTheme({ name, colors }) {
  const base = name === 'dark' ? DarkTheme : DefaultTheme;
  return { ...base, colors: { ...colors, border: colors.hairline, notification: colors.danger } };
}

const documentTitle = {
  formatter: (options) => [options?.title, 'Chalkbridge'].filter(Boolean).join(' · '),
};

/** The gate: which screens exist depends on how far in the member is. */
export default function Navigation() {
  const styles = useStyles();
  const theme = useTheme();
  const member = useMember();
  const isWide = useWideScreen();
  const navigation = useNavigationContainerRef();
  const [state, setState] = useState();
  const { serverUrl } = useStore().services;
  const stage = stageOf(member);
  usePreloadedScreens(stage);

  // An account restored from the device may turn out to have expired, and the link must outlast that.
  const me = useMeQuery(undefined, { skip: !member.id });
  const waitingUrl = useWaitingLink(stage === 'member' && me.requestId && !me.isFetching);

  // Only at launch does the address say where to start. Later it is where the last member left off.
  const visit = `${stage} ${member.id}`;
  const [launchVisit, setLaunchVisit] = useState(visit);
  if (launchVisit && launchVisit !== visit) setLaunchVisit(null);

  // A question is about the screen that asked it, and must not be answered from another.
  const { withdrawQuestion } = useFeedback();
  const screenKey = state && findFocusedRoute(state).key;
  useEffect(withdrawQuestion, [withdrawQuestion, screenKey]);

  function showScreens() {
    setState(navigation.getRootState());
    SplashScreen.hide();
  }

  return (
    <NavigationContainer
      key={visit}
      initialState={launchVisit ? undefined : startOf(stage, waitingUrl, serverUrl)}
      ref={navigation}
      theme={useMemo(() => navigationTheme(theme), [theme])}
      linking={useMemo(() => linkingAt(stage, serverUrl), [stage, serverUrl])}
      documentTitle={documentTitle}
      onReady={showScreens}
      onStateChange={setState}
    >
      <View style={styles.frame}>
        {isWide && stage === 'member' && <SideRail state={state} navigation={navigation} />}
        <RootStack stage={stage} />
      </View>
    </NavigationContainer>
  );
}

const useStyles = themedStyles((colors) => ({
  frame: { flex: 1, flexDirection: 'row', backgroundColor: colors.background },
}));
