// The declension engine, handed the paradigms of content/schemes/endings. A paradigm is one gender
// of a scheme, or of a variation on it. Forms are in SLP1, as they stand before a pause.
//
//   const [{ stem, paradigm }] = declension.stemsOf({ key: 'rAma', pos: 'noun', genders: ['m'] });
//   declension.decline(stem, paradigm)[2][0]   // ['rAmeRa']
import { CASES, NUMBERS } from '../features.js';
import { joinWithRetroflexion } from '../internalSandhi.js';
import { COMPOUND_CELL, compileParadigm, tailOf } from './paradigm.js';
import { createStemFinder } from './stems.js';

export function createDeclension(paradigmData) {
  const paradigms = paradigmData.map(compileParadigm);

  function formsIn(stem, id, cell) {
    const { tail, cells } = tailOf(stem, paradigms[id]);
    const head = stem.slice(0, -tail.length);
    return cells[cell].map((ending) => joinWithRetroflexion(head, ending));
  }

  return {
    paradigms,

    /** A headword's stem and paradigm in each of its genders; none if it does not decline. */
    stemsOf: createStemFinder(paradigms),

    /** Eight cases by three numbers. A cell lists its forms, and is empty where there is none. */
    decline: (stem, id) =>
      CASES.map((_, row) =>
        NUMBERS.map((_, column) => formsIn(stem, id, row * NUMBERS.length + column)),
      ),

    /** The word as it opens a compound: rāja, mahā, mat. */
    compoundForms: (stem, id) => formsIn(stem, id, COMPOUND_CELL),
  };
}
