import { Image } from 'expo-image';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import RichText from '../../components/editor/RichText';
import DownloadButton from '../../components/files/DownloadButton';
import FileSummary from '../../components/files/FileSummary';
import Button from '../../components/ui/Button';
import Column from '../../components/ui/Column';
import Text from '../../components/ui/Text';
import VoicePlayer from '../../components/voice/VoicePlayer';
import { themedStyles } from '../../context/ThemeContext';
import useServerLink from '../../hooks/useServerLink';
import { radius, space } from '../../styles/tokens';

export default function QuotedContent({ content, fetchLink }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const toServer = useServerLink();
  const [isWhole, setWhole] = useState(false);
  const { title, text, bodyHtml, opening, file } = content;
  const isCut = Boolean(opening) && !isWhole;
  return (
    <Column style={styles.quote}>
      {Boolean(title) && <Text variant="title">{title}</Text>}
      {isCut && <Text>{opening}</Text>}
      {!isCut && Boolean(bodyHtml) && <RichText html={bodyHtml} />}
      {!isCut && Boolean(text) && (
        <Text selectable tone={bodyHtml ? 'secondary' : 'text'}>
          {text}
        </Text>
      )}
      {Boolean(opening) && (
        <Button
          variant="plain"
          size="small"
          title={isWhole ? t('moderation.showLess') : t('moderation.showAll')}
          onPress={() => setWhole(!isWhole)}
        />
      )}
      {file?.mimeType.startsWith('image/') && (
        <Image
          source={toServer(file.url)}
          accessibilityLabel={file.fileName}
          contentFit="contain"
          cachePolicy="memory"
          style={styles.picture}
        />
      )}
      {file?.mimeType.startsWith('audio/') && fetchLink && (
        <VoicePlayer clip={file} fetchLink={fetchLink} />
      )}
      {content.isFileGone && <Text tone="secondary">{t('moderation.fileGone')}</Text>}
      {file && <FileSummary file={file} />}
      {file && fetchLink && (
        <DownloadButton file={file} fetchLink={fetchLink} variant="tinted" size="small" />
      )}
    </Column>
  );
}

const useStyles = themedStyles((colors) => ({
  quote: { paddingStart: space.m, borderStartWidth: 3, borderStartColor: colors.hairline },
  picture: { height: 180, borderRadius: radius.control, backgroundColor: colors.chip },
}));
