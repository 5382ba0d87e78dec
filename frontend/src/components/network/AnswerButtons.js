import useConnectionActions from '../../hooks/useConnectionActions';
import useRoomForText from '../../hooks/useRoomForText';
import WriteButton from '../forms/WriteButton';
import Row from '../ui/Row';

export default function AnswerButtons({ person, request }) {
  const { accept, decline } = useConnectionActions(person, request);
  const half = useRoomForText(120);
  return (
    <Row wrap top>
      <WriteButton style={half} {...accept} />
      <WriteButton style={half} variant="tinted" {...decline} />
    </Row>
  );
}
