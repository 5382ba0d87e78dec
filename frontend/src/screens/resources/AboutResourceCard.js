import { useTranslation } from 'react-i18next';
import Card from '../../components/ui/Card';
import Column from '../../components/ui/Column';
import Icon from '../../components/ui/Icon';
import Row from '../../components/ui/Row';
import Tags from '../../components/ui/Tags';
import Text from '../../components/ui/Text';
import { placeInBook } from '../../utils/resourceFacts';

function Detail({ icon, label, value, note }) {
  if (!value) return null;
  return (
    <Row top gap="m">
      <Icon name={icon} />
      <Column grow gap="xs">
        <Text selectable>
          <Text variant="label">{label}: </Text>
          {value}
        </Text>
        {note && (
          <Text variant="meta" tone="secondary">
            {note}
          </Text>
        )}
      </Column>
    </Row>
  );
}

export default function AboutResourceCard({ resource }) {
  const { t } = useTranslation();
  const { description, skills, licence, tags } = resource;
  return (
    <Card title={t('library.about')}>
      {description !== '' && (
        <Text variant="reading" selectable>
          {description}
        </Text>
      )}
      <Detail icon="book-outline" label={t('catalogue.textbook')} value={placeInBook(resource)} />
      <Detail
        icon="school-outline"
        label={t('catalogue.skill')}
        value={skills.map((skill) => t(`catalogue.skills.${skill}`)).join(', ')}
      />
      <Detail icon="document-outline" label={t('library.file')} value={resource.fileName} />
      <Detail
        icon="ribbon-outline"
        label={t('catalogue.licence')}
        value={t(`catalogue.licences.${licence}`)}
        note={t(`catalogue.licenceTerms.${licence}`)}
      />
      <Tags labels={tags} />
    </Card>
  );
}
