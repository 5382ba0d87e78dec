import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useImpactQuery } from '../../../api/impact';
import { AwaitingData } from '../../../components/lists/queryState';
import Card from '../../../components/ui/Card';
import ImpactFigures from './ImpactFigures';

export default function ImpactSection() {
  const { t } = useTranslation();
  // Subscribing again renews it whenever the member comes back.
  const query = useImpactQuery(undefined, { skip: !useIsFocused() });
  return (
    <Card title={t('impact.title')}>
      {query.data ? <ImpactFigures impact={query.data} /> : <AwaitingData query={query} />}
    </Card>
  );
}
