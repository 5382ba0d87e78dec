import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LinkRenewal } from '../../context/LinkRenewalContext';
import { themedStyles } from '../../context/ThemeContext';
import { radius, space } from '../../styles/tokens';
import { AwaitingData } from '../lists/queryState';
import Button from '../ui/Button';
import Card from '../ui/Card';
import Video from '../video/Video';
import NoPreview from './NoPreview';
import PreviewPage from './PreviewPage';
import usePreview from './usePreview';

const GLIMPSE_HEIGHT = 300;

function DocumentPreview({ id }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { query, preview } = usePreview(id);
  if (!preview)
    return (
      <Card title={t('previews.title')}>
        <AwaitingData query={query} />
      </Card>
    );
  if (preview.status !== 'ready') return <NoPreview preview={preview} />;

  const [first] = preview.items;
  return (
    <Card title={t('previews.title')}>
      <View style={[styles.glimpse, !first.drawing && styles.margins]}>
        <LinkRenewal query={query}>
          <PreviewPage page={first} />
        </LinkRenewal>
      </View>
      <Button
        variant="tinted"
        icon="expand-outline"
        title={t(`previews.open.${preview.format}`, { count: preview.pageCount })}
        onPress={() => navigation.navigate('Reader', { id })}
      />
    </Card>
  );
}

/** `fetchLink` gives a new link to the resource's file. */
export default function ResourcePreview({ resource, fetchLink }) {
  if (resource.status === 'uploading') return null;
  if (resource.mimeType.startsWith('video/'))
    return <Video file={resource} fetchLink={fetchLink} />;
  return <DocumentPreview id={resource.id} />;
}

const useStyles = themedStyles((colors) => ({
  glimpse: {
    maxHeight: GLIMPSE_HEIGHT,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.hairline,
    borderRadius: radius.control,
  },
  margins: { padding: space.m },
}));
