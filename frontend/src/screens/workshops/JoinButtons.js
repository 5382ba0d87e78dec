import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import SaveAnswerButton from '../../components/files/SaveAnswerButton';
import Actions from '../../components/ui/Actions';
import Button from '../../components/ui/Button';
import Text from '../../components/ui/Text';
import OpenOutsideButton from './OpenOutsideButton';

/** `children` are further buttons. */
export default function JoinButtons({ workshop: { id, title, joinUrl }, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const join = { variant: 'primary', icon: 'videocam-outline', title: t('workshops.join') };
  return (
    <>
      <Text tone="secondary" numberOfLines={2} selectable>
        {joinUrl}
      </Text>
      <Actions>
        {Platform.OS === 'web' ? (
          <OpenOutsideButton url={joinUrl} {...join} />
        ) : (
          <>
            <Button {...join} onPress={() => navigation.navigate('Meeting', { id })} />
            <OpenOutsideButton url={joinUrl} variant="tinted" />
          </>
        )}
        <SaveAnswerButton
          url={`/workshops/${id}/calendar.ics`}
          name={title}
          format="ics"
          variant="tinted"
          icon="calendar-outline"
          title={t('workshops.addToCalendar')}
        />
        {children}
      </Actions>
    </>
  );
}
