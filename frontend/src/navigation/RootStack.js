import { createStackNavigator } from '@react-navigation/stack';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import useMember from '../hooks/useMember';
import useWideScreen from '../hooks/useWideScreen';
import Header from './Header';
import { lazyScreen, preloadInTurn } from './lazyScreen';
import ScreenFrame from './ScreenFrame';
import { homeScreen, stackScreensAt } from './screens';
import TabHeaderButtons from './TabHeaderButtons';

const Stack = createStackNavigator();
const AppTabs = lazyScreen(() => {
  const tabs = import('./AppTabs');
  // Home's code comes alongside, instead of waiting for the tabs to be drawn.
  preloadInTurn([homeScreen]);
  return tabs;
}).component;

/** A wide screen has room for the tabs' buttons over every screen. */
function StackHeader(props) {
  const isWide = useWideScreen();
  const { profile } = useMember();
  return (
    <Header {...props}>
      {isWide && profile && <TabHeaderButtons navigation={props.navigation} />}
    </Header>
  );
}

// Without the flex, a list inside a card does not scroll on the web.
const SCREEN_OPTIONS = {
  header: (props) => <StackHeader {...props} />,
  headerMode: 'screen',
  cardStyle: { flex: 1 },
};
const framed = ({ children }) => <ScreenFrame clearOfHomeBar>{children}</ScreenFrame>;

// Opening another thread from a thread adds a screen instead of replacing what is being read.
const subjectOf = ({ params }) => params?.id;

export default memo(function RootStack({ stage }) {
  const { t } = useTranslation();
  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
      {stage === 'member' && (
        <Stack.Screen name="Tabs" component={AppTabs} options={{ headerShown: false }} />
      )}
      {stackScreensAt(stage).map(({ name, component, title, headerShown }) => (
        <Stack.Screen
          key={name}
          name={name}
          component={component}
          layout={framed}
          getId={subjectOf}
          options={{ title: t(title), headerShown }}
        />
      ))}
    </Stack.Navigator>
  );
});
