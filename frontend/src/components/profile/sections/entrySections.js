import { hasEntryList, MAX_ENTRIES } from '@chalkbridge/rules/profileEntries';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '../../../styles/tokens';
import { formatMonth } from '../../../utils/time';
import Button from '../../ui/Button';
import Card from '../../ui/Card';
import IconButton from '../../ui/IconButton';
import IconDisc from '../../ui/IconDisc';
import Row from '../../ui/Row';
import Text from '../../ui/Text';

/** `describe(entry)` gives its `title`, `place` and `time`. `screen` adds or edits one. */
function EntryListCard({ profile, isMine, list, icon, screen, describe }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const entries = profile[list].map((entry) => ({ id: entry.id, ...describe(entry) }));
  if (!hasEntryList(profile, list) || (entries.length === 0 && !isMine)) return null;
  return (
    <Card title={t(`profile.${list}.title`)} style={styles.card}>
      {entries.length === 0 && <Text tone="secondary">{t(`profile.${list}.empty`)}</Text>}
      {entries.map(({ id, title, place, time }) => (
        <Row key={id} top gap="m">
          <IconDisc square name={icon} size={40} />
          <View style={styles.words}>
            <Text variant="label">{title}</Text>
            <Text>{place}</Text>
            <Text variant="meta" tone="secondary">
              {time}
            </Text>
          </View>
          {isMine && (
            <IconButton
              icon="create-outline"
              tone="secondary"
              size={20}
              label={`${t('common.edit')}: ${title}`}
              onPress={() => navigate(screen, { id })}
              style={styles.edit}
            />
          )}
        </Row>
      ))}
      {isMine && entries.length < MAX_ENTRIES && (
        <Button
          variant="tinted"
          size="small"
          icon="add"
          title={t(`profile.${list}.add`)}
          onPress={() => navigate(screen)}
        />
      )}
    </Card>
  );
}

export function ExperienceSection(props) {
  const { t } = useTranslation();
  return (
    <EntryListCard
      {...props}
      list="experiences"
      icon="school-outline"
      screen="EditExperience"
      describe={({ position, institution, startDate, endDate }) => ({
        title: position,
        place: institution,
        time: `${formatMonth(startDate)} – ${endDate ? formatMonth(endDate) : t('profile.experiences.present')}`,
      })}
    />
  );
}

export function CertificationsSection(props) {
  return (
    <EntryListCard
      {...props}
      list="certifications"
      icon="ribbon-outline"
      screen="EditCertification"
      describe={({ name, issuer, year }) => ({ title: name, place: issuer, time: year })}
    />
  );
}

const styles = StyleSheet.create({
  card: { gap: space.m },
  words: { flex: 1 },
  edit: { marginHorizontal: -space.s },
});
