import { create } from 'zustand';
import { BASE_DICTIONARY } from '../services/dictionaries.js';

export const useDownloads = create(() => ({ installedIds: [BASE_DICTIONARY.id] }));

/** The installed dictionaries; the array changes only when they do. */
export const useInstalledIds = () => useDownloads((state) => state.installedIds);

/** Returns the `volumes` that services are handed. */
export async function startDownloads() {
  return {
    installedIds: () => useDownloads.getState().installedIds,
    articlesFor: async () => [],
    russianGlosses: async () => new Map(),
  };
}
