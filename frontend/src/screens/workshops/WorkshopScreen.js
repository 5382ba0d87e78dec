import { statusNow } from '@chalkbridge/rules/workshops';
import { useTranslation } from 'react-i18next';
import { useWorkshopQuery } from '../../api/workshops';
import QueryScreen from '../../components/lists/QueryScreen';
import Card from '../../components/ui/Card';
import Notice from '../../components/ui/Notice';
import Text from '../../components/ui/Text';
import useMember from '../../hooks/useMember';
import AboutWorkshopCard from './AboutWorkshopCard';
import CertificateCard from './CertificateCard';
import HostCard from './HostCard';
import SeatCard from './SeatCard';
import useRedrawAt from './useRedrawAt';

function NextStep({ workshop }) {
  const { t } = useTranslation();
  const isHost = useMember().id === workshop.hostId;
  const status = statusNow(workshop);
  if (status === 'cancelled')
    return <Notice tone="warning" message={t('errors.workshop_cancelled')} />;
  if (isHost) return <HostCard workshop={workshop} />;
  if (status === 'scheduled') return <SeatCard workshop={workshop} />;
  if (workshop.attended) return <CertificateCard workshop={workshop} />;
  return workshop.registered && <Notice message={t('workshops.certificate.awaited')} />;
}

export default function WorkshopScreen({ route }) {
  const { t } = useTranslation();
  const query = useWorkshopQuery(route.params.id);
  useRedrawAt(query.data?.startsAt, query.data?.endsAt);
  return (
    <QueryScreen query={query}>
      {(workshop) => (
        <>
          <AboutWorkshopCard workshop={workshop} />
          <NextStep workshop={workshop} />
          {workshop.description !== '' && (
            <Card title={t('workshops.about')}>
              <Text variant="reading" selectable>
                {workshop.description}
              </Text>
            </Card>
          )}
        </>
      )}
    </QueryScreen>
  );
}
