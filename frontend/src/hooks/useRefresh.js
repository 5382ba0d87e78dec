import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { Platform, RefreshControl } from 'react-native';
import { useTheme } from '../context/ThemeContext';

/** Gives a scroller's `refreshControl`. A browser has no pull, so there the header gets a button. */
export default function useRefresh({ refetch, isUninitialized }) {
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
    if (Platform.OS === 'web') navigation.setOptions({ refresh: { refreshing, onRefresh } });
  }, [navigation, refreshing, onRefresh]);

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
