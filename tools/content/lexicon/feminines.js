// Feminine nouns that the dictionary gives only inside another word's article, as in
// "m. (and f. ī) a weaned calf", or as the f. of an "mf." whose stem ends in -a.
import { joinWithRetroflexion } from '../../../sanskrit/internalSandhi.js';
import { printedToKey } from '../monierWilliams/paragraph.js';
import { headwordId } from './identity.js';
import { textOf, wordFrom } from './words.js';

const ENDING = '⟦(ā|ā́|ī|ī́|ikā)⟧';
// After "ifc." a feminine is only that of an adjectival compound.
const NAMED = new RegExp(
  String.raw`(?<!(?:ifc\.|comp\.)[^()]{0,16}\(? ?)(?:\bf \( ${ENDING}|${ENDING}[ ,]*\(?f\.)`,
);
const OPENS = /^(?:f \( ⟦|⟦[^⟧]*⟧ , \(f\.\))/;
const LABELLED = /^(?:⟦[^⟧]*⟧ )?(?:\{|ind\.|f \(|[mn]\. )/;
const SHARED = /^[^a-z]*f \([^)]*\)[ .,]*(?:and|or)? ?\{?[mn]\./;

/** The stems that may be the feminine of a noun or adjective. */
function feminineStems(key) {
  if (key.endsWith('in')) return [joinWithRetroflexion(key.slice(0, -1), 'nI')];
  if (!key.endsWith('a')) return [];
  const base = key.slice(0, -1);
  return [`${base}A`, `${base}I`, ...(key.endsWith('aka') ? [`${key.slice(0, -3)}ikA`] : [])];
}

function* namedFeminines(word, records) {
  const texts = word.senses.map((sense) => textOf(sense, records));
  for (const [index, text] of texts.entries()) {
    const ending = text.match(NAMED)?.slice(1).find(Boolean);
    const opens = index > 0 && OPENS.test(text);
    if (!ending || !(opens || word.pos === 'noun')) continue;
    const key = feminineStems(word.key).find((stem) => stem.endsWith(printedToKey(ending)));
    // A label that opens a sense holds until the next one.
    const next = texts.findIndex(
      (later, at) =>
        at > index &&
        (!opens || LABELLED.test(later) || word.senses[at].record !== word.senses[index].record),
    );
    const senses = word.senses.slice(index, next < 0 ? undefined : next);
    if (key) yield { key, senses, isOwn: opens && !SHARED.test(text) };
  }
}

/** `isUsed(key)` tells whether the corpus has a feminine noun of that stem. */
export function addFeminines(wordsByKey, { records, isUsed }) {
  const nounOf = (key) => wordsByKey.get(key)?.find(({ genders }) => genders.includes('f'));
  function add(key, senses) {
    const feminine = wordFrom({ key, pos: 'noun', genders: ['f'] }, senses);
    const homonyms = wordsByKey.get(key) ?? [];
    // An unlabelled pointer of that spelling is this very word.
    const pointer = homonyms.find(({ pos }) => !pos);
    if (pointer && homonyms.length === 1) {
      feminine.senses.push(...pointer.senses);
      Object.assign(pointer, feminine, { id: headwordId(pointer) });
    } else wordsByKey.set(key, [...homonyms, feminine]);
  }

  for (const word of [...wordsByKey.values()].flat()) {
    if ((word.pos !== 'noun' && word.pos !== 'adj') || word.isPointer) continue;
    for (const { key, senses, isOwn } of [...namedFeminines(word, records)]) {
      const known = nounOf(key);
      if (!known) add(key, senses);
      else if (isOwn) known.senses = [...senses, ...known.senses];
      if (isOwn) word.senses = word.senses.filter((sense) => !senses.includes(sense));
    }
    if (word.pos !== 'noun' || !word.genders.includes('f')) continue;
    word.keepsRow ||= feminineStems(word.key).some(isUsed);
    const { feminineEnding } = records[word.senses[0].record];
    const key = feminineStems(word.key).find((stem) => stem.endsWith(feminineEnding));
    if (key && isUsed(key) && !nounOf(key)) add(key, word.senses);
  }
}
