import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import ResourceStats from '../../components/lists/ResourceStats';
import Byline from '../../components/profile/Byline';
import Actions from '../../components/ui/Actions';
import Badge from '../../components/ui/Badge';
import Card from '../../components/ui/Card';
import Heading from '../../components/ui/Heading';
import Row from '../../components/ui/Row';
import Text from '../../components/ui/Text';
import useExit from '../../hooks/useExit';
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
  const exit = useExit();
  const isOwn = useMember().id === resource.ownerId;
  return (
    <Card>
      <Byline person={resource.owner} detail={timeAgo(resource.createdAt)} hidden={resource.hidden}>
        <ResourceMenu resource={resource} onDeleted={() => exit.goBack()} />
      </Byline>
      <Heading variant="header" selectable>
        {resource.title}
      </Heading>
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
        <Actions style={styles.actions}>
          <ResourceDownload resource={resource} fetchLink={fetchLink} />
          <GatherButtons resource={resource} />
        </Actions>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ actions: { marginTop: space.s } });
