import { useNavigation } from '@react-navigation/native';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/ui/Button';
import Column from '../../components/ui/Column';
import Row from '../../components/ui/Row';
import Text from '../../components/ui/Text';
import { space } from '../../styles/tokens';

export default function FeedSection({ title, screen, items, renderItem }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Column gap="xs">
      <Row spread style={{ paddingStart: space.xs }}>
        <Text variant="title" role="heading" aria-level={2}>
          {t(title)}
        </Text>
        <Button
          variant="plain"
          size="small"
          title={t('common.seeAll')}
          label={`${t('common.seeAll')}: ${t(title)}`}
          onPress={() => navigation.navigate(screen)}
        />
      </Row>
      <Column gap="m">
        {items.map((item) => (
          <Fragment key={item.id}>{renderItem(item)}</Fragment>
        ))}
      </Column>
    </Column>
  );
}
