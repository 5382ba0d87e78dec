import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { useStore } from 'react-redux';
import { useMeQuery } from '../api/identity';
import { themedStyles, useTheme } from '../context/ThemeContext';
import useMember from '../hooks/useMember';
import useWideScreen from '../hooks/useWideScreen';
import { linkingAt } from './linking';
import RootStack from './RootStack';
import SideRail from './SideRail';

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
  useMeQuery(undefined, { skip: !member.id });

  return (
    <NavigationContainer
      key={stage}
      ref={navigation}
      theme={useMemo(() => navigationTheme(theme), [theme])}
      linking={useMemo(() => linkingAt(stage, serverUrl), [stage, serverUrl])}
      documentTitle={documentTitle}
      onReady={() => setState(navigation.getRootState())}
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
