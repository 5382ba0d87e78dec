import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import IconButton from '../components/ui/IconButton';
import Text from '../components/ui/Text';
import { themedStyles } from '../context/ThemeContext';
import { space } from '../styles/tokens';
import StatusBanner from './StatusBanner';
import SuspensionBanner from './SuspensionBanner';

export default function Header({
  navigation,
  back,
  options: { title, refresh, headerRight },
  children,
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.header,
        { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      <View style={styles.bar}>
        {back && (
          <IconButton icon="arrow-back" label={t('common.back')} onPress={navigation.goBack} />
        )}
        <Text
          variant="header"
          role="heading"
          numberOfLines={1}
          maxFontSizeMultiplier={1.4}
          style={styles.title}
        >
          {title}
        </Text>
        {refresh && (
          <IconButton
            icon="refresh-outline"
            size={22}
            label={t('common.refresh')}
            disabled={refresh.refreshing}
            onPress={refresh.onRefresh}
          />
        )}
        {headerRight?.()}
        {children}
      </View>
      <SuspensionBanner />
      <StatusBanner />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  header: {
    borderBottomWidth: 1,
    borderBottomColor: colors.hairline,
    backgroundColor: colors.card,
  },
  bar: { minHeight: 56, flexDirection: 'row', alignItems: 'center', paddingHorizontal: space.xs },
  title: { flex: 1, paddingHorizontal: space.m },
}));
