import { themedStyles } from '../../context/ThemeContext';
import { radius } from '../../styles/tokens';
import SignedImage from '../files/SignedImage';

/** A file's first page, or the `fallback` when there is none to show. */
export default function Thumbnail({ url, fallback }) {
  const styles = useStyles();
  if (!url) return fallback;
  return (
    <SignedImage
      url={url}
      accessibilityLabel=""
      contentFit="contain"
      renderFailure={() => fallback}
      style={styles.page}
    />
  );
}

const useStyles = themedStyles((colors) => ({
  page: {
    width: 52,
    height: 72,
    borderWidth: 1,
    borderColor: colors.hairline,
    borderRadius: radius.control / 2,
    backgroundColor: colors.chip,
  },
}));
