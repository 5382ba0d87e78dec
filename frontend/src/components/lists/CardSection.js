import { useTranslation } from 'react-i18next';
import { space, TOUCH_SIZE } from '../../styles/tokens';
import Button from '../ui/Button';
import Column from '../ui/Column';
import Heading from '../ui/Heading';
import Row from '../ui/Row';
import { idOf } from './PagedList';
import SteadyCard from './SteadyCard';

/** The first few cards of a longer list, under a heading. */
export default function CardSection({ title, items, renderItem, onSeeAll }) {
  const { t } = useTranslation();
  return (
    <Column gap="xs">
      <Row spread style={{ minHeight: TOUCH_SIZE, paddingStart: space.xs }}>
        <Heading>{t(title)}</Heading>
        {onSeeAll && (
          <Button
            variant="plain"
            size="small"
            title={t('common.seeAll')}
            label={`${t('common.seeAll')}: ${t(title)}`}
            onPress={onSeeAll}
          />
        )}
      </Row>
      <Column gap="m">
        {items.map((item) => (
          <SteadyCard key={idOf(item)}>{renderItem(item)}</SteadyCard>
        ))}
      </Column>
    </Column>
  );
}
