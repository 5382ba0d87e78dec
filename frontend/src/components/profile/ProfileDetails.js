import { useTranslation } from 'react-i18next';
import { languageName } from '../../utils/names';
import Badge from '../ui/Badge';
import Card from '../ui/Card';
import Column from '../ui/Column';
import Row from '../ui/Row';
import Text from '../ui/Text';

function Badges({ title, labels = [], tone }) {
  if (labels.length === 0) return null;
  return (
    <Column>
      <Text variant="label">{title}</Text>
      <Row wrap>
        {labels.map((label) => (
          <Badge key={label} label={label} tone={tone} />
        ))}
      </Row>
    </Column>
  );
}

function Prose({ title, text }) {
  if (!text) return null;
  return (
    <Column gap="xs">
      <Text variant="label">{title}</Text>
      <Text selectable>{text}</Text>
    </Column>
  );
}

/** Whichever of a profile's basic fields are filled in and visible to the reader. */
export default function ProfileDetails({ profile }) {
  const { t } = useTranslation();
  const forType = { context: profile.accountType };
  return (
    <Card>
      <Column gap="l">
        <Prose title={t('profile.bio', forType)} text={profile.bio} />
        {profile.accountType === 'student' && (
          <Prose title={t('profile.studyProgramme')} text={profile.studyProgramme} />
        )}
        <Badges
          title={t('profile.languages', forType)}
          labels={profile.languages.map(languageName)}
          tone="primary"
        />
        <Badges
          title={t('profile.levels')}
          labels={profile.levels?.map((level) => t(`levels.${level}`))}
        />
        <Badges title={t('profile.expertise')} labels={profile.expertise} />
      </Column>
    </Card>
  );
}
