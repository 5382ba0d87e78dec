import { standingOf } from '@chalkbridge/rules/network';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import useConnectionActions from '../../hooks/useConnectionActions';
import WriteButton from '../forms/WriteButton';
import Badge from '../ui/Badge';

/** A person card's one action, or where things stand when there is nothing to do. */
export default function ConnectAction({ person }) {
  const { t } = useTranslation();
  const { connect, accept } = useConnectionActions(person, person.relation.connection);
  const byStanding = {
    stranger: <WriteButton key="connect" size="small" variant="tinted" {...connect} />,
    incoming: <WriteButton key="accept" size="small" {...accept} />,
    outgoing: <Badge label={t('network.requested')} />,
    connected: <Badge tone="success" icon="checkmark" label={t('network.connected')} />,
  };
  return <View style={{ maxWidth: '100%' }}>{byStanding[standingOf(person.relation)]}</View>;
}
