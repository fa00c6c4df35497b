import { useCallback, useLayoutEffect } from 'react';
import Page from '../components/common/Page.js';
import Pending from '../components/common/Pending.js';
import BookBlock from '../components/texts/BookBlock.js';
import SectionChoices from '../components/texts/SectionChoices.js';
import { verseId } from '../services/passageIds.js';
import { useOpenReader } from '../state/reading.js';
import { services } from '../state/services.js';
import { useLoaded } from '../state/useLoaded.js';
import { strings } from '../strings/index.js';

export default function ContentsScreen({ navigation, route }) {
  const { textId } = route.params;
  const openReader = useOpenReader();
  const load = useCallback(() => services.texts.contents(textId), [textId]);
  const { data: contents, ...pending } = useLoaded(load);

  useLayoutEffect(() => {
    navigation.setOptions({ title: strings.texts.titles[textId] });
  }, [navigation, textId]);

  if (!contents) return <Pending {...pending} />;
  const { books, sections } = contents;
  const open = (sectionId) => openReader({ passageId: verseId(sectionId) });
  return (
    <Page>
      {books.length === 0 && <SectionChoices sections={sections} onChoose={open} />}
      {books.map((book) => (
        <BookBlock key={book.number} book={book} onChoose={open} />
      ))}
    </Page>
  );
}
