import { useTranslation } from 'react-i18next';
import PagedList from '../../components/lists/PagedList';
import NoPreview from '../../components/previews/NoPreview';
import PreviewPage from '../../components/previews/PreviewPage';
import usePreview from '../../components/previews/usePreview';
import Card from '../../components/ui/Card';
import Heading from '../../components/ui/Heading';
import Notice from '../../components/ui/Notice';
import Text from '../../components/ui/Text';
import { useTheme } from '../../context/ThemeContext';
import DrawnPages from './DrawnPages';

const numberOf = (page) => String(page.number);

function Slide({ page, total }) {
  const { t } = useTranslation();
  return (
    <Card>
      <Heading variant="metaStrong" tone="secondary">
        {t('previews.slideOf', { number: page.number, total })}
      </Heading>
      <PreviewPage page={page} />
    </Card>
  );
}

export default function ReaderScreen({ route }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { query, preview } = usePreview(route.params.id);
  const { format, status, pageCount, totalPages } = preview ?? {};

  // Little is drawn beyond the screen, so pages that are never reached cost no data.
  const list = {
    query,
    keyOf: numberOf,
    initialNumToRender: 2,
    windowSize: 3,
    tabIndex: 0,
    empty: preview && <NoPreview preview={preview} />,
    footer: pageCount < totalPages && !query.hasNextPage && (
      <Notice message={t('previews.endsHere')} />
    ),
  };

  if (format === 'pdf' && status === 'ready') return <DrawnPages total={totalPages} {...list} />;
  return (
    <PagedList
      {...list}
      style={format === 'docx' && { backgroundColor: colors.card }}
      header={
        status === 'ready' && (
          <Text variant="meta" tone="secondary">
            {t('previews.simplified')}
          </Text>
        )
      }
      renderItem={(page) =>
        format === 'pptx' ? <Slide page={page} total={totalPages} /> : <PreviewPage page={page} />
      }
    />
  );
}
