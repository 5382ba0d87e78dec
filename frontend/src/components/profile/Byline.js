import { StyleSheet } from 'react-native';
import { space } from '../../styles/tokens';
import HiddenLabel from '../moderation/HiddenLabel';
import Row from '../ui/Row';
import PersonLink from './PersonLink';

/** Whose a thing is, with `children` such as its menu at the end. The other props are the `PersonLink`'s. */
export default function Byline({ hidden, children, ...link }) {
  return (
    <>
      <Row style={styles.byline}>
        <PersonLink {...link} />
        {children}
      </Row>
      {hidden && <HiddenLabel explained />}
    </>
  );
}

const styles = StyleSheet.create({ byline: { marginEnd: -space.s } });
