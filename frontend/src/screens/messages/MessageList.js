import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'react-redux';
import LongList from '../../components/lists/LongList';
import { AwaitingData, StaleNotice } from '../../components/lists/queryState';
import EmptyState from '../../components/ui/EmptyState';
import IconButton from '../../components/ui/IconButton';
import Screen from '../../components/ui/Screen';
import Spinner from '../../components/ui/Spinner';
import { themedStyles } from '../../context/ThemeContext';
import { radius, readableWidth, shadow, space } from '../../styles/tokens';
import MessageRow from './MessageRow';
import useEarlierMessages from './useEarlierMessages';
import useTimeline from './useTimeline';

const NEAR_THE_END = 200;
const HOLD_PLACE = { minIndexForVisible: 0, autoscrollToTopThreshold: NEAR_THE_END };

const keyOfRow = ({ message }) => message.id;
const renderRow = ({ item }) => <MessageRow {...item} />;

export default function MessageList({ conversationId, history }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { messenger } = useStore().services;
  const rows = useTimeline(conversationId, history);
  const earlier = useEarlierMessages(conversationId, history);
  const [isScrolledBack, setIsScrolledBack] = useState(false);
  const catchingUp = { error: history.error, refetch: () => messenger.catchUp(conversationId) };

  const list = useRef();
  const showLatest = () => list.current?.scrollToOffset({ offset: 0, animated: false });
  const justQueued = rows[0]?.mark === 'pending' && rows[0].message.id;
  useEffect(() => {
    if (justQueued) showLatest();
  }, [justQueued]);

  if (rows.length === 0) {
    const message = history.conversation?.locked ? t('chat.noMessages') : t('chat.sayHello');
    return (
      <Screen>
        {history.conversation ? (
          <EmptyState icon="chatbubble-ellipses-outline" message={message} />
        ) : (
          <AwaitingData query={catchingUp} />
        )}
      </Screen>
    );
  }

  return (
    <View style={styles.frame}>
      <StaleNotice query={catchingUp} onRetry={catchingUp.refetch} />
      <LongList
        ref={list}
        inverted
        role="log"
        aria-label={t('chat.conversation')}
        data={rows}
        keyExtractor={keyOfRow}
        renderItem={renderRow}
        ListFooterComponent={
          <View>
            {earlier.isFetching && <Spinner size="small" />}
            <StaleNotice query={earlier} onRetry={earlier.ask} />
          </View>
        }
        onEndReached={earlier.ask}
        onEndReachedThreshold={1}
        onScroll={({ nativeEvent }) =>
          setIsScrolledBack(nativeEvent.contentOffset.y > NEAR_THE_END)
        }
        maintainVisibleContentPosition={HOLD_PLACE}
        initialNumToRender={15}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
      {isScrolledBack && (
        <IconButton
          icon="chevron-down"
          label={t('chat.toLatest')}
          onPress={showLatest}
          style={styles.toLatest}
        />
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  frame: { flex: 1 },
  content: { ...readableWidth, paddingHorizontal: space.m, paddingBottom: space.s },
  toLatest: {
    position: 'absolute',
    bottom: space.s,
    alignSelf: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.card,
    ...shadow.floating,
  },
}));
