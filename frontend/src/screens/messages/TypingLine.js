import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { onLive } from '../../api/live';
import Text from '../../components/ui/Text';
import { selectOnline } from '../../store/connection';
import { readableWidth, space } from '../../styles/tokens';
import { personName } from '../../utils/names';

export const TYPING_EVERY_MS = 3000;
const SHOWN_FOR_MS = TYPING_EVERY_MS + 2000;

/** It keeps its height while empty, so that the messages do not jump. */
export default function TypingLine({ conversationId, partner }) {
  const { t } = useTranslation();
  const [isTyping, setIsTyping] = useState(false);
  const online = useSelector(selectOnline);
  const partnerId = partner?.userId;

  useEffect(() => {
    if (!online || !partnerId) return undefined;
    let timer;
    const stop = onLive(['typing', 'message:new'], (event) => {
      if (event.conversationId !== conversationId) return;
      if (event.senderId === partnerId) setIsTyping(false);
      if (event.userId !== partnerId) return;
      setIsTyping(true);
      clearTimeout(timer);
      timer = setTimeout(() => setIsTyping(false), SHOWN_FOR_MS);
    });
    return () => {
      stop();
      clearTimeout(timer);
      setIsTyping(false);
    };
  }, [conversationId, partnerId, online]);

  return (
    <View style={styles.line}>
      {isTyping && (
        <Text variant="meta" tone="secondary" numberOfLines={1}>
          {t('chat.typing', { name: personName(partner) })}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { ...readableWidth, minHeight: space.xl, paddingHorizontal: space.l },
});
