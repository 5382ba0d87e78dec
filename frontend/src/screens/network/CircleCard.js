import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useNetworkSummaryQuery } from '../../api/network';
import Card from '../../components/ui/Card';
import CountBadge from '../../components/ui/CountBadge';
import Icon from '../../components/ui/Icon';
import MenuRow from '../../components/ui/MenuRow';
import Text from '../../components/ui/Text';
import { space } from '../../styles/tokens';
import { formatNumber } from '../../utils/numbers';

function CountedRow({ screen, children, ...props }) {
  const { navigate } = useNavigation();
  const trailing = (
    <>
      {children}
      <Icon name="chevron-forward" size={18} />
    </>
  );
  return <MenuRow trailing={trailing} onPress={() => navigate(screen)} {...props} />;
}

export default function CircleCard() {
  const { t } = useTranslation();
  const { incomingCount, connectionCount } = useNetworkSummaryQuery().data ?? {};
  return (
    <Card style={{ gap: 0, paddingVertical: space.s }}>
      <CountedRow screen="Requests" icon="person-add-outline" title={t('network.requests')}>
        <CountBadge count={incomingCount} />
      </CountedRow>
      <CountedRow screen="Connections" icon="people-outline" title={t('network.mine')}>
        <Text tone="secondary">{formatNumber(connectionCount)}</Text>
      </CountedRow>
    </Card>
  );
}
