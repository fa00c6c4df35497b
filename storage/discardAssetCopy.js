import { Asset } from 'expo-asset';
import { File, Paths } from 'expo-file-system';

/** To read an asset, Android and development builds first copy it to the cache, and leave it there. */
export function discardAssetCopy(assetId) {
  const { localUri } = Asset.fromModule(assetId);
  if (localUri?.startsWith(Paths.cache.uri)) new File(localUri).delete();
}
