import Icon from './Icon';
import Row from './Row';
import Text from './Text';

/** A line of text after its icon. The other props are the text's. */
export default function Fact({ icon, ...props }) {
  return (
    <Row top>
      <Icon inText name={icon} size={18} />
      <Text tone="secondary" {...props} />
    </Row>
  );
}
