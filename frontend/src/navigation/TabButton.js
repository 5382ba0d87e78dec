import { useTranslation } from 'react-i18next';
import CountBadge from '../components/ui/CountBadge';
import Icon from '../components/ui/Icon';
import Text from '../components/ui/Text';
import Touchable from '../components/ui/Touchable';
import { themedStyles } from '../context/ThemeContext';
import { radius, space } from '../styles/tokens';

const useNoCount = () => 0;

export default function TabButton({
  screen: { title, railIcon, tabIcon = railIcon, useTabCount = useNoCount },
  selected,
  inRail,
  onPress,
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const tone = selected ? 'primary' : 'secondary';
  return (
    <Touchable
      role="tab"
      aria-selected={selected}
      onPress={onPress}
      style={inRail ? [styles.inRail, selected && styles.tinted] : styles.inBar}
    >
      <Icon name={selected ? tabIcon : `${tabIcon}-outline`} size={24} tone={tone} />
      <Text
        variant={inRail ? 'title' : 'meta'}
        tone={tone}
        numberOfLines={1}
        maxFontSizeMultiplier={1.15}
      >
        {t(title)}
      </Text>
      <CountBadge count={useTabCount()} style={!inRail && styles.count} />
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  inBar: { flex: 1, minHeight: 58, alignItems: 'center', justifyContent: 'center', gap: 2 },
  inRail: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    paddingHorizontal: space.m,
    borderRadius: radius.control,
  },
  tinted: { backgroundColor: colors.tint },
  count: { position: 'absolute', top: 3, left: '55%' },
}));
