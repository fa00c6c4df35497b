import { migrate } from '../storage/migrate.js';
import { USER_MIGRATIONS } from '../storage/schema/user.js';
import { createBookmarks } from './bookmarks.js';
import { createFavourites } from './favourites.js';
import { createHistory } from './history.js';
import { createPositions } from './positions.js';
import { createSettings } from './settings.js';

/** Migrates the user's database and wires the services that keep records in it. */
export async function openUserRecords({ user, newId }) {
  await migrate(user, USER_MIGRATIONS);
  return {
    settings: createSettings({ user }),
    history: createHistory({ user }),
    favourites: createFavourites({ user }),
    bookmarks: createBookmarks({ user, newId }),
    positions: createPositions({ user }),
  };
}
