import { StyleSheet } from 'react-native';
import useConnectionActions from '../../hooks/useConnectionActions';
import WriteButton from '../forms/WriteButton';
import Row from '../ui/Row';

export default function AnswerButtons({ person, request }) {
  const { accept, decline } = useConnectionActions(person, request);
  return (
    <Row wrap top>
      <WriteButton style={styles.half} {...accept} />
      <WriteButton style={styles.half} variant="tinted" {...decline} />
    </Row>
  );
}

const styles = StyleSheet.create({ half: { flexGrow: 1, flexBasis: 140 } });
