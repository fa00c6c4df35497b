import { change, createRevision } from './revisions.js';
import { services } from './services.js';
import { useOpenScreen } from './useOpenScreen.js';

export const useBookmarksRevision = createRevision();
export const usePositionsRevision = createRevision();

export const savePosition = (position) =>
  change(usePositionsRevision, services.positions.save(position));

export const addBookmark = (passageId, label) =>
  change(useBookmarksRevision, services.bookmarks.add(passageId, label));

export const renameBookmark = (id, label) =>
  change(useBookmarksRevision, services.bookmarks.rename(id, label));

export const removeBookmark = (id) => change(useBookmarksRevision, services.bookmarks.remove(id));

/** Returns a function that opens the Reader at { passageId, offset? }. */
export const useOpenReader = () => useOpenScreen('Reader');
