import { useState } from 'react';
import { strings } from '../../strings/index.js';
import { localised } from '../../strings/places.js';
import MenuBlock from '../common/MenuBlock.js';
import PackControls from '../downloads/PackControls.js';
import SectionChoices from './SectionChoices.js';

const words = strings.texts;

const downloadLabel = (megabytes) =>
  words.downloadIllustrations(strings.downloads.megabytes(megabytes));

/** A book of the Ramayana with its illustrations' download. A tap shows or hides its sargas. */
export default function BookBlock({ book, onChoose }) {
  const { number, packId, iast, title, sections } = book;
  const [isOpen, setIsOpen] = useState(false);
  const languages = new Set(sections.map(({ language }) => words.languages[language]));
  return (
    <>
      <MenuBlock
        testID={`book ${number}`}
        title={localised(title)}
        subtitle={`${words.book(number)}, ${iast}`}
        chips={[words.sargaCount(sections.length), ...languages]}
        isExpanded={isOpen}
        onPress={() => setIsOpen(!isOpen)}
      >
        {sections.some(({ hasPicture }) => hasPicture) && (
          <PackControls
            packId={packId}
            downloadLabel={downloadLabel}
            installedLabel={words.illustrationsReady}
          />
        )}
      </MenuBlock>
      {isOpen && <SectionChoices sections={sections} onChoose={onChoose} />}
    </>
  );
}
