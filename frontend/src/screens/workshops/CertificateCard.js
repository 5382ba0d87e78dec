import { asHours } from '@chalkbridge/rules/workshops';
import { useTranslation } from 'react-i18next';
import SaveAnswerButton from '../../components/files/SaveAnswerButton';
import Card from '../../components/ui/Card';
import Column from '../../components/ui/Column';
import IconDisc from '../../components/ui/IconDisc';
import Row from '../../components/ui/Row';
import Text from '../../components/ui/Text';
import useMember from '../../hooks/useMember';

export default function CertificateCard({ workshop }) {
  const { t, i18n } = useTranslation();
  const name = useMember().profile?.displayName;
  const hours = t('workshops.hours', { count: asHours(workshop.durationMin) });
  return (
    <Card>
      <Row gap="m">
        <IconDisc name="ribbon-outline" tone="success" size={50} />
        <Column grow gap="xs">
          <Text variant="title">{t('workshops.certificate.title')}</Text>
          <Text tone="secondary">{t('workshops.certificate.earned', { hours })}</Text>
        </Column>
      </Row>
      <SaveAnswerButton
        url={`/workshops/${workshop.id}/certificate.pdf?locale=${i18n.language}`}
        name={`${name} - ${workshop.title}`}
        format="pdf"
        icon="download-outline"
        title={t('workshops.certificate.download')}
      />
      <Text variant="meta" tone="secondary" centred>
        {t('workshops.certificate.name', { name })}
      </Text>
    </Card>
  );
}
