import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import AvatarButton from '../../components/ui/AvatarButton';
import useWideScreen from '../../hooks/useWideScreen';
import { personName } from '../../utils/names';
import ConversationMenu from './ConversationMenu';
import ConversationPane from './ConversationPane';
import SideBySide from './SideBySide';
import useConversation from './useConversation';

export default function ConversationScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { id } = route.params;
  const isWide = useWideScreen();
  const conversation = useConversation(id);

  useEffect(() => {
    const partner = conversation?.partner;
    const buttons = () => (
      <>
        {!partner.nameHidden && (
          <AvatarButton
            person={partner}
            role="link"
            label={t('chat.profileOf', { name: partner.displayName })}
            onPress={() => navigation.navigate('Profile', { id: partner.userId })}
          />
        )}
        <ConversationMenu partner={partner} />
      </>
    );
    navigation.setOptions({
      title: isWide || !conversation ? t('chat.title') : personName(partner),
      headerRight: isWide || !partner ? undefined : buttons,
    });
  }, [conversation, isWide, navigation, t]);

  return isWide ? <SideBySide /> : <ConversationPane key={id} id={id} />;
}
