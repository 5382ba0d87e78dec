import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Button from '../../ui/Button';
import Card from '../../ui/Card';
import Column from '../../ui/Column';
import IconDisc from '../../ui/IconDisc';
import Row from '../../ui/Row';
import Text from '../../ui/Text';

export default function TrainingSection({ profile: { trainingHours }, isMine }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (!trainingHours) return null;
  return (
    <Card>
      <Row gap="m">
        <IconDisc name="ribbon-outline" tone="success" size={50} />
        <Column grow style={{ gap: 0 }}>
          <Text variant="figure">{t('workshops.hours', { count: trainingHours })}</Text>
          <Text tone="secondary">{t('workshops.trainingHours')}</Text>
        </Column>
      </Row>
      {isMine && (
        <Button
          variant="tinted"
          size="small"
          title={t('workshops.certificate.mine')}
          onPress={() => navigation.navigate('Workshops', { when: 'mine' })}
        />
      )}
    </Card>
  );
}
