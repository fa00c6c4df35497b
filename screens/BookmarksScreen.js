import { useState } from 'react';
import AppText from '../components/common/AppText.js';
import Message from '../components/common/Message.js';
import RecordList from '../components/common/RecordList.js';
import BookmarkRow from '../components/texts/BookmarkRow.js';
import RenameDialog from '../components/texts/RenameDialog.js';
import { placeOfPassage, TEXT_IDS } from '../services/passageIds.js';
import { useBookmarksRevision, useOpenReader } from '../state/reading.js';
import { services } from '../state/services.js';
import { strings } from '../strings/index.js';

const words = strings.texts;

/** Each text that has bookmarks as a heading, followed by them. */
const underHeadings = (bookmarks) =>
  TEXT_IDS.flatMap((textId) => {
    const ofText = bookmarks.filter(({ passageId }) => placeOfPassage(passageId).textId === textId);
    return ofText.length > 0 ? [{ id: textId, heading: words.titles[textId] }, ...ofText] : [];
  });

const loadBookmarks = async (limit) => underHeadings(await services.bookmarks.list(limit));

export default function BookmarksScreen() {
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

  return (
    <>
      <RecordList
        read={loadBookmarks}
        revision={useBookmarksRevision()}
        renderItem={renderRow}
        ListEmptyComponent={
          <Message icon="bookmark-outline" title={words.noBookmarks} hint={words.noBookmarksHint} />
        }
      />
      {renamed && <RenameDialog bookmark={renamed} onClose={() => setRenamed(null)} />}
    </>
  );
}
