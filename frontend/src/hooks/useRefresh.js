import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useEffectEvent, useState } from 'react';
import { Platform, RefreshControl } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { MINUTE_MS } from '../utils/durations';

/**
 * Gives a scroller's `refreshControl`. A browser has no pull, so there the header gets a button.
 * A screen stays mounted behind others, so it is also renewed when the member comes back to it.
 */
export default function useRefresh(query, freshForMs = MINUTE_MS) {
  const { refetch, isUninitialized } = query;
  const navigation = useNavigation();
  const { colors } = useTheme();
  const [refreshing, setRefreshing] = useState(false);

  const onRefresh = useCallback(async () => {
    if (isUninitialized) return;
    setRefreshing(true);
    await refetch({ refetchCachedPages: false });
    setRefreshing(false);
  }, [refetch, isUninitialized]);

  useEffect(() => {
    if (Platform.OS !== 'web') return undefined;
    navigation.setOptions({ refresh: { refreshing, onRefresh } });
    return () => navigation.setOptions({ refresh: undefined });
  }, [navigation, refreshing, onRefresh]);

  const renewIfOld = useEffectEvent(() => {
    const isFresh = !query.error && Date.now() - query.fulfilledTimeStamp < freshForMs;
    if (!isFresh && !isUninitialized && !query.isFetching) refetch();
  });
  useEffect(() => navigation.addListener('focus', () => renewIfOld()), [navigation]);

  if (Platform.OS === 'web') return undefined;
  return (
    <RefreshControl
      refreshing={refreshing}
      onRefresh={onRefresh}
      colors={[colors.primary]}
      tintColor={colors.primary}
    />
  );
}
