import { useCallback, useLayoutEffect, useRef, useState } from 'react';
import Pending from '../components/common/Pending.js';
import HeaderPill from '../components/frame/HeaderPill.js';
import JumpSheet from '../components/reader/JumpSheet.js';
import SectionView from '../components/reader/SectionView.js';
import { defaultLabel } from '../services/bookmarks.js';
import { sectionReferenceOf, verseId } from '../services/passageIds.js';
import { addBookmark } from '../state/reading.js';
import { services } from '../state/services.js';
import { showToast } from '../state/toast.js';
import { useLoaded } from '../state/useLoaded.js';
import { strings } from '../strings/index.js';
import { localised } from '../strings/places.js';

const words = strings.texts;

async function bookmark({ title, bookTitle }, passage) {
  const label = defaultLabel(localised(title) ?? localised(bookTitle), passage.reference);
  if (await addBookmark(passage.id, label)) showToast(words.bookmarkAdded(label));
}

/** Opens at the route's { passageId, offset? }. */
export default function ReaderScreen({ navigation, route }) {
  const [position, setPosition] = useState(route.params);
  const [isJumping, setIsJumping] = useState(false);
  const view = useRef(null);
  const load = useCallback(() => services.texts.openSection(position.passageId), [position]);
  const { data, isLoading, error, retry } = useLoaded(load);
  const section = isLoading ? null : data;

  useLayoutEffect(() => {
    if (!section) return;
    const { id, textId, book } = section;
    navigation.setOptions({
      title: (book ? words.sarga : words.chapter)(sectionReferenceOf(id)),
      headerRight: () => (
        <>
          <HeaderPill icon="list" label={words.jump[textId]} onPress={() => setIsJumping(true)} />
          <HeaderPill
            icon="bookmark"
            label={words.addBookmark}
            onPress={() => view.current && bookmark(section, view.current.currentPassage())}
          />
        </>
      ),
    });
  }, [navigation, section]);

  if (!section) return <Pending error={isLoading ? null : error} retry={retry} />;
  const go = (sectionId) => setPosition({ passageId: verseId(sectionId) });
  return (
    <>
      <SectionView ref={view} section={section} position={position} onGo={go} />
      {isJumping && <JumpSheet section={section} onGo={go} onClose={() => setIsJumping(false)} />}
    </>
  );
}
