import { isModerator } from '@chalkbridge/rules/permissions';
import { useTranslation } from 'react-i18next';
import { useNewsItemQuery } from '../../api/news';
import RichText from '../../components/editor/RichText';
import QueryScreen from '../../components/lists/QueryScreen';
import EventFacts from '../../components/news/EventFacts';
import NewsHeading from '../../components/news/NewsHeading';
import Card from '../../components/ui/Card';
import Notice from '../../components/ui/Notice';
import useMember from '../../hooks/useMember';
import { space } from '../../styles/tokens';
import EventActions from './EventActions';
import NewsByline from './NewsByline';
import ReviewCard from './ReviewCard';

export default function NewsItemScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { id } = route.params;
  const reviews = isModerator(useMember());
  const edit = () => navigation.navigate('EditNewsItem', { id });

  return (
    <QueryScreen query={useNewsItemQuery(id)}>
      {(item) => (
        <>
          {item.status === 'submitted' && <Notice message={t('news.awaitingReview')} />}
          {item.status === 'declined' && (
            <Notice
              tone="warning"
              message={t('news.declinedBecause', { reason: item.declineReason })}
              action={!reviews && { title: t('news.editAndResubmit'), onPress: edit }}
            />
          )}
          <Card role="article" style={{ gap: space.m }}>
            <NewsByline item={item} onEdit={edit} />
            <NewsHeading item={item} variant="header" role="heading" aria-level={2} selectable />
            {item.kind === 'event' && <EventFacts event={item} inFull />}
            {item.kind === 'event' && item.status === 'published' && <EventActions event={item} />}
            <RichText html={item.bodyHtml} />
          </Card>
          {reviews && item.status === 'submitted' && <ReviewCard event={item} />}
        </>
      )}
    </QueryScreen>
  );
}
