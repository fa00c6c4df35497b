import { useCallback, useState } from 'react';
import { View } from 'react-native';
import { services } from '../../state/services.js';
import { useLoaded } from '../../state/useLoaded.js';
import { strings } from '../../strings/index.js';
import { shared } from '../../theme.js';
import Pending from '../common/Pending.js';
import Sheet from '../common/Sheet.js';
import Tile from '../common/Tile.js';
import SectionChoices from '../texts/SectionChoices.js';
import SectionSteps from './SectionSteps.js';

/** A quick jump from `section` to any chapter, or any sarga of any book. */
export default function JumpSheet({ section, onGo, onClose }) {
  const { textId } = section;
  const [chosenBook, setChosenBook] = useState(section.book);
  const load = useCallback(() => services.texts.contents(textId), [textId]);
  const { data: contents, ...pending } = useLoaded(load);

  function go(sectionId) {
    onClose();
    onGo(sectionId);
  }

  return (
    <Sheet title={strings.texts.jump[textId]} onClose={onClose}>
      <SectionSteps section={section} onGo={go} />
      {contents?.books.length > 1 && (
        <View role="radiogroup" style={shared.wrap}>
          {contents.books.map(({ number }) => (
            <Tile
              key={number}
              role="radio"
              label={strings.texts.book(number)}
              selected={number === chosenBook}
              onPress={() => setChosenBook(number)}
            />
          ))}
        </View>
      )}
      {contents ? (
        <SectionChoices
          isCompact
          sections={contents.sections.filter(({ book }) => book === chosenBook)}
          currentId={section.id}
          onChoose={go}
        />
      ) : (
        <Pending {...pending} />
      )}
    </Sheet>
  );
}
