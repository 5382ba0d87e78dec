import { CARD_KINDS } from '@chalkbridge/rules/cards';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { cardSketched } from '../api/cards';
import useAppLink from './useAppLink';
import useMember from './useMember';

/** Entries for an `ActionMenu`: Copy link, and Send to a colleague for a kind that has a card. */
export default function useShareActions({ kind, id, title, isShareable = true }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const { status } = useMember();
  const { copy } = useAppLink({ kind, id });

  const send = CARD_KINDS.includes(kind) && {
    title: t('sharing.send'),
    icon: 'paper-plane-outline',
    // A card can wait in the outbox, so being offline does not stop it.
    readOnly: status !== 'suspended',
    async onPress() {
      await dispatch(cardSketched({ kind, id, title }));
      navigation.navigate('SendCard', { kind, id });
    },
  };
  return isShareable ? [send, { ...copy, readOnly: true }] : [];
}
