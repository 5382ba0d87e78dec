import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { space } from '../../styles/tokens';
import { countryName, dotted } from '../../utils/names';
import Avatar from '../ui/Avatar';
import Card from '../ui/Card';
import Column from '../ui/Column';
import Row from '../ui/Row';
import Text from '../ui/Text';

/** The top of anyone's profile, which may lack its private fields. `children` are the actions. */
export default function ProfileHeader({ profile, children }) {
  const { t } = useTranslation();
  const { displayName, accountType, country } = profile;
  return (
    <Card style={styles.card}>
      <Row gap="l">
        <Avatar person={profile} size={72} />
        <Column grow gap="xs">
          <Text variant="header" role="heading" aria-level={2}>
            {displayName}
          </Text>
          {accountType && (
            <Text tone="secondary">
              {dotted(t(`accountTypes.${accountType}`), countryName(country))}
            </Text>
          )}
        </Column>
      </Row>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: space.l } });
