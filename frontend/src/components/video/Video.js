import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { themedStyles } from '../../context/ThemeContext';
import useServerLink from '../../hooks/useServerLink';
import { RING_ON_HOVER } from '../../styles/hover';
import { radius, space } from '../../styles/tokens';
import { describeError } from '../../utils/describeError';
import { describeFile } from '../../utils/fileFacts';
import Icon from '../ui/Icon';
import Notice from '../ui/Notice';
import Spinner from '../ui/Spinner';
import Text from '../ui/Text';
import Touchable from '../ui/Touchable';
import Player from './Player';

/** Spends none of the member's data until it is tapped. `fetchLink` gives a new link to the file. */
export default function Video({ file, fetchLink }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const toServer = useServerLink();
  const [{ url, isOpening, error, position = 0 }, setPlayback] = useState({});
  const giveUp = (reason, reached) => setPlayback({ error: reason, position: reached });

  async function play() {
    setPlayback({ isOpening: true });
    try {
      setPlayback({ url: toServer(await fetchLink()), position });
    } catch (failure) {
      giveUp(failure, position);
    }
  }

  if (error)
    return (
      <Notice
        tone="warning"
        message={describeError(error)}
        action={{ title: t('common.retry'), onPress: play }}
      />
    );
  return (
    <View dataSet={url ? undefined : RING_ON_HOVER} style={styles.frame}>
      {url && <Player url={url} startAt={position} fetchLink={fetchLink} onGiveUp={giveUp} />}
      {isOpening && <Spinner />}
      {!url && !isOpening && (
        <Touchable label={t('previews.play')} onPress={play} style={styles.poster}>
          <Icon name="play-circle" size={64} tone="primary" />
          <Text variant="title">{t('previews.play')}</Text>
          <Text variant="meta" tone="secondary">
            {describeFile(file)}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  frame: {
    width: '100%',
    aspectRatio: 16 / 10,
    overflow: 'hidden',
    borderRadius: radius.card,
    backgroundColor: colors.tint,
  },
  poster: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: space.xs },
}));
