import Constants from 'expo-constants';
import { Platform } from 'react-native';

/** Where the packs are, without a final slash; null in a phone release that names no address. */
export function packsUrl() {
  const { extra, hostUri } = Constants.expoConfig ?? {};
  if (!__DEV__ && extra?.packsUrl) return extra.packsUrl.replace(/\/+$/, '');
  if (Platform.OS === 'web') return new URL('packs', document.baseURI).href;
  return hostUri ? `http://${hostUri}/packs` : null;
}
