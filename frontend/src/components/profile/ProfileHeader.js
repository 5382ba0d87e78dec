import { isOrganisation } from '@chalkbridge/rules/permissions';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { themedStyles } from '../../context/ThemeContext';
import { radius, space } from '../../styles/tokens';
import { dotted, roleAndCountry } from '../../utils/names';
import HiddenLabel from '../moderation/HiddenLabel';
import VerifiedMark from '../moderation/VerifiedMark';
import Avatar from '../ui/Avatar';
import Card from '../ui/Card';
import Column from '../ui/Column';
import Heading from '../ui/Heading';
import Row from '../ui/Row';
import Text from '../ui/Text';

const PHOTO_SIZE = 72;

function Introduction({ profile }) {
  const { t } = useTranslation();
  const { displayName, verified, connectionCount, mutualCount } = profile;
  const counts = dotted(
    connectionCount && t('network.connections', { count: connectionCount }),
    mutualCount && t('network.mutual', { count: mutualCount }),
  );
  return (
    <Column gap="xs">
      <Heading variant="header">{displayName}</Heading>
      {!profile.limited && <Text tone="secondary">{roleAndCountry(profile)}</Text>}
      {counts !== '' && (
        <Text variant="meta" tone="secondary">
          {counts}
        </Text>
      )}
      {verified && <VerifiedMark labelled />}
    </Column>
  );
}

/** The top of anyone's profile, which may lack its private fields. `children` are the actions. */
export default function ProfileHeader({ profile, menu, children }) {
  const styles = useStyles();
  const isSquare = isOrganisation(profile);
  return (
    <Card style={styles.card}>
      <View style={[styles.banner, isSquare && styles.solid]} />
      <Row spread>
        <View style={[styles.photo, isSquare && styles.square]}>
          <Avatar person={profile} size={PHOTO_SIZE} square={isSquare} />
        </View>
        {menu && <View style={styles.menu}>{menu}</View>}
      </Row>
      <Introduction profile={profile} />
      {profile.hidden && <HiddenLabel explained />}
      {children}
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  card: { gap: space.m },
  banner: {
    position: 'absolute',
    top: 0,
    start: 0,
    end: 0,
    height: PHOTO_SIZE,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
    backgroundColor: colors.tint,
  },
  solid: { backgroundColor: colors.primary },
  photo: {
    margin: -space.xs,
    marginTop: space.l,
    padding: space.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.card,
  },
  square: { borderRadius: radius.card },
  menu: { alignSelf: 'flex-end', margin: -space.s },
}));
