import { useTranslation } from 'react-i18next';
import {
  useAnswerRequestMutation,
  useAskToConnectMutation,
  useEndConnectionMutation,
} from '../api/network';
import { useFeedback } from '../context/FeedbackContext';

/** What can be done about the connection with a person, each as the props of a button or menu row. */
export default function useConnectionActions({ userId, displayName: name }, connection) {
  const { t } = useTranslation();
  const { confirm, toast } = useFeedback();
  const [ask] = useAskToConnectMutation();
  const [answerRequest] = useAnswerRequestMutation();
  const [end] = useEndConnectionMutation();
  const which = { id: connection?.id, userId };

  const action = (title, onPress) => ({ title, label: `${title}: ${name}`, onPress });
  const saying = (message, write) => () =>
    write()
      .unwrap()
      .then(() => toast(message));
  const answering = (answer) => () => answerRequest({ ...which, answer });

  async function remove() {
    const confirmed = await confirm({
      title: t('network.removeQuestion', { name }),
      message: t('network.removeWarning'),
      confirmLabel: t('network.remove'),
      destructive: true,
    });
    if (!confirmed) return;
    await end(which).unwrap();
    toast(t('network.removed'));
  }

  return {
    connect: action(t('network.connect'), () => ask({ userId }).unwrap()),
    accept: action(
      t('network.accept'),
      saying(t('network.accepted', { name }), answering('accept')),
    ),
    decline: action(t('network.decline'), saying(t('network.declined'), answering('decline'))),
    withdraw: action(
      t('network.withdraw'),
      saying(t('network.withdrawn'), () => end(which)),
    ),
    remove: { title: t('network.remove'), icon: 'person-remove-outline', onPress: remove },
  };
}
