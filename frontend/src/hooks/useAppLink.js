import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';
import { useStore } from 'react-redux';
import { useFeedback } from '../context/FeedbackContext';

const PATHS = {
  resource: 'resources',
  thread: 'threads',
  job: 'jobs',
  workshop: 'workshops',
  profile: 'people',
  news: 'news',
  collection: 'collections',
};

/** The `address` of a thing's screen, and the action that copies it. */
export default function useAppLink({ kind, id }) {
  const { t } = useTranslation();
  const { toast } = useFeedback();
  const address = `${useStore().services.serverUrl}/app/${PATHS[kind]}/${id}`;

  const onPress = async () =>
    toast(t((await setStringAsync(address)) ? 'sharing.copied' : 'sharing.notCopied'));

  return { address, copy: { title: t('sharing.copyLink'), icon: 'link-outline', onPress } };
}
