import { useTranslation } from 'react-i18next';
import CreateButton from '../../components/ui/CreateButton';
import EmptyState from '../../components/ui/EmptyState';
import useMember from '../../hooks/useMember';
import OwnedResourceList from './OwnedResourceList';

export default function MyUploadsScreen({ navigation }) {
  const { t } = useTranslation();
  const upload = () => navigation.navigate('UploadResource');
  return (
    <>
      <OwnedResourceList
        ownerId={useMember().id}
        empty={
          <EmptyState
            icon="cloud-upload-outline"
            message={t('library.noUploads')}
            action={{ title: t('library.upload'), onPress: upload }}
          />
        }
      />
      <CreateButton label={t('library.share')} onPress={upload} />
    </>
  );
}
