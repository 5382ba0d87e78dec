import { MAX_STARS } from '@chalkbridge/rules/library';
import { useTranslation } from 'react-i18next';
import { useRateResourceMutation } from '../../api/library';
import Card from '../../components/ui/Card';
import Icon from '../../components/ui/Icon';
import IconButton from '../../components/ui/IconButton';
import Row from '../../components/ui/Row';
import Text from '../../components/ui/Text';
import useMember from '../../hooks/useMember';
import useQuickWrite from '../../hooks/useQuickWrite';
import useWriteBlock from '../../hooks/useWriteBlock';
import { formatRating } from '../../utils/resourceFacts';

const STARS = Array.from({ length: MAX_STARS }, (_, index) => index + 1);

function MyRating({ resource: { id, myStars } }) {
  const { t } = useTranslation();
  const block = useWriteBlock();
  const [rate] = useQuickWrite(useRateResourceMutation());
  return (
    <>
      <Text variant="label">{t(myStars ? 'ratings.mine' : 'ratings.prompt')}</Text>
      <Row spread>
        <Row gap="xs" role="radiogroup" aria-label={t('ratings.mine')}>
          {STARS.map((stars) => (
            <IconButton
              key={stars}
              role="radio"
              aria-checked={stars === myStars}
              label={t('ratings.stars', { count: stars })}
              icon={stars <= myStars ? 'star' : 'star-outline'}
              tone={stars <= myStars ? 'star' : 'secondary'}
              size={30}
              disabled={block}
              onPress={() => rate({ id, stars })}
            />
          ))}
        </Row>
        {myStars && (
          <IconButton
            icon="close"
            tone="secondary"
            size={20}
            label={t('ratings.remove')}
            disabled={block}
            onPress={() => rate({ id, stars: null })}
          />
        )}
      </Row>
    </>
  );
}

export default function RatingCard({ resource }) {
  const { t } = useTranslation();
  const isOwn = useMember().id === resource.ownerId;
  return (
    <Card title={t('ratings.title')}>
      {resource.ratingCount > 0 ? (
        <Row>
          <Icon name="star" size={24} tone="star" />
          <Text variant="figure">{formatRating(resource.ratingAvg)}</Text>
          <Text tone="secondary">{t('ratings.count', { count: resource.ratingCount })}</Text>
        </Row>
      ) : (
        <Text tone="secondary">{t('ratings.none')}</Text>
      )}
      {!isOwn && <MyRating resource={resource} />}
    </Card>
  );
}
