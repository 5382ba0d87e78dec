import { themedStyles } from '../../context/ThemeContext';
import useRoomForText from '../../hooks/useRoomForText';
import { space } from '../../styles/tokens';
import { personName } from '../../utils/names';
import { timeAgo } from '../../utils/time';
import Avatar from '../ui/Avatar';
import Row from '../ui/Row';
import Text from '../ui/Text';

export default function CardFooter({ person, picture, mark, time, note = timeAgo(time) }) {
  const styles = useStyles();
  return (
    <Row spread wrap style={styles.footer}>
      <Row style={useRoomForText(120)}>
        {picture ?? <Avatar person={person} size={24} />}
        <Text variant="meta" tone="secondary" numberOfLines={1}>
          {personName(person)}
        </Text>
        {mark}
      </Row>
      <Text variant="meta" tone="secondary">
        {note}
      </Text>
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  footer: { paddingTop: space.s, borderTopWidth: 1, borderTopColor: colors.hairline },
}));
