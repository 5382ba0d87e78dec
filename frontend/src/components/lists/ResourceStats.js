import { useTranslation } from 'react-i18next';
import { formatNumber } from '../../utils/numbers';
import { formatRating } from '../../utils/resourceFacts';
import Icon from '../ui/Icon';
import Row from '../ui/Row';
import Text from '../ui/Text';

function Stat({ icon, tone, label, figure }) {
  return (
    <Row gap="xs" accessible role="img" aria-label={label}>
      <Icon inText name={icon} size={14} tone={tone} />
      <Text variant="metaStrong">{figure}</Text>
    </Row>
  );
}

export default function ResourceStats({ resource: { ratingAvg, ratingCount, downloadCount } }) {
  const { t } = useTranslation();
  if (!ratingCount && !downloadCount) return null;
  return (
    <Row>
      {ratingCount > 0 && (
        <Stat
          icon="star"
          tone="star"
          label={t('ratings.average', { average: formatRating(ratingAvg) })}
          figure={formatRating(ratingAvg)}
        />
      )}
      {downloadCount > 0 && (
        <Stat
          icon="download-outline"
          label={t('library.downloadCount', { count: downloadCount })}
          figure={formatNumber(downloadCount)}
        />
      )}
    </Row>
  );
}
