import { create } from 'zustand';
import { keyToScript } from '../sanskrit/transliterate.js';
import { DEFAULT_SETTINGS } from '../services/settings.js';
import { services } from './services.js';
import { saved } from './toast.js';

export const useSettings = create(() => DEFAULT_SETTINGS);

export function changeSetting(name, value) {
  useSettings.setState({ [name]: value });
  return saved(services.settings.save(name, value));
}

export const useScript = () => useSettings((settings) => settings.script);

export const otherScript = (script) => (script === 'iast' ? 'devanagari' : 'iast');

/** The user's font size as a factor: 1 at 100%. */
export const useFontFactor = () => useSettings((settings) => settings.fontScale / 100);

/** Returns a function that writes a key in the display script. */
export function useSpelling() {
  const script = useScript();
  return (key) => keyToScript(key, script);
}
