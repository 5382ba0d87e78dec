import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Byline from '../../components/profile/Byline';
import IconButton from '../../components/ui/IconButton';
import { placeOf } from '../../utils/placeOf';

/** Whose content it is and of what kind, with the way to where it was posted. */
export default function TargetHeading({ person, target, parentId, isGone }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { targetType } = target;
  const place = !isGone && placeOf({ ...target, parentId });
  return (
    <Byline person={person} detail={targetType && t(`moderation.kinds.${targetType}`)}>
      {place && (
        <IconButton
          icon="open-outline"
          tone="primary"
          size={20}
          label={t('moderation.open')}
          onPress={() => navigation.navigate(...place)}
        />
      )}
    </Byline>
  );
}
