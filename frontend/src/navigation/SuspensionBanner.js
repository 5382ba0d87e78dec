import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import Icon from '../components/ui/Icon';
import Text from '../components/ui/Text';
import Touchable from '../components/ui/Touchable';
import { themedStyles } from '../context/ThemeContext';
import useMember from '../hooks/useMember';
import { dismissalsChanged } from '../store/dismissals';
import { space, TOUCH_SIZE } from '../styles/tokens';

// The header is in the first download, which date-fns is too large to join.
const END_FORMATS = {
  en: ['en-GB', { dateStyle: 'medium', timeStyle: 'short' }],
  vi: [
    'vi',
    { day: '2-digit', month: '2-digit', year: 'numeric', hour: '2-digit', minute: '2-digit' },
  ],
};

/** Under every header while the member is suspended. Once read, it folds to one line. */
export default function SuspensionBanner() {
  const { t, i18n } = useTranslation();
  const styles = useStyles();
  const dispatch = useDispatch();
  const { suspension } = useMember();
  const folded = useSelector((state) => state.dismissals.foldedSuspension);
  if (!suspension) return null;

  const { reason, until, contactEmail } = suspension;
  const thisOne = until ?? 'open';
  const isOpen = folded !== thisOne;
  const end = until && new Date(until).toLocaleString(...END_FORMATS[i18n.language]);
  return (
    <View role="status" style={styles.banner}>
      <Touchable
        aria-expanded={isOpen}
        onPress={() => dispatch(dismissalsChanged({ foldedSuspension: isOpen ? thisOne : null }))}
        style={styles.heading}
      >
        <Icon name="hand-left-outline" tone="danger" />
        <Text variant="label" tone="danger" style={styles.title}>
          {t('suspension.title')}
        </Text>
        <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} size={18} />
      </Touchable>
      {isOpen && (
        <ScrollView tabIndex={0} style={styles.scroller} contentContainerStyle={styles.details}>
          <Text>{end ? t('suspension.until', { end }) : t('suspension.noEnd')}</Text>
          {Boolean(reason) && <Text>{t('suspension.reason', { reason })}</Text>}
          <Text selectable>{t('suspension.contact', { contactEmail })}</Text>
        </ScrollView>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  banner: { borderTopWidth: 2, borderTopColor: colors.danger },
  heading: {
    minHeight: TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    paddingHorizontal: space.l,
  },
  title: { flex: 1 },
  scroller: { maxHeight: 200 },
  details: { gap: space.xs, paddingHorizontal: space.l, paddingBottom: space.m },
}));
