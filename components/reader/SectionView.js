import { useCallback, useDeferredValue, useImperativeHandle, useMemo, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { isInCommentary } from '../../services/texts/scrollPosition.js';
import { useFontFactor, useScript } from '../../state/settings.js';
import { shared, space } from '../../theme.js';
import NamesSheet from './NamesSheet.js';
import NoteSheet from './NoteSheet.js';
import Passage from './Passage.js';
import SectionHead from './SectionHead.js';
import SectionSteps from './SectionSteps.js';
import { useReadingPosition } from './useReadingPosition.js';
import WordSheet from './WordSheet.js';
import WordSheetRehearsal from './WordSheetRehearsal.js';

// Enough to fill the screen. The rest of the section follows once these are drawn.
const PASSAGES_AT_FIRST = 4;

// The least that the header, the tab bar and a passage take. The rest of the window is left free
// below the last passage, so that it too can be brought to the top.
const SHORTEST_END = 180;

/** Where to open: as asked or, if that passage is gone, at the section's beginning. */
function startOf({ passages, index }, { passageId, offset = 0 }) {
  const { id } = passages[Math.max(index, 0)];
  return { passageId: id, offset: id === passageId ? offset : 0 };
}

const toggled = (ids, id) => (ids.includes(id) ? ids.filter((open) => open !== id) : [...ids, id]);

/** A chapter or sarga, opened at `position`. Its `ref` has currentPassage(). */
export default function SectionView({ ref, section, position, onGo }) {
  const { passages } = section;
  const start = startOf(section, position);
  const [openIds, setOpenIds] = useState(isInCommentary(start) ? [start.passageId] : []);
  const [sheet, setSheet] = useState({});
  const isWhole = useDeferredValue(true, false);
  const { height } = useWindowDimensions();
  const layoutKey = [isWhole, openIds, useFontFactor(), useScript()].join();
  const { positionRef, blockRef, scrollProps } = useReadingPosition(start, layoutKey);

  useImperativeHandle(ref, () => ({
    currentPassage: () => passages.find(({ id }) => id === positionRef.current.passageId),
  }));

  const toggle = useCallback((id) => setOpenIds((ids) => toggled(ids, id)), []);
  const head = useMemo(() => <SectionHead section={section} />, [section]);
  const closeSheet = () => setSheet({});
  const first = Math.max(section.index, 0);
  const shown = isWhole ? passages : passages.slice(first, first + PASSAGES_AT_FIRST);

  return (
    <>
      <ScrollView testID="reader" contentContainerStyle={styles.content} {...scrollProps}>
        {shown.map((passage) => (
          <Passage
            key={passage.id}
            passage={passage}
            word={sheet.word?.passageId === passage.id ? sheet.word : null}
            isCommentaryOpen={openIds.includes(passage.id)}
            blockRef={blockRef}
            onToggle={toggle}
            onOpen={setSheet}
          >
            {passage === passages[0] && head}
          </Passage>
        ))}
        <SectionSteps
          section={section}
          onGo={onGo}
          style={[styles.steps, { minHeight: height - SHORTEST_END }]}
        />
      </ScrollView>
      {isWhole && passages[0].sanskrit && <WordSheetRehearsal verse={passages[0]} />}
      {sheet.word && (
        <WordSheet word={sheet.word} onMove={(word) => setSheet({ word })} onClose={closeSheet} />
      )}
      {sheet.note && <NoteSheet note={sheet.note} onClose={closeSheet} />}
      {sheet.names && <NamesSheet ids={sheet.names} onClose={closeSheet} />}
    </>
  );
}

const styles = StyleSheet.create({
  content: { ...shared.column, paddingHorizontal: space.gap },
  steps: { paddingVertical: space.gap },
});
