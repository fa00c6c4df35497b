import { change, createRevision } from './revisions.js';
import { services } from './services.js';

export const useFavouritesRevision = createRevision();

/** The ids under which a word is a favourite: its own, or those of the misprints it replaced. */
export async function starredIds(headwordId) {
  const ids = await services.headwords.idsOf(headwordId);
  const isStarred = await Promise.all(ids.map(services.favourites.has));
  return ids.filter((_, index) => isStarred[index]);
}

export const addFavourite = (headword) =>
  change(useFavouritesRevision, services.favourites.add(headword));

export const removeFavourite = (headwordId) =>
  change(useFavouritesRevision, services.favourites.remove(headwordId));
