import { useCallback, useState } from 'react';
import { FlatList } from 'react-native';
import { useLoaded } from '../../state/useLoaded.js';
import { pageProps } from './Page.js';
import Pending from './Pending.js';

const FIRST_READ = 50;

/**
 * A list of the user's records. `read(limit)` gives at least that many rows, if there are so many.
 * Only as many are read as the user scrolls to, and they are read again when `revision` changes.
 */
export default function RecordList({ read, revision, ...listProps }) {
  const [limit, setLimit] = useState(FIRST_READ);
  const load = useCallback(() => read(limit), [read, limit]);
  const { data: rows, ...pending } = useLoaded(load, revision);

  if (!rows) return <Pending {...pending} />;
  return (
    <FlatList
      {...pageProps}
      data={rows}
      onEndReached={() => rows.length >= limit && setLimit(limit * 2)}
      initialNumToRender={6}
      maxToRenderPerBatch={4}
      windowSize={5}
      {...listProps}
    />
  );
}
