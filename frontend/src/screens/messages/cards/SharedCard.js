import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import HiddenLabel from '../../../components/moderation/HiddenLabel';
import IconDisc from '../../../components/ui/IconDisc';
import Text from '../../../components/ui/Text';
import Touchable from '../../../components/ui/Touchable';
import { themedStyles } from '../../../context/ThemeContext';
import { radius, space } from '../../../styles/tokens';
import { dotted } from '../../../utils/names';
import { placeOf } from '../../../utils/placeOf';
import { CARD_LOOKS } from './cardKinds';
import { useCard } from './ResolvedCards';

export default function SharedCard({ reference, isSent, style }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const card = useCard(reference, isSent);
  const { kind, id } = reference;
  const { icon, tone, describe } = CARD_LOOKS[kind];
  const open = () => navigation.navigate(...placeOf({ targetType: kind, targetId: id }));

  if (card === null)
    return (
      <View style={[styles.card, styles.gone, style]}>
        <IconDisc square name="eye-off-outline" tone="secondary" size={40} />
        <Text tone="secondary">{t(`sharing.gone.${kind}`)}</Text>
      </View>
    );
  return (
    <Touchable onPress={open} style={[styles.card, style]}>
      <IconDisc square name={icon} tone={tone} size={40} />
      <View style={styles.words}>
        <Text variant="meta" tone="secondary" numberOfLines={1}>
          {dotted(t(`sharing.kinds.${kind}`), card?.authorName)}
        </Text>
        <Text variant="label" numberOfLines={3}>
          {card?.title ?? t('sharing.open')}
        </Text>
        {card?.facts && (
          <Text variant="meta" tone="secondary">
            {describe(card.facts)}
          </Text>
        )}
        {card?.hidden && <HiddenLabel />}
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  card: {
    flexDirection: 'row',
    gap: space.m,
    padding: space.s,
    borderRadius: radius.control,
    backgroundColor: colors.background,
  },
  gone: { alignItems: 'center' },
  words: { flex: 1, gap: 2 },
}));
