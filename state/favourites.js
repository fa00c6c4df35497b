import { change, createRevision } from './revisions.js';
import { services } from './services.js';

export const useFavouritesRevision = createRevision();

export const addFavourite = (headword) =>
  change(useFavouritesRevision, services.favourites.add(headword));

export const removeFavourite = (headwordId) =>
  change(useFavouritesRevision, services.favourites.remove(headwordId));
