import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Column from '../components/ui/Column';
import Logo from '../components/ui/Logo';
import Row from '../components/ui/Row';
import Text from '../components/ui/Text';
import { themedStyles } from '../context/ThemeContext';
import { space } from '../styles/tokens';
import { homeScreen, listOf, railScreens } from './screens';
import TabButton from './TabButton';

function placeInRail(route) {
  const showing = route.state?.routes[route.state.index ?? 0] ?? route;
  return listOf(showing.name);
}

/** The tabs and other areas on a wide screen. It stands outside the stack, so it stays while a detail is open. */
export default function SideRail({ state, navigation }) {
  const styles = useStyles();
  const current = state?.routes.map(placeInRail).findLast(Boolean) ?? homeScreen;
  const open = ({ name, tabIcon }) =>
    tabIcon
      ? navigation.navigate('Tabs', { screen: name, merge: true }, { pop: true })
      : navigation.navigate(name, undefined, { pop: true });
  return (
    <View style={[styles.rail, { paddingTop: useSafeAreaInsets().top }]}>
      <Row style={styles.name}>
        <Logo size={28} />
        <Text variant="header">Chalkbridge</Text>
      </Row>
      <ScrollView>
        <Column role="tablist" gap="xs" style={styles.places}>
          {railScreens.map((screen) => (
            <TabButton
              key={screen.name}
              inRail
              screen={screen}
              selected={screen === current}
              onPress={() => open(screen)}
            />
          ))}
        </Column>
      </ScrollView>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  rail: {
    width: 232,
    borderEndWidth: 1,
    borderEndColor: colors.hairline,
    backgroundColor: colors.card,
  },
  places: { paddingHorizontal: space.m, paddingVertical: space.xs },
  name: { paddingHorizontal: 2 * space.m, paddingVertical: space.l },
}));
