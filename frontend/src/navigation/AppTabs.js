import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { themedStyles } from '../context/ThemeContext';
import useWideScreen from '../hooks/useWideScreen';
import Header from './Header';
import ScreenFrame from './ScreenFrame';
import { tabScreens } from './screens';
import TabButton from './TabButton';
import TabHeaderButtons from './TabHeaderButtons';
import usePushedNotifications from './usePushedNotifications';

const Tabs = createBottomTabNavigator();
const SCREEN_OPTIONS = {
  header: (props) => (
    <Header {...props}>
      <TabHeaderButtons navigation={props.navigation} />
    </Header>
  ),
};
const framed = ({ children }) => <ScreenFrame>{children}</ScreenFrame>;

function TabBar({ state, navigation, insets }) {
  const styles = useStyles();
  if (useWideScreen()) return null;
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {tabScreens.map((screen, index) => (
        <TabButton
          key={screen.name}
          screen={screen}
          selected={index === state.index}
          onPress={() => navigation.navigate(screen.name, undefined, { merge: true })}
        />
      ))}
    </View>
  );
}

export default function AppTabs() {
  const { t } = useTranslation();
  usePushedNotifications();
  return (
    <Tabs.Navigator
      backBehavior="history"
      screenOptions={SCREEN_OPTIONS}
      screenLayout={framed}
      tabBar={(props) => <TabBar {...props} />}
    >
      {tabScreens.map(({ name, component, title }) => (
        <Tabs.Screen key={name} name={name} component={component} options={{ title: t(title) }} />
      ))}
    </Tabs.Navigator>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.hairline,
    backgroundColor: colors.card,
  },
}));
