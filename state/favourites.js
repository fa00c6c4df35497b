import { create } from 'zustand';
import { services } from './services.js';
import { saved } from './toast.js';

/** A number that rises with each change to the favourites: a reason to read them again. */
export const useFavouritesRevision = create(() => 0);

async function change(write) {
  await saved(write);
  useFavouritesRevision.setState((revision) => revision + 1, true);
}

export const addFavourite = (headword) => change(services.favourites.add(headword));

export const removeFavourite = (headwordId) => change(services.favourites.remove(headwordId));
