import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Touchable from '../../components/ui/Touchable';
import { themedStyles } from '../../context/ThemeContext';
import { radius } from '../../styles/tokens';
import AttachmentImage from './AttachmentImage';

const TALLEST = 3 / 4;
const WIDEST = 3;

export default function AttachedPicture({ message }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { fileName, width, height } = message.attachment;
  return (
    <Touchable
      label={t('chat.openPicture', { name: fileName })}
      disabled={!message.seq}
      onPress={() => navigation.navigate('MessagePicture', { id: message.id })}
      style={[styles.frame, { aspectRatio: Math.min(Math.max(width / height, TALLEST), WIDEST) }]}
    >
      <AttachmentImage message={message} />
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  frame: { overflow: 'hidden', borderRadius: radius.control, backgroundColor: colors.chip },
}));
