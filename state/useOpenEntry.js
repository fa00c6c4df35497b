import { useCallback } from 'react';
import { useOpenScreen } from './useOpenScreen.js';

/** Returns a function that opens a headword's entry on top of the current screen. */
export function useOpenEntry() {
  const open = useOpenScreen('Entry');
  return useCallback((headwordId) => open({ headwordId }), [open]);
}
