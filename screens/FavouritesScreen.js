import Message from '../components/common/Message.js';
import RecordList from '../components/common/RecordList.js';
import FavouriteRow from '../components/more/FavouriteRow.js';
import { useFavouritesRevision } from '../state/favourites.js';
import { services } from '../state/services.js';
import { strings } from '../strings/index.js';

const words = strings.more.favourites;

async function loadFavourites(limit) {
  const favourites = await services.favourites.list(limit);
  const headwords = await services.headwords.byIds(favourites.map(({ headwordId }) => headwordId));
  return favourites.map((one) => ({ ...one, headword: headwords.get(one.headwordId) }));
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
