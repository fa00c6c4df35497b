import { useCallback, useState } from 'react';
import { FlatList } from 'react-native';
import Message from '../components/common/Message.js';
import { pageProps } from '../components/common/Page.js';
import Pending from '../components/common/Pending.js';
import FavouriteRow from '../components/more/FavouriteRow.js';
import { isStarterContent } from '../state/downloads.js';
import { useFavouritesRevision } from '../state/favourites.js';
import { services } from '../state/services.js';
import { useLoaded } from '../state/useLoaded.js';
import { strings } from '../strings/index.js';

const FIRST_READ = 50;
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
  // Only as many are read as the user scrolls to, twice as many each time.
  const [limit, setLimit] = useState(FIRST_READ);
  const load = useCallback(() => loadFavourites(limit), [limit]);
  const { data: favourites, ...pending } = useLoaded(load, useFavouritesRevision());

  if (!favourites) return <Pending {...pending} />;
  return (
    <FlatList
      {...pageProps}
      testID="favourites"
      data={favourites}
      keyExtractor={({ headwordId }) => String(headwordId)}
      renderItem={({ item }) => <FavouriteRow favourite={item} />}
      ListEmptyComponent={<Message icon="star-outline" title={words.none} hint={words.noneHint} />}
      onEndReached={() => favourites.length === limit && setLimit(limit * 2)}
      initialNumToRender={8}
      windowSize={5}
    />
  );
}
