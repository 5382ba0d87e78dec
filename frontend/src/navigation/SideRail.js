import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Column from '../components/ui/Column';
import Logo from '../components/ui/Logo';
import Row from '../components/ui/Row';
import Text from '../components/ui/Text';
import { themedStyles } from '../context/ThemeContext';
import { space } from '../styles/tokens';
import { tabScreens } from './screens';
import TabButton from './TabButton';

/** The tabs on a wide screen. It stands outside the stack, so it stays while a detail is open. */
export default function SideRail({ state, navigation }) {
  const styles = useStyles();
  const tabs = state?.routes[0].state;
  const current = tabs?.routes[tabs.index ?? 0].name ?? tabScreens[0].name;
  return (
    <View style={[styles.rail, { paddingTop: useSafeAreaInsets().top }]}>
      <Row style={styles.name}>
        <Logo size={28} />
        <Text variant="header">Chalkbridge</Text>
      </Row>
      <Column role="tablist" gap="xs">
        {tabScreens.map((screen) => (
          <TabButton
            key={screen.name}
            inRail
            screen={screen}
            selected={screen.name === current}
            onPress={() => navigation.navigate('Tabs', { screen: screen.name }, { pop: true })}
          />
        ))}
      </Column>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  rail: {
    width: 220,
    paddingHorizontal: space.m,
    borderEndWidth: 1,
    borderEndColor: colors.hairline,
    backgroundColor: colors.card,
  },
  name: { paddingHorizontal: space.m, paddingVertical: space.l },
}));
