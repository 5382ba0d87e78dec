import { useTranslation } from 'react-i18next';
import NothingGathered from './NothingGathered';
import OwnedResourceList from './OwnedResourceList';

export default function MemberResourcesScreen({ route }) {
  const { t } = useTranslation();
  return (
    <OwnedResourceList
      ownerId={route.params.id}
      empty={<NothingGathered icon="library-outline" message={t('library.noneFromMember')} />}
    />
  );
}
