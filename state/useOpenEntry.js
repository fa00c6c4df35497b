import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

/** Returns a function that opens a headword's entry on top of the current screen. */
export function useOpenEntry() {
  const navigation = useNavigation();
  return useCallback(
    (headwordId) => {
      // A double tap would otherwise open the entry twice.
      if (navigation.isFocused()) navigation.push('Entry', { headwordId });
    },
    [navigation],
  );
}
