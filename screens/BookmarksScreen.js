import { useMemo, useState } from 'react';
import { FlatList } from 'react-native';
import AppText from '../components/common/AppText.js';
import Message from '../components/common/Message.js';
import { pageProps } from '../components/common/Page.js';
import Pending from '../components/common/Pending.js';
import BookmarkRow from '../components/texts/BookmarkRow.js';
import RenameDialog from '../components/texts/RenameDialog.js';
import { placeOfPassage, TEXT_IDS } from '../services/passageIds.js';
import { useBookmarksRevision, useOpenReader } from '../state/reading.js';
import { services } from '../state/services.js';
import { useLoaded } from '../state/useLoaded.js';
import { strings } from '../strings/index.js';

const words = strings.texts;

const loadBookmarks = () => services.bookmarks.list();

/** Each text that has bookmarks as a heading, followed by them. */
const underHeadings = (bookmarks) =>
  TEXT_IDS.flatMap((textId) => {
    const ofText = bookmarks.filter(({ passageId }) => placeOfPassage(passageId).textId === textId);
    return ofText.length > 0 ? [{ id: textId, heading: words.titles[textId] }, ...ofText] : [];
  });

export default function BookmarksScreen() {
  const { data: bookmarks, ...pending } = useLoaded(loadBookmarks, useBookmarksRevision());
  const rows = useMemo(() => bookmarks && underHeadings(bookmarks), [bookmarks]);
  const [renamed, setRenamed] = useState(null);
  const openReader = useOpenReader();

  const renderRow = ({ item }) =>
    item.heading ? (
      <AppText role="heading" size="title" face="bold">
        {item.heading}
      </AppText>
    ) : (
      <BookmarkRow bookmark={item} onOpen={openReader} onRename={setRenamed} />
    );

  if (!rows) return <Pending {...pending} />;
  return (
    <>
      <FlatList
        {...pageProps}
        data={rows}
        renderItem={renderRow}
        windowSize={5}
        ListEmptyComponent={
          <Message icon="bookmark-outline" title={words.noBookmarks} hint={words.noBookmarksHint} />
        }
      />
      {renamed && <RenameDialog bookmark={renamed} onClose={() => setRenamed(null)} />}
    </>
  );
}
