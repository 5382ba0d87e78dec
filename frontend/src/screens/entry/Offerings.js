import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Column from '../../components/ui/Column';
import IconDisc from '../../components/ui/IconDisc';
import Row from '../../components/ui/Row';
import Text from '../../components/ui/Text';
import useRoomForText from '../../hooks/useRoomForText';

const OFFERINGS = [
  { title: 'forum.title', icon: 'chatbubbles-outline' },
  { title: 'library.title', icon: 'library-outline' },
  { title: 'workshops.title', icon: 'easel-outline' },
  { title: 'jobs.title', icon: 'briefcase-outline' },
];

/** What a visitor will find inside. */
export default function Offerings() {
  const { t } = useTranslation();
  const room = useRoomForText(60);
  return (
    <Row wrap top gap="xs" style={styles.all}>
      {OFFERINGS.map(({ title, icon }) => (
        <Column key={title} gap="xs" style={[styles.one, room]}>
          <IconDisc name={icon} size={40} />
          <Text variant="meta" centred>
            {t(title)}
          </Text>
        </Column>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ all: { alignSelf: 'stretch' }, one: { alignItems: 'center' } });
