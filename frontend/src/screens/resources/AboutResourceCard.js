import { useTranslation } from 'react-i18next';
import CardFooter from '../../components/lists/CardFooter';
import { audienceOf, TYPE_LOOKS } from '../../components/lists/ResourceCard';
import Badge from '../../components/ui/Badge';
import Card from '../../components/ui/Card';
import Row from '../../components/ui/Row';
import Text from '../../components/ui/Text';
import useMember from '../../hooks/useMember';
import ResourceMenu from './ResourceMenu';

export default function AboutResourceCard({ resource }) {
  const { t } = useTranslation();
  const isOwn = useMember().id === resource.ownerId;
  return (
    <Card>
      <Row>
        <Row grow wrap gap="xs">
          <Badge {...TYPE_LOOKS[resource.type]} label={t(`library.types.${resource.type}`)} />
          {isOwn && resource.status === 'ready' && (
            <Badge tone="success" icon="checkmark" label={t('library.ready')} />
          )}
          {resource.hidden && (
            <Badge tone="warning" icon="eye-off-outline" label={t('common.hidden')} />
          )}
        </Row>
        <ResourceMenu resource={resource} isOwn={isOwn} />
      </Row>
      <Text variant="header" role="heading" aria-level={2} selectable>
        {resource.title}
      </Text>
      <Text tone="secondary">{audienceOf(resource, t)}</Text>
      {resource.description !== '' && (
        <Text variant="reading" selectable>
          {resource.description}
        </Text>
      )}
      {resource.tags.length > 0 && (
        <Row wrap gap="xs">
          {resource.tags.map((tag) => (
            <Badge key={tag} label={tag} />
          ))}
        </Row>
      )}
      <CardFooter person={resource.owner} time={resource.createdAt} />
    </Card>
  );
}
