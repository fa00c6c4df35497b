// Joins the corpus lemmas that the base dictionary lacks to the words that only a volume has.
import { readLemmaExceptions } from './corrections.js';
import { withFemininesApart } from './feminineLemmas.js';
import { shownGender } from './identity.js';
import { createJoin } from './join.js';
import { commonestFirst, corpusLemmas } from './lemmas.js';

/** Yields [type index, headword id]. A word that its volume leaves unlabelled takes the lemma's label. */
export function* joinLeftovers(corpus, lemmaHeadwordOfType, extraHeadwords) {
  const wordOfLemma = createJoin(extraHeadwords, readLemmaExceptions());
  const leftovers = withFemininesApart(corpusLemmas(corpus), corpus)
    .filter(({ types }) => !lemmaHeadwordOfType[types[0]])
    .sort((first, second) => second.count - first.count);
  for (const lemma of leftovers) {
    const word = wordOfLemma(lemma);
    if (!word) continue;
    const genders =
      lemma.pos === 'noun' ? (commonestFirst(lemma.genders)[0]?.slice(0, 1) ?? []) : [];
    if (!word.pos && (lemma.pos !== 'noun' || genders.length > 0)) {
      Object.assign(word, {
        pos: lemma.pos,
        genders,
        gender: shownGender({ pos: lemma.pos, genders }),
      });
    }
    for (const index of lemma.types) yield [index, word.id];
  }
}
