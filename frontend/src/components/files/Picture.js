import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { themedStyles } from '../../context/ThemeContext';
import Button from '../ui/Button';
import Spinner from '../ui/Spinner';
import SignedImage from './SignedImage';

/**
 * Holds its place while it loads, so that nothing jumps on a slow link. `children` lie over it, and
 * so does a `control`, once it can no longer cover the button that loads the picture again.
 */
export default function Picture({ url, width, height, alt, style, control, children }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isLoaded, setLoaded] = useState(false);
  return (
    <View style={[styles.frame, { maxWidth: width, aspectRatio: width / height }, style]}>
      {!isLoaded && (
        <View style={StyleSheet.absoluteFill}>
          <Spinner size="small" />
        </View>
      )}
      <SignedImage
        url={url}
        accessible
        accessibilityLabel={alt || t('previews.picture')}
        onLoad={() => setLoaded(true)}
        style={StyleSheet.absoluteFill}
        renderFailure={({ retry, isRenewing }) =>
          !isRenewing && (
            <Button
              variant="plain"
              size="small"
              icon="refresh-outline"
              title={t('previews.loadAgain')}
              onPress={retry}
              style={[StyleSheet.absoluteFill, styles.frame]}
            />
          )
        }
      />
      {children}
      {isLoaded && control}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  frame: { width: '100%', overflow: 'hidden', backgroundColor: colors.chip },
}));
