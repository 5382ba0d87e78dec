import { standingOf } from '@chalkbridge/rules/network';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import WriteButton from '../../components/forms/WriteButton';
import AnswerButtons from '../../components/network/AnswerButtons';
import Actions from '../../components/ui/Actions';
import Badge from '../../components/ui/Badge';
import Button from '../../components/ui/Button';
import Column from '../../components/ui/Column';
import Row from '../../components/ui/Row';
import Text from '../../components/ui/Text';
import useBlockAction from '../../hooks/useBlockAction';
import useConnectionActions from '../../hooks/useConnectionActions';
import { formatDateTime } from '../../utils/time';

function Standing({ profile: { displayName: name, relation } }) {
  const { t } = useTranslation();
  switch (standingOf(relation)) {
    case 'connected':
      return <Badge tone="success" icon="checkmark" label={t('network.connected')} />;
    case 'outgoing':
      return <Badge icon="time-outline" label={t('network.requested')} />;
    case 'incoming':
      return <Text>{t('network.wantsToConnect', { name })}</Text>;
    case 'waiting':
      return <Text>{t('network.waitUntil', { date: formatDateTime(relation.canAskFrom) })}</Text>;
    case 'blocked':
      return <Text>{t('blocking.blocked', { name })}</Text>;
    default:
      return null;
  }
}

export default function ProfileActions({ profile }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { relation, conversationId } = profile;
  const standing = standingOf(relation);
  const isConnected = standing === 'connected';
  const { connect, withdraw } = useConnectionActions(profile, relation.connection);
  const unblock = useBlockAction(profile, true);
  const ask = { ...connect, icon: 'person-add-outline' };
  const action = {
    stranger: ask,
    waiting: { ...ask, disabled: true },
    outgoing: { ...withdraw, variant: 'tinted' },
    blocked: { ...unblock, variant: 'tinted' },
  }[standing];

  return (
    <Column>
      <Standing profile={profile} />
      <Actions>
        {standing === 'incoming' && (
          <AnswerButtons person={profile} request={relation.connection} />
        )}
        <Row wrap top>
          {action && <WriteButton key={standing} style={styles.action} {...action} />}
          <Button
            title={t('network.message')}
            icon="chatbubble-ellipses-outline"
            variant={isConnected ? 'primary' : 'tinted'}
            disabled={!isConnected || !conversationId}
            onPress={() => navigation.navigate('Conversation', { id: conversationId })}
            style={styles.action}
          />
        </Row>
      </Actions>
      {!isConnected && !relation.blocked && (
        <Text variant="meta" tone="secondary">
          {t('network.messageNeedsConnection')}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1 } });
