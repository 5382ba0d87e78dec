import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Icon from '../../components/ui/Icon';
import Row from '../../components/ui/Row';
import Text from '../../components/ui/Text';
import { themedStyles } from '../../context/ThemeContext';
import { radius, shadow, space } from '../../styles/tokens';
import { formatTime } from '../../utils/time';
import AttachedClip from './AttachedClip';
import AttachedFile from './AttachedFile';
import AttachedPicture from './AttachedPicture';
import SharedCard from './cards/SharedCard';
import MessageText from './MessageText';
import { isClip, isPicture } from './summary';

const MARK_ICONS = {
  pending: 'time-outline',
  failed: 'alert-circle',
  sent: 'checkmark',
  delivered: 'checkmark-done',
  read: 'checkmark-done-circle',
};

/** How an attachment may show above the text. The first that `fits` draws it. */
const ENCLOSURES = [
  { fits: ({ attachment }) => isPicture(attachment), Enclosure: AttachedPicture },
  { fits: ({ attachment }) => isClip(attachment), Enclosure: AttachedClip },
  { fits: ({ attachment }) => attachment, Enclosure: AttachedFile },
];

/** Only one's own messages have a `mark`. */
export default function Bubble({ message, mark }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { Enclosure } = ENCLOSURES.find(({ fits }) => fits(message)) ?? {};
  const metaTone = mark ? 'onPrimary' : 'secondary';
  return (
    <View
      role="article"
      style={[styles.bubble, mark && styles.mine, (Enclosure || message.card) && styles.enclosing]}
    >
      {message.card && <SharedCard reference={message.card} isSent={Boolean(message.seq)} />}
      {Enclosure && <Enclosure message={message} />}
      <View style={styles.words}>
        {Boolean(message.text) && <MessageText text={message.text} isMine={Boolean(mark)} />}
        <Row gap="xs" style={styles.meta}>
          <Text variant="meta" tone={metaTone}>
            {formatTime(message.sentAt)}
            {mark && ` · ${t(`chat.marks.${mark}`)}`}
          </Text>
          {mark && <Icon inText name={MARK_ICONS[mark]} size={15} tone={metaTone} />}
        </Row>
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  bubble: {
    maxWidth: '80%',
    padding: space.xs,
    borderRadius: radius.card,
    backgroundColor: colors.card,
    ...shadow.card,
  },
  mine: { backgroundColor: colors.primary },
  enclosing: { width: 280 },
  words: { paddingHorizontal: space.s, paddingVertical: space.xs },
  meta: { justifyContent: 'flex-end' },
}));
