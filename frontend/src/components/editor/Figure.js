import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { radius, TOUCH_SIZE } from '../../styles/tokens';
import Picture from '../files/Picture';
import PictureViewer from '../files/PictureViewer';
import Column from '../ui/Column';
import Text from '../ui/Text';
import Touchable from '../ui/Touchable';

const MAX_HEIGHT = 480;

/** A post's picture above its description. A tap enlarges it, to read a photographed page. */
export default function Figure({ url, width, height, alt }) {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  const picture = { url, width, height, alt };
  const maxWidth = Math.min(width, (MAX_HEIGHT * width) / height);
  return (
    <Column gap="xs">
      <Picture
        {...picture}
        style={[styles.picture, { maxWidth }]}
        control={
          <Touchable
            label={t('editor.picture.enlarge')}
            onPress={() => setOpen(true)}
            style={StyleSheet.absoluteFill}
          />
        }
      />
      {Boolean(alt) && (
        <Text aria-hidden tone="secondary">
          {alt}
        </Text>
      )}
      {isOpen && <PictureViewer picture={picture} onClose={() => setOpen(false)} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  picture: {
    minWidth: TOUCH_SIZE,
    minHeight: TOUCH_SIZE,
    maxHeight: MAX_HEIGHT,
    borderRadius: radius.control,
  },
});
