import Message from '../components/common/Message.js';
import RecordList from '../components/common/RecordList.js';
import FavouriteRow from '../components/more/FavouriteRow.js';
import { isStarterContent } from '../state/downloads.js';
import { useFavouritesRevision } from '../state/favourites.js';
import { services } from '../state/services.js';
import { strings } from '../strings/index.js';

const words = strings.more.favourites;

/** An update may have merged a headword into another of the same spelling. */
const successorOf = async (key) =>
  isStarterContent ? undefined : (await services.headwords.byKey(key))[0];

async function loadFavourites(limit) {
  const favourites = await services.favourites.list(limit);
  const headwords = await services.headwords.byIds(favourites.map(({ headwordId }) => headwordId));
  return Promise.all(
    favourites.map(async (one) => ({
      ...one,
      headword: headwords.get(one.headwordId) ?? (await successorOf(one.key)),
    })),
  );
}

export default function FavouritesScreen() {
  return (
    <RecordList
      testID="favourites"
      read={loadFavourites}
      revision={useFavouritesRevision()}
      keyExtractor={({ headwordId }) => String(headwordId)}
      renderItem={({ item }) => <FavouriteRow favourite={item} />}
      ListEmptyComponent={<Message icon="star-outline" title={words.none} hint={words.noneHint} />}
    />
  );
}
