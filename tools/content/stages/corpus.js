// The corpus without its held-out text, in a compact form. All that the build learns comes from here.
//
//   types          distinct words: { form, lemma, lemmaId, upos, features, count }, with form and
//                  lemma in SLP1 (form is '' where the corpus has none) and the corpus's own features
//   words          the running text, as indexes into `types`
//   startsToken    1 for each word that opens a space-delimited token
//   sentenceEnds   for each sentence, the index in `words` just past it
//   sentenceTexts  each sentence as written, in SLP1
//   chapters       { id, title, text, firstSentence, endSentence }
import { iastToKey } from '../../../sanskrit/transliterate.js';
import { chapterFiles, readChapter } from '../corpus/conllu.js';
import { isHeldOutChapter, sighumMatcher } from '../corpus/heldOut.js';
import { expectCount } from '../reading.js';

export const sources = ['corpus', 'sighum'];

// A substring keeps its whole file in memory; a copy lets the file go.
const detached = (text) => Buffer.from(text).toString();
const toKey = (iast) => detached(iastToKey(iast));

export function run({ source }) {
  const isInSighum = sighumMatcher(source('sighum'));
  const typeIndexes = new Map();
  const [types, words, startsToken, sentenceEnds, sentenceTexts, chapters] = [
    [],
    [],
    [],
    [],
    [],
    [],
  ];

  function typeIndexOf({ form, lemma, lemmaId, upos, features }) {
    const identity = `${form}\t${lemmaId}\t${upos}\t${features}`;
    const known = typeIndexes.get(identity);
    if (known !== undefined) return known;
    typeIndexes.set(detached(identity), types.length);
    const sorted = detached(features.split('|').sort().join('|'));
    const type = { form: toKey(form), lemma: toKey(lemma), lemmaId, upos, features: sorted };
    return types.push({ ...type, count: 0 }) - 1;
  }

  for (const file of chapterFiles(source('corpus'))) {
    const { id, title, text, sentences } = readChapter(file);
    if (isHeldOutChapter(id)) continue;
    const firstSentence = sentenceEnds.length;
    for (const sentence of sentences) {
      if (isInSighum(sentence.text)) continue;
      for (const word of sentence.words) {
        const index = typeIndexOf(word);
        types[index].count++;
        words.push(index);
        startsToken.push(word.startsToken ? 1 : 0);
      }
      sentenceEnds.push(words.length);
      sentenceTexts.push(toKey(sentence.text));
    }
    const names = { title: detached(title), text: detached(text) };
    chapters.push({ id, ...names, firstSentence, endSentence: sentenceEnds.length });
  }
  expectCount('corpus chapters', chapters.length, 15584);

  return {
    types,
    words: Int32Array.from(words),
    startsToken: Uint8Array.from(startsToken),
    sentenceEnds: Int32Array.from(sentenceEnds),
    sentenceTexts,
    chapters,
  };
}
