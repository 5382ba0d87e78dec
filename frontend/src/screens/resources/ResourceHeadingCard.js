import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import ResourceStats from '../../components/lists/ResourceStats';
import HiddenLabel from '../../components/moderation/HiddenLabel';
import PersonLink from '../../components/profile/PersonLink';
import Badge from '../../components/ui/Badge';
import Card from '../../components/ui/Card';
import Column from '../../components/ui/Column';
import Row from '../../components/ui/Row';
import Text from '../../components/ui/Text';
import useMember from '../../hooks/useMember';
import { space } from '../../styles/tokens';
import { describeFile } from '../../utils/fileFacts';
import { audienceOf, TYPE_LOOKS } from '../../utils/resourceFacts';
import { timeAgo } from '../../utils/time';
import ResourceDownload from './downloads/ResourceDownload';
import GatherButtons from './GatherButtons';
import ResourceMenu from './ResourceMenu';

export default function ResourceHeadingCard({ resource, fetchLink }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOwn = useMember().id === resource.ownerId;
  return (
    <Card>
      <Row>
        <PersonLink person={resource.owner} detail={timeAgo(resource.createdAt)} />
        <ResourceMenu resource={resource} onDeleted={() => navigation.goBack()} />
      </Row>
      {resource.hidden && <HiddenLabel explained />}
      <Text variant="header" role="heading" aria-level={2} selectable>
        {resource.title}
      </Text>
      <Text tone="secondary">{audienceOf(resource)}</Text>
      <Row wrap>
        <Badge {...TYPE_LOOKS[resource.type]} label={t(`library.types.${resource.type}`)} />
        <Badge label={describeFile(resource)} />
        {isOwn && resource.status === 'ready' && (
          <Badge tone="success" icon="checkmark" label={t('library.ready')} />
        )}
        <ResourceStats resource={resource} />
      </Row>
      {resource.status !== 'uploading' && (
        <Column style={styles.actions}>
          <ResourceDownload resource={resource} fetchLink={fetchLink} />
          <GatherButtons resource={resource} />
        </Column>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ actions: { marginTop: space.s } });
