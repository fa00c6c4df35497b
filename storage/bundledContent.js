import { deleteDatabaseAsync, importDatabaseFromAssetAsync } from 'expo-sqlite';
import contentAsset from '../generated/content.db';
import manifest from '../generated/content.json';
import { discardAssetCopy } from './discardAssetCopy';
import { openExpoDatabase, REPLACEABLE_FOLDER } from './expoDatabase.js';

const NAME = 'content.db';

export const isStarterContent = manifest.starter;

export const contentBytes = manifest.sizeBytes;

/** The device's copy, unless it is absent, cut short or from another version of the app. */
async function openCurrentCopy() {
  const content = await openExpoDatabase(NAME, REPLACEABLE_FOLDER);
  // The file never changes under us, so SQLite need not lock and check it at every query.
  const stamp = await content
    .exec('PRAGMA locking_mode = EXCLUSIVE; PRAGMA cache_size = -8000')
    .then(() => content.get('SELECT version FROM content_version'))
    .catch(() => null);
  if (stamp?.version === manifest.version) return content;
  await content.close();
  return null;
}

/** Opens the bundled database, first copying it out of the app if need be. */
export async function openBundledContent({ onCopy }) {
  const current = await openCurrentCopy();
  if (current) return current;
  onCopy();
  await deleteDatabaseAsync(NAME, REPLACEABLE_FOLDER);
  await importDatabaseFromAssetAsync(
    NAME,
    { assetId: contentAsset, forceOverwrite: true },
    REPLACEABLE_FOLDER,
  );
  const copied = await openCurrentCopy();
  if (!copied) throw new Error('The dictionary could not be copied whole.');
  discardAssetCopy(contentAsset);
  return copied;
}
