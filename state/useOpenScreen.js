import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

/** Returns a function that opens a screen, with its parameters, on top of the current one. */
export function useOpenScreen(name) {
  const navigation = useNavigation();
  return useCallback(
    (parameters) => {
      // A double tap would otherwise open it twice.
      if (navigation.isFocused()) navigation.push(name, parameters);
    },
    [navigation, name],
  );
}
