import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { create } from 'zustand';
import { services } from './services.js';
import { saved } from './toast.js';

/** Numbers that rise with each change: reasons to read the bookmarks or the positions again. */
export const useBookmarksRevision = create(() => 0);
export const usePositionsRevision = create(() => 0);

/** Resolves to whether the write succeeded. */
async function change(revision, write) {
  const isSaved = await saved(write);
  revision.setState((count) => count + 1, true);
  return isSaved;
}

export const savePosition = (position) =>
  change(usePositionsRevision, services.positions.save(position));

export const addBookmark = (passageId, label) =>
  change(useBookmarksRevision, services.bookmarks.add(passageId, label));

export const renameBookmark = (id, label) =>
  change(useBookmarksRevision, services.bookmarks.rename(id, label));

export const removeBookmark = (id) => change(useBookmarksRevision, services.bookmarks.remove(id));

/** Returns a function that opens the Reader at { passageId, offset? }. */
export function useOpenReader() {
  const navigation = useNavigation();
  return useCallback(
    (position) => {
      if (navigation.isFocused()) navigation.push('Reader', position);
    },
    [navigation],
  );
}
