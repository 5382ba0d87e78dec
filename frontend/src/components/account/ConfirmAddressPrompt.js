import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import useMember from '../../hooks/useMember';
import { dismissalsChanged } from '../../store/dismissals';
import { WEEK_MS } from '../../utils/durations';
import Button from '../ui/Button';
import Card from '../ui/Card';
import Column from '../ui/Column';
import IconDisc from '../ui/IconDisc';
import Row from '../ui/Row';
import Text from '../ui/Text';

export default function ConfirmAddressPrompt() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const member = useMember();
  const snoozedUntil = useSelector((state) => state.dismissals.addressPromptUntil);
  if (member.emailConfirmed || snoozedUntil > Date.now()) return null;

  const later = () => dispatch(dismissalsChanged({ addressPromptUntil: Date.now() + WEEK_MS }));

  return (
    <Card>
      <Row top gap="m">
        <IconDisc name="mail-unread-outline" tone="info" />
        <Column grow>
          <Text>{t('settings.confirmPrompt')}</Text>
          <Row wrap>
            <Button
              variant="tinted"
              size="small"
              title={t('settings.confirmAddress')}
              onPress={() => navigation.navigate('ConfirmAddress')}
            />
            <Button variant="plain" size="small" title={t('settings.later')} onPress={later} />
          </Row>
        </Column>
      </Row>
    </Card>
  );
}
