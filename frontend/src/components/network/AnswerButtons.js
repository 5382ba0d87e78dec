import useConnectionActions from '../../hooks/useConnectionActions';
import useRoomForText from '../../hooks/useRoomForText';
import WriteButton from '../forms/WriteButton';
import Actions from '../ui/Actions';
import Row from '../ui/Row';

const BUTTON_WIDTH = 120;

export default function AnswerButtons({ person, request }) {
  const { accept, decline } = useConnectionActions(person, request);
  const half = [useRoomForText(BUTTON_WIDTH), { minWidth: BUTTON_WIDTH }];
  return (
    <Actions>
      <Row wrap top>
        <WriteButton style={half} {...accept} />
        <WriteButton style={half} variant="tinted" {...decline} />
      </Row>
    </Actions>
  );
}
