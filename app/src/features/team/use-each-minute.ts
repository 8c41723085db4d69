import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useNow } from '../../sync/use-now';

/** No hint announces that a start or a deadline has passed, so what depends on one is fetched each minute. */
export function useEachMinute(refetch: () => void): void {
  const minute = useNow();
  const navigation = useNavigation();
  const fetchedAt = useRef(minute);
  useEffect(() => {
    if (!navigation.isFocused() || fetchedAt.current === minute) return;
    fetchedAt.current = minute;
    refetch();
  }, [navigation, minute, refetch]);
}
