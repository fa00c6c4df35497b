import { useCallback } from 'react';
import { create } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { isOnline } from '../api/connection.js';
import { createPackSource } from '../api/packSource';
import { packsUrl } from '../api/packsUrl.js';
import { DICTIONARIES } from '../services/dictionaries.js';
import { openDownloads } from '../services/downloads/index.js';
import { installedDictionaryIds } from '../services/downloads/volumes.js';
import { replaceableFile } from '../storage/expoDatabase.js';
import { packFiles } from '../storage/packFiles';
import { saved } from './toast.js';
import { useLoaded } from './useLoaded.js';

export { contentBytes, isStarterContent } from '../storage/bundledContent.js';

/** Each pack's state, by its id. */
const usePacks = create(() => ({}));

let downloads;

/** Returns the `volumes` that services are handed. A launch that is tried again reuses them. */
export async function startDownloads({ content }) {
  const baseUrl = packsUrl();
  downloads ??= await openDownloads({
    content,
    databaseFile: replaceableFile('downloads.db'),
    files: packFiles,
    source: baseUrl && createPackSource({ baseUrl, files: packFiles }),
    isOnline,
    onChange: (id, state) => usePacks.setState({ [id]: state }),
  });
  return downloads.volumes;
}

/** { sizeBytes, status, problem, step, progress }, or undefined if this content has no such pack. */
export const usePack = (id) => usePacks((packs) => packs[id]);

export const useHasOutdatedVolumes = () =>
  usePacks((packs) =>
    DICTIONARIES.some(({ id }) => ['outdated', 'lost'].includes(packs[id]?.problem)),
  );

/** The installed dictionaries; the array changes only when they do. */
export const useInstalledIds = () =>
  usePacks(
    useShallow((packs) => installedDictionaryIds((id) => packs[id]?.status === 'installed')),
  );

/** An image URI; null when its pack is not downloaded, and undefined while it is being read. */
export function usePicture(packId, pictureId) {
  const isInstalled = usePacks((packs) => packs[packId]?.status === 'installed');
  const read = useCallback(
    () => isInstalled && downloads.picture(packId, pictureId),
    [isInstalled, packId, pictureId],
  );
  const { data, error, isLoading } = useLoaded(read);
  if (!isInstalled || error) return null;
  return isLoading ? undefined : data;
}

export const downloadPack = (id) => downloads.download(id);
export const cancelPack = (id) => saved(downloads.cancel(id));
export const deletePack = (id) => saved(downloads.remove(id));
