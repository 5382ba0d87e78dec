import { isOver } from '@chalkbridge/rules/news';
import { useTranslation } from 'react-i18next';
import { useFollowEventMutation } from '../../api/news';
import SaveAnswerButton from '../../components/files/SaveAnswerButton';
import WriteButton from '../../components/forms/WriteButton';
import Actions from '../../components/ui/Actions';
import { useFeedback } from '../../context/FeedbackContext';

export default function EventActions({ event }) {
  const { t } = useTranslation();
  const { toast } = useFeedback();
  const [followEvent] = useFollowEventMutation();
  const { id, following } = event;

  async function toggle() {
    await followEvent({ id, following: !following }).unwrap();
    toast(t(following ? 'news.unfollowed' : 'news.followed'));
  }

  if (isOver(event) && !following) return null;
  return (
    <Actions>
      <WriteButton
        title={t(following ? 'news.following' : 'news.follow')}
        icon={following ? 'checkmark' : 'star-outline'}
        variant={following ? 'tinted' : 'primary'}
        onPress={toggle}
      />
      {!isOver(event) && (
        <SaveAnswerButton
          url={`/news/${id}/calendar.ics`}
          name={event.title}
          format="ics"
          title={t('news.addToCalendar')}
          icon="calendar-outline"
          variant="tinted"
        />
      )}
    </Actions>
  );
}
