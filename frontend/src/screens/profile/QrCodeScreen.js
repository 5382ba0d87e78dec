import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import Avatar from '../../components/ui/Avatar';
import Button from '../../components/ui/Button';
import Card from '../../components/ui/Card';
import Screen from '../../components/ui/Screen';
import Text from '../../components/ui/Text';
import useAppLink from '../../hooks/useAppLink';
import useMember from '../../hooks/useMember';
import { palettes, radius, space } from '../../styles/tokens';

// Not every camera reads a light code on a dark ground, so it ignores the theme.
const { text: INK, card: PAPER } = palettes.light;

export default function QrCodeScreen() {
  const { t } = useTranslation();
  const { profile } = useMember();
  const { address, copy } = useAppLink({ kind: 'profile', id: profile.userId });

  return (
    <Screen>
      <Card style={styles.card}>
        <Avatar person={profile} size={64} />
        <Text variant="header" centred>
          {profile.displayName}
        </Text>
        <View accessible role="img" aria-label={t('profile.qr.title')} style={styles.code}>
          <QRCode value={address} size={256} quietZone={32} color={INK} backgroundColor={PAPER} />
        </View>
        <Text centred>{t('profile.qr.hint')}</Text>
        <Text selectable variant="meta" tone="secondary" centred>
          {address}
        </Text>
        <Button variant="tinted" {...copy} />
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: space.m, paddingVertical: space.xl },
  code: { borderRadius: radius.card, overflow: 'hidden' },
});
