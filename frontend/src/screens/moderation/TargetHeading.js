import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import PersonLink from '../../components/profile/PersonLink';
import IconButton from '../../components/ui/IconButton';
import Row from '../../components/ui/Row';
import { space } from '../../styles/tokens';
import { placeOf } from '../../utils/placeOf';

/** Whose content it is and of what kind, with the way to where it was posted. */
export default function TargetHeading({ person, target, parentId, isGone }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { targetType } = target;
  const place = !isGone && placeOf({ ...target, parentId });
  return (
    <Row style={styles.heading}>
      <PersonLink person={person} detail={targetType && t(`moderation.kinds.${targetType}`)} />
      {place && (
        <IconButton
          icon="open-outline"
          tone="primary"
          size={20}
          label={t('moderation.open')}
          onPress={() => navigation.navigate(...place)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ heading: { marginEnd: -space.s } });
