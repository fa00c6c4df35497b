import { create } from 'zustand';
import { strings } from '../strings/index.js';

const SHOWN_MS = 3500;

export const useToast = create(() => ({ message: null }));

let timer;

export function showToast(message) {
  clearTimeout(timer);
  useToast.setState({ message });
  timer = setTimeout(() => useToast.setState({ message: null }), SHOWN_MS);
}

/** Waits for a write and tells whether it succeeded. A failure is shown to the user. */
export const saved = (write) =>
  write.then(
    () => true,
    () => {
      showToast(strings.common.saveFailed);
      return false;
    },
  );
